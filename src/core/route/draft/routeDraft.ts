import { computeBoundingBox } from './boundingBox';
import { computeElevationStatistics } from './elevationStatistics';
import { joinTracks, type RouteLine } from './joinTracks';
import { normalizeRouteName } from '../routeName';
import { getTotalDistanceM } from '../routePoints';
import { simplifyRoute } from './simplifyRoute';
import { createThumbnail } from './thumbnail';
import type { GpxFile } from '../../gpx/types';
import type { Task } from '../../task';
import type { Route, RouteGeometry } from '../types';

const FALLBACK_ROUTE_NAME = 'Imported route';

/** A suffix such as `.gpx` or `.gpx.xml`, but not the `.5 km` of `Loop 12.5 km`. */
const FILE_EXTENSION_PATTERN = /(\.gpx)?\.[a-z]{2,4}$/i;

/** The fields of a route that its file determines. */
type RouteSummary = Omit<Route, 'id' | 'importedAt' | 'offlineAreaId' | 'isReversed'>;

/** A route that is ready to be saved. */
export interface RouteDraft {
  summary: RouteSummary;
  geometry: RouteGeometry;
  /** Exceeds `summary.pointCount` when the line was simplified. */
  sourcePointCount: number;
  /** Total length of the gaps, which `summary.distanceM` includes. */
  gapDistanceM: number;
  /** The gaps that are long enough to show, as indices into `summary.thumbnailPoints`. */
  thumbnailGapIndices: number[];
  trackDistancesM: number[];
}

/** Builds one route from all of `gpxFile.tracks`, which must have at least two points in total. */
export function* createRouteDraft(gpxFile: GpxFile, sourceFileName: string): Task<RouteDraft> {
  const fullLine = yield* joinTracks(gpxFile.tracks);
  const bbox = yield* computeBoundingBox(fullLine.points);
  const elevationStatistics = yield* computeElevationStatistics(fullLine.points);
  const { points, gapIndices } = yield* simplifyRoute(fullLine);
  if (!elevationStatistics.hasElevation) points.ele.fill(NaN);
  const thumbnail = createThumbnail({ points, gapIndices }, bbox);
  return {
    summary: {
      name: chooseRouteName(gpxFile, sourceFileName),
      sourceFileName,
      pointCount: points.lat.length,
      distanceM: getTotalDistanceM(points),
      ...elevationStatistics,
      bbox,
      thumbnailPoints: thumbnail.points,
      gapIndices,
    },
    geometry: { points, waypoints: gpxFile.waypoints },
    sourcePointCount: fullLine.points.lat.length,
    gapDistanceM: computeGapDistanceM(fullLine),
    thumbnailGapIndices: thumbnail.gapIndices,
    trackDistancesM: fullLine.trackDistancesM,
  };
}

/** Finds a route with the same line in the same direction, from the stored figures alone. */
export function findDuplicateRoute(routes: Route[], { summary }: RouteDraft): Route | undefined {
  return routes.find(
    (route) =>
      route.pointCount === summary.pointCount &&
      route.maxEleM === summary.maxEleM &&
      Math.abs(route.distanceM - summary.distanceM) < 1 &&
      route.bbox.join() === summary.bbox.join() &&
      route.thumbnailPoints.join() === summary.thumbnailPoints.join(),
  );
}

function chooseRouteName(gpxFile: GpxFile, sourceFileName: string): string {
  const namingTracks = gpxFile.trackElementName === 'trk' ? gpxFile.tracks : [];
  const candidates = [
    ...namingTracks.map((track) => track.name),
    gpxFile.name,
    normalizeRouteName(sourceFileName.replace(FILE_EXTENSION_PATTERN, '')),
  ];
  return candidates.find((name) => name !== '') ?? FALLBACK_ROUTE_NAME;
}

function computeGapDistanceM({ points: { cumDistM }, gapIndices }: RouteLine): number {
  return gapIndices.reduce((sum, index) => sum + cumDistM[index + 1] - cumDistM[index], 0);
}
