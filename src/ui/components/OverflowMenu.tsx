import type { ReactNode } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';

interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface OverflowMenuProps {
  title: string;
  items: MenuItem[];
  isVisible: boolean;
  onDismiss: () => void;
}

/** A menu shown as a bottom sheet, within reach of a thumb. Choosing an item dismisses it. */
export function OverflowMenu({ items, ...sheetProps }: OverflowMenuProps): ReactNode {
  return (
    <ModalSheet {...sheetProps}>
      {items.map(({ label, icon, isDestructive, onPress }) => (
        <ListRow
          key={label}
          role="menuitem"
          title={label}
          icon={icon}
          color={isDestructive ? 'error' : 'onSurface'}
          onPress={() => {
            sheetProps.onDismiss();
            onPress();
          }}
        />
      ))}
    </ModalSheet>
  );
}
