import { type ReactNode, useState } from 'react';

import { formatByteSize, joinMeasurement } from '@core/format/measurements';

import { AppDialog } from '../components/AppDialog';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';
import { SwitchRow } from '../components/SwitchRow';
import { useSubmission } from './useSubmission';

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
  const { status, submit } = useSubmission(() => deleteRoute(shouldDeleteMap), onDismiss);

  return (
    <AppDialog
      isVisible
      icon="trash-can-outline"
      tone="error"
      title="Delete this route?"
      description={`“${routeName}” will be removed from Handrail. Your GPX file is not affected.`}
      onDismiss={onDismiss}
      actions={[
        {
          label: 'Delete route',
          variant: 'destructive',
          onPress: submit,
          isBusy: status === 'pending',
        },
        { label: 'Cancel', onPress: onDismiss },
      ]}
    >
      {mapSizeBytes !== null && (
        <Card>
          <SwitchRow
            title="Also delete its offline map"
            description={joinMeasurement(formatByteSize(mapSizeBytes))}
            isOn={shouldDeleteMap}
            onChange={setShouldDeleteMap}
          />
        </Card>
      )}
      {status === 'failed' && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title="The route was not deleted"
          description="Try again. If it keeps failing, restart Handrail."
        />
      )}
    </AppDialog>
  );
}
