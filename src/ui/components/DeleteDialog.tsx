import type { ReactNode } from 'react';

import { AppDialog } from './AppDialog';
import { Notice } from './Notice';
import { useSubmission } from './useSubmission';

/** "Cancel" would be ambiguous beside "Cancel download". */
const DISMISS_LABELS = { route: 'Cancel', map: 'Keep it' };

export type RecordKind = keyof typeof DISMISS_LABELS;

interface DeleteDialogProps {
  kind: RecordKind;
  title: string;
  description: string;
  confirmLabel: string;
  /** Resolves to false on failure, which keeps the dialog open. */
  performDeletion: () => Promise<boolean>;
  onDismiss: () => void;
  children?: ReactNode;
}

export function DeleteDialog({
  kind,
  confirmLabel,
  performDeletion,
  children,
  ...dialogProps
}: DeleteDialogProps): ReactNode {
  const { status, submit } = useSubmission(performDeletion, dialogProps.onDismiss);
  return (
    <AppDialog
      {...dialogProps}
      isVisible
      icon="trash-can-outline"
      tone="error"
      actions={[
        {
          label: confirmLabel,
          variant: 'destructive',
          onPress: submit,
          isBusy: status === 'pending',
        },
        { label: DISMISS_LABELS[kind], onPress: dialogProps.onDismiss },
      ]}
    >
      {children}
      {status === 'failed' && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={`The ${kind} was not deleted`}
          description="Try again. If it keeps failing, restart Handrail."
        />
      )}
    </AppDialog>
  );
}
