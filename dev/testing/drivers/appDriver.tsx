import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Fragment, type ReactNode } from 'react';

import { AppProviders } from '@bootstrap/AppProviders';
import { createStores, loadStores, type Stores } from '@state/createStores';

import { createFakeDocument } from '../../fakes/fakeDocumentSource';
import { createFakeServices, type FakeServices } from '../../fakes/fakeServices';

interface RenderAppOptions {
  fakes?: FakeServices;
  initialUrl?: string;
}

export interface RenderedApp {
  fakes: FakeServices;
  stores: Stores;
  getPathname: () => string;
}

/** Advances the fake timers, and lets pending promises and renders finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with the accessible `name`, and lets the work that it starts finish. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

/** From the Routes screen, opens the file picker and chooses `hike.gpx` with `content`. */
export async function pickGpxFile(fakes: FakeServices, content: string): Promise<void> {
  fakes.documentSource.pickResult = createFakeDocument('hike.gpx', content);
  await pressControl('Import a route');
}

/** Mounts the real app on `fakes`. Jest's fake timers are on afterwards. */
export async function renderApp({
  fakes = createFakeServices(),
  initialUrl = '/',
}: RenderAppOptions = {}): Promise<RenderedApp> {
  jest.useFakeTimers({ now: Date.now() });
  const stores = createStores(fakes);
  const loadPromise = loadStores(fakes, stores);

  function Providers({ children }: { children: ReactNode }): ReactNode {
    return (
      <AppProviders services={fakes} stores={stores} loadPromise={loadPromise} Wrapper={Fragment}>
        {children}
      </AppProviders>
    );
  }

  const router = renderRouter('./app', { initialUrl, wrapper: Providers });
  await advanceTime();
  return { fakes, stores, getPathname: () => router.getPathname() };
}
