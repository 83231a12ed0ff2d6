import { type ReactNode, useState } from 'react';

import { formatByteSize, joinMeasurement } from '@core/format/measurements';

import { Card } from '../components/Card';
import { DeleteDialog } from '../components/DeleteDialog';
import { SwitchRow } from '../components/SwitchRow';

interface DeleteRouteDialogProps {
  routeName: string;
  /** Null when the route has no offline area. */
  mapSizeBytes: number | null;
  deleteRoute: (shouldDeleteMap: boolean) => Promise<boolean>;
  onDismiss: () => void;
}

export function DeleteRouteDialog({
  routeName,
  mapSizeBytes,
  deleteRoute,
  onDismiss,
}: DeleteRouteDialogProps): ReactNode {
  const [shouldDeleteMap, setShouldDeleteMap] = useState(true);
  return (
    <DeleteDialog
      kind="route"
      title="Delete this route?"
      description={`“${routeName}” will be removed from Handrail. Your GPX file is not affected.`}
      confirmLabel="Delete route"
      performDeletion={() => deleteRoute(shouldDeleteMap)}
      onDismiss={onDismiss}
    >
      {mapSizeBytes !== null && (
        <Card>
          <SwitchRow
            title="Also delete its map"
            description={joinMeasurement(formatByteSize(mapSizeBytes))}
            isOn={shouldDeleteMap}
            onChange={setShouldDeleteMap}
          />
        </Card>
      )}
    </DeleteDialog>
  );
}
