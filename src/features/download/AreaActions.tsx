import { type ReactNode, useState } from 'react';

import type { OfflineArea } from '@core/tiles/types';
import { useAreaCommands } from '@state/offlineMaps/useAreaCommands';
import { ActionBar } from '@ui/components/ActionBar';
import { DeleteDialog } from '@ui/components/DeleteDialog';
import { useGoBack } from '@ui/components/useGoBack';
import { createDownloadAction } from '@ui/offlineArea/downloadAction';

interface AreaActionsProps {
  area: OfflineArea;
  onChangeArea: () => void;
}

export function AreaActions({ area, onChangeArea }: AreaActionsProps): ReactNode {
  const goBack = useGoBack();
  if (area.status !== 'complete') return <UnfinishedAreaActions area={area} />;
  return (
    <ActionBar
      secondary={{ label: 'Change', onPress: onChangeArea }}
      primary={{ label: 'Done', icon: 'check', onPress: goBack }}
    />
  );
}

function UnfinishedAreaActions({ area }: { area: OfflineArea }): ReactNode {
  const commands = useAreaCommands();
  const [isConfirming, setIsConfirming] = useState(false);

  /** Canceling a re-download deletes nothing, so it needs no confirmation. */
  function requestCancellation(): void {
    if (area.refreshStartedAt === null) {
      setIsConfirming(true);
    } else {
      void commands.cancelRefresh(area.id);
    }
  }

  return (
    <>
      <ActionBar
        secondary={{ label: 'Cancel', onPress: requestCancellation }}
        primary={createDownloadAction(area, commands)}
      />
      {isConfirming && (
        <DeleteDialog
          kind="map"
          title="Cancel this download?"
          description="The tiles saved so far will be deleted, and this route will have no offline map."
          confirmLabel="Cancel download"
          performDeletion={async () => (await commands.deleteArea(area.id)).ok}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
