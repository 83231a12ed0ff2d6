import type { ReactNode } from 'react';

import { DeleteRouteDialog } from './DeleteRouteDialog';
import { RenameRouteDialog } from './RenameRouteDialog';
import { OverflowMenu } from '../components/OverflowMenu';

export type RouteDialogName = 'menu' | 'rename' | 'delete';

interface RouteActionDialogsProps {
  openDialog: RouteDialogName | null;
  onOpenDialogChange: (openDialog: RouteDialogName | null) => void;
  routeName: string;
  mapSizeBytes: number | null;
  /** Resolves to false when the write failed, as does `deleteRoute`. */
  renameRoute: (name: string) => Promise<boolean>;
  deleteRoute: (shouldDeleteMap: boolean) => Promise<boolean>;
}

/** A route's menu, and the two dialogs that it leads to. */
export function RouteActionDialogs({
  openDialog,
  onOpenDialogChange,
  ...dialogProps
}: RouteActionDialogsProps): ReactNode {
  const closeDialog = (): void => onOpenDialogChange(null);

  if (openDialog === 'rename')
    return <RenameRouteDialog {...dialogProps} onDismiss={closeDialog} />;
  if (openDialog === 'delete')
    return <DeleteRouteDialog {...dialogProps} onDismiss={closeDialog} />;
  return (
    <OverflowMenu
      title={dialogProps.routeName}
      isVisible={openDialog === 'menu'}
      onDismiss={closeDialog}
      items={[
        { label: 'Rename', icon: 'pencil-outline', onPress: () => onOpenDialogChange('rename') },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => onOpenDialogChange('delete'),
        },
      ]}
    />
  );
}
