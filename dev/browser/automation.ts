import type { router } from 'expo-router';

import type { Stores } from '@state/createStores';

import type { Simulator } from './simulator';

/** What Playwright and the browser's console can reach, as `window.simulator`. */
export interface Automation extends Simulator {
  appStores: Stores;
  router: typeof router;
}

declare global {
  interface Window {
    /** Assigned on the host page when the app has mounted. */
    simulator: Automation;
  }
}
