import { act } from '@testing-library/react-native';

import type { Fix } from '@core/follow/fix';
import type { Settings } from '@core/settings/settings';
import { createSettingsStore } from '@state/settingsStore';

import { advanceTime, renderApp, type RenderedApp } from './appDriver';
import { seedRoute } from './importDriver';
import { createFakeServices, type FakeServices } from '../../fakes/fakeServices';
import { createFix } from '../builders/fixes';
import { densifyOffsets, type Offset } from '../builders/points';
import { TWO_HILL_GPX } from '../builders/twoHillRoute';

const WALK_STEP_M = 30;

interface FollowScreenOptions {
  fakes?: FakeServices;
  gpxText?: string;
  settings?: Partial<Settings>;
}

interface FollowScreenDriver extends RenderedApp {
  routeId: string;
  /** Delivers one fix a second, at each of `offsets` in turn. */
  emitFixesAt: (offsets: Offset[], overrides?: Partial<Fix>) => Promise<void>;
  walkAlong: (corners: Offset[]) => Promise<void>;
}

/** Mounts the real app on the Follow screen of a stored route. */
export async function openFollowScreen({
  fakes = createFakeServices(),
  gpxText = TWO_HILL_GPX,
  settings = { shouldOfferBackgroundAlerts: false },
}: FollowScreenOptions = {}): Promise<FollowScreenDriver> {
  const { id: routeId } = await seedRoute(fakes, gpxText);
  await createSettingsStore(fakes).getState().updateSettings(settings);
  const app = await renderApp({ fakes, initialUrl: `/routes/${routeId}/follow` });

  async function emitFixesAt(offsets: Offset[], overrides: Partial<Fix> = {}): Promise<void> {
    for (const offset of offsets) {
      await advanceTime(1000);
      const fix = createFix(offset, { altM: 1000, ...overrides });
      act(() => fakes.locationSource.emitFixes([fix]));
    }
    await advanceTime();
  }

  return {
    ...app,
    routeId,
    emitFixesAt,
    walkAlong: (corners) => emitFixesAt(densifyOffsets(corners, WALK_STEP_M)),
  };
}
