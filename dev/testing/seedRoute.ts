import { createRouteDraft, type RouteDraft } from '@core/route/routeDraft';
import type { Route } from '@core/route/types';
import { runTaskSync } from '@core/task';
import { createRouteStore } from '@state/routeStore';

import { parseValidGpx } from './gpxMarkup';

/** Runs the real import on `gpxText`, without timers. Throws when the file is refused. */
export function importGpxText(gpxText: string, fileName = 'route.gpx'): RouteDraft {
  return runTaskSync(createRouteDraft(parseValidGpx(gpxText), fileName));
}

/** Stores a route as the import does. Call it before the app or its stores load. */
export async function seedRoute(
  services: Parameters<typeof createRouteStore>[0],
  gpxText: string,
): Promise<Route> {
  const draft = importGpxText(gpxText);
  const result = await createRouteStore(services).getState().saveRoute(draft, draft.summary.name);
  if (!result.ok) throw new Error(`saveRoute failed with code ${result.code}`);
  return result.value;
}
