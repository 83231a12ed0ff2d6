import type { ReactNode } from 'react';

import type { SystemDialog } from '../phoneStore';

export function SystemDialogView({ dialog }: { dialog: SystemDialog }): ReactNode {
  return (
    <div className="system-scrim">
      <div className="system-dialog" role="alertdialog" aria-label={dialog.title}>
        <h2>{dialog.title}</h2>
        <p>{dialog.message}</p>
        {dialog.actions.map(({ label, onPress }) => (
          <button key={label} onClick={onPress}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
