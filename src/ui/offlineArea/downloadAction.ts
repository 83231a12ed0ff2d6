import { isAreaActive, isAreaBlocked } from '@core/tiles/offlineArea';
import type { OfflineArea } from '@core/tiles/types';

import type { IconName } from '../components/Icon';

interface DownloadControls {
  pauseDownload: (areaId: string) => Promise<void>;
  resumeDownload: (areaId: string) => Promise<void>;
}

export interface DownloadAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** Returns the button that pauses or continues an unfinished `area`. */
export function createDownloadAction(
  area: OfflineArea,
  { pauseDownload, resumeDownload }: DownloadControls,
): DownloadAction {
  if (isAreaActive(area) || isAreaBlocked(area)) {
    return { label: 'Pause', icon: 'pause', onPress: () => void pauseDownload(area.id) };
  }
  const onPress = (): void => void resumeDownload(area.id);
  return area.status === 'failed'
    ? { label: 'Try again', icon: 'refresh', onPress }
    : { label: 'Resume', icon: 'play', onPress };
}
