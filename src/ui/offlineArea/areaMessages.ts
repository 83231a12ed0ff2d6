import { formatDuration } from '@core/format/time';
import type { AreaSelection, StopReason } from '@core/tiles/types';
import { MS_PER_MINUTE } from '@core/timeUnits';

import type { NoticeProps } from '../components/Notice';

export const OFFLINE_MESSAGE = 'Connect to download map tiles.';

/** A pause by the hiker needs no explanation. */
export const STOP_NOTICES: Record<StopReason, NoticeProps | null> = {
  user: null,
  interrupted: {
    icon: 'pause-circle-outline',
    title: 'Handrail was closed during the download',
    description: 'The finished tiles are kept. Resume to get the rest.',
  },
  offline: {
    icon: 'wifi-off',
    title: OFFLINE_MESSAGE,
    description: 'The download carries on as soon as you are back online.',
  },
  following: {
    icon: 'navigation-variant-outline',
    title: 'Paused while you follow a route',
    description: 'This saves battery. The download carries on when you stop.',
  },
  serverRefused: {
    icon: 'server-off',
    title: 'The map server is busy',
    description: 'The finished tiles are kept. Resume in a few minutes.',
  },
  serverUnreachable: {
    icon: 'timer-sand',
    title: 'The map server is not answering',
    description: 'Check your connection, then resume. The finished tiles are kept.',
  },
  invalidResponse: {
    icon: 'wifi-alert',
    title: 'This network is not passing map tiles',
    description: 'If the Wi-Fi has a login page, sign in or switch to mobile data. Then resume.',
  },
  insufficientSpace: {
    icon: 'database-alert-outline',
    title: 'Not enough free space',
    description: 'Delete a map or free up space on this phone, then resume.',
  },
  storageFailed: {
    icon: 'database-alert-outline',
    title: 'A tile could not be saved',
    description: 'This phone may be full. Free up some space, then resume.',
  },
  tilesNotFound: {
    icon: 'alert-circle-outline',
    tone: 'error',
    title: 'The map server is missing some tiles',
    description: 'It may still be drawing them. Try again later for just those tiles.',
  },
  blankTiles: {
    icon: 'alert-circle-outline',
    tone: 'error',
    title: 'The map server sent blank tiles',
    description: 'They were not kept, and the good tiles still work. Try again later.',
  },
  tilesLost: {
    icon: 'map-marker-question-outline',
    title: 'Some tiles are no longer on this phone',
    description: 'Resume to download them again.',
  },
};

export function formatZoomRange({ minZoom, maxZoom }: AreaSelection): string {
  return minZoom === maxZoom ? String(minZoom) : `${minZoom}–${maxZoom}`;
}

export function formatTimeLeft(timeLeftMs: number): string {
  const minutes = timeLeftMs / MS_PER_MINUTE;
  return minutes < 1 ? 'Under a minute left' : `About ${formatDuration(minutes)} left`;
}
