import type { MessageBannerProps } from './MessageBanner';

const GPS_LOST = {
  icon: 'satellite-variant',
  tone: 'warning',
  title: 'Searching for GPS…',
} as const;

export const BANNER_MESSAGES = {
  acquiring: {
    icon: 'satellite-variant',
    tone: 'neutral',
    title: 'Finding your position…',
    description: 'This is quickest under open sky.',
  },
  gpsLost: { ...GPS_LOST, description: 'No off-route alerts until it is back.' },
  gpsLostOffRoute: { ...GPS_LOST, description: 'You were off route when it was lost.' },
  gap: {
    icon: 'map-marker-question-outline',
    tone: 'warning',
    title: 'No track here',
    description: 'The dashed line joins two parts of the route. It may not be a path.',
  },
  reverseOffer: {
    icon: 'swap-horizontal',
    tone: 'neutral',
    title: 'Walking the other way?',
    description: 'Reverse the route to see what lies ahead.',
  },
  arrived: {
    icon: 'flag-checkered',
    tone: 'success',
    title: 'You have arrived',
    description: 'Off-route alerts are paused.',
  },
  backgroundOffer: {
    icon: 'bell-ring-outline',
    tone: 'warning',
    title: 'No alerts with screen off',
    description: 'Turn on background alerts to get a notification in your pocket.',
  },
  backgroundBlocked: {
    icon: 'bell-off-outline',
    tone: 'warning',
    title: 'Notifications are not allowed',
    description: 'Until you allow them, Handrail can warn you only while it is on screen.',
  },
  backgroundFailed: {
    icon: 'bell-alert-outline',
    tone: 'warning',
    title: 'Background alerts didn’t start',
    description: 'For now, Handrail can warn you only while it is on screen.',
  },
} satisfies Record<string, MessageBannerProps>;
