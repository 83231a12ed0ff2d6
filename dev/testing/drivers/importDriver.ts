import { parseGpx } from '@core/gpx/parseGpx';
import type { GpxErrorCode, GpxFile } from '@core/gpx/types';
import type { Result } from '@core/result';
import { createRouteDraft, type RouteDraft } from '@core/route/draft/routeDraft';
import { createRouteModel, type RouteModel } from '@core/route/routeModel';
import type { Route } from '@core/route/types';
import { runTaskSync } from '@core/task';
import { createRouteStore } from '@state/routeStore';

/** Encodes a string `content` as UTF-8. */
export function parseGpxContent(
  content: string | Uint8Array,
  batchLength?: number,
): Result<GpxFile, GpxErrorCode> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return runTaskSync(parseGpx(bytes, batchLength));
}

/** Throws when `content` is refused. */
export function parseValidGpx(content: string | Uint8Array, batchLength?: number): GpxFile {
  const result = parseGpxContent(content, batchLength);
  if (!result.ok) throw new Error(`The GPX content was refused with code ${result.code}`);
  return result.value;
}

/** Runs the real import on `gpxText`, without timers. Throws when the file is refused. */
export function importGpxText(gpxText: string, fileName = 'route.gpx'): RouteDraft {
  return runTaskSync(createRouteDraft(parseValidGpx(gpxText), fileName));
}

/** Returns the model that the app derives from an import of `gpxText`. */
export function importModel(gpxText: string, { isReversed = false } = {}): RouteModel {
  const { summary, geometry } = importGpxText(gpxText);
  return createRouteModel({ ...summary, isReversed }, geometry);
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
