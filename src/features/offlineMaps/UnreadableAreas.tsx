import { type ReactNode, useState } from 'react';

import { formatCount } from '@core/format/numbers';
import { useOfflineMapStore } from '@state/storeHooks';
import { Notice } from '@ui/components/Notice';
import { DeleteMapDialog } from '@ui/offlineArea/DeleteMapDialog';

/** Reports areas that cannot be read, and deletes them only on confirmation. */
export function UnreadableAreas(): ReactNode {
  const areaIds = useOfflineMapStore((state) => state.unreadableAreaIds);
  const deleteArea = useOfflineMapStore((state) => state.deleteArea);
  const [isConfirming, setIsConfirming] = useState(false);

  if (areaIds.length === 0) return null;
  return (
    <>
      <Notice
        icon="file-alert-outline"
        title={`${formatCount(areaIds.length, 'saved map')} cannot be read`}
        description="The saved data is damaged, or comes from a newer version of Handrail. Update the app, or download the map again."
        actions={[{ label: 'Delete', onPress: () => setIsConfirming(true) }]}
      />
      {isConfirming && (
        <DeleteMapDialog
          title={`Delete ${formatCount(areaIds.length, 'unreadable map')}?`}
          description="This cannot be undone. Your routes and your other maps stay."
          confirmLabel="Delete for good"
          deleteMap={async () => (await Promise.all(areaIds.map(deleteArea))).every(({ ok }) => ok)}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
