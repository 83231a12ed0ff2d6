import { type ReactNode, useEffect } from 'react';

import { useServices, useSettings } from '@state/storeHooks';
import { Icon } from '@ui/components/Icon';
import { ListRow } from '@ui/components/ListRow';
import { useSnackbar } from '@ui/components/useSnackbar';

export function TestAlertRow(): ReactNode {
  const { alertPlayer, logger } = useServices();
  const { sound, vibration } = useSettings();
  const showSnackbar = useSnackbar();

  useEffect(() => () => void alertPlayer.release(), [alertPlayer]);

  function playTestAlert(): void {
    if (!sound && !vibration) {
      showSnackbar('Sound and vibration are both off, so an alert only shows on screen.');
      return;
    }
    alertPlayer.playOffRouteAlert({ sound, vibration }).catch((error: unknown) => {
      logger.logError('Failed to play the test alert', error);
      showSnackbar('The alert could not be played. Close other audio apps and try again.');
    });
  }

  return (
    <ListRow
      title="Test the alert"
      trailing={<Icon name="play-circle-outline" size={28} />}
      onPress={playTestAlert}
    />
  );
}
