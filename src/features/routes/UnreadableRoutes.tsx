import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '@core/format/numbers';
import { useRouteStore } from '@state/storeHooks';
import { AppDialog } from '@ui/components/AppDialog';
import { Notice } from '@ui/components/Notice';
import { useSnackbar } from '@ui/components/useSnackbar';
import { SPACING } from '@ui/tokens';

/** Reports route records that cannot be read, and deletes them only on confirmation. */
export function UnreadableRoutes(): ReactNode {
  const unreadableIds = useRouteStore((state) => state.unreadableIds);
  const deleteRoute = useRouteStore((state) => state.deleteRoute);
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  async function deleteUnreadableRoutes(): Promise<void> {
    closeDialog();
    const results = await Promise.all(unreadableIds.map(deleteRoute));
    if (results.some(({ ok }) => !ok)) showSnackbar('That could not be deleted. Try again.');
  }

  if (unreadableIds.length === 0) return null;
  return (
    <>
      <Notice
        icon="file-alert-outline"
        title={`${formatCount(unreadableIds.length, 'saved route')} cannot be read`}
        description="The saved data is damaged, or comes from a newer version of Handrail. Update the app, or import the GPX file again."
        actions={[{ label: 'Delete', onPress: () => setIsConfirming(true) }]}
        style={styles.notice}
      />
      <AppDialog
        isVisible={isConfirming}
        icon="trash-can-outline"
        tone="error"
        title={`Delete ${formatCount(unreadableIds.length, 'unreadable route')}?`}
        description="This cannot be undone. Your other routes and your offline maps stay."
        onDismiss={closeDialog}
        actions={[
          {
            label: 'Delete for good',
            variant: 'destructive',
            onPress: () => void deleteUnreadableRoutes(),
          },
          { label: 'Cancel', onPress: closeDialog },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
