import { act } from '@testing-library/react-native';

import { DEFAULT_SETTINGS, type Settings } from '@core/settings/settings';
import { createSettingsRepository } from '@data/settingsRepository';

import { createFakeServices, type FakeServices } from '../../fakes/fakeServices';
import { advanceTime, renderApp, type RenderedApp } from '../renderApp';
import { createGpx, type Offset } from '../routeBuilders';
import { seedRoute } from '../seedRoute';
import { createFix, parsePath, STRAIGHT_PATH } from './fixBuilders';

interface FollowScreenOptions {
  fakes?: FakeServices;
  routeOffsets?: Offset[];
  settings?: Partial<Settings>;
}

/** Mounts the real app on its Follow screen. */
export async function openFollowScreen({
  fakes = createFakeServices(),
  routeOffsets = parsePath(STRAIGHT_PATH),
  settings = {},
}: FollowScreenOptions = {}): Promise<RenderedApp> {
  const route = await seedRoute(fakes, createGpx(routeOffsets));
  await createSettingsRepository(fakes).saveSettings({ ...DEFAULT_SETTINGS, ...settings });
  const app = await renderApp({ fakes, initialUrl: `/routes/${route.id}/follow` });
  await advanceTime();
  return app;
}

/** Emits one fix for each offset, `intervalMs` apart, and renders after each. */
export async function emitFixes(
  fakes: FakeServices,
  offsets: Offset[],
  intervalMs = 1000,
): Promise<void> {
  for (const offset of offsets) {
    await advanceTime(intervalMs);
    act(() => fakes.locationSource.emitFixes([createFix(offset)]));
  }
  await advanceTime();
}
