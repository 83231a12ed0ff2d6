import { RADIANS_PER_DEGREE, wrapAngleDeg } from '@core/geo/angles';
import { computeDistanceM, METERS_PER_DEGREE } from '@core/geo/sphere';
import type { LatLon } from '@core/geo/types';
import { interpolate } from '@core/math';
import { getTotalDistanceM } from '@core/route/routePoints';
import type { Route, RoutePoints } from '@core/route/types';

/** A position relative to an origin, with an optional elevation. */
export type Offset = [eastM: number, northM: number, eleM?: number];

const TEST_ORIGIN: LatLon = { lat: 46.5, lon: 8 };

export function createPosition([eastM, northM]: Offset, origin = TEST_ORIGIN): LatLon {
  const lonDegreeM = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: wrapAngleDeg(origin.lon + eastM / lonDegreeM),
  };
}

/** Returns the polyline through `corners` with a vertex at least every `spacingM`. */
export function densifyOffsets(corners: Offset[], spacingM: number): Offset[] {
  const laterOffsets = corners.slice(1).flatMap(([eastM, northM, eleM], cornerIndex) => {
    const [startEastM, startNorthM, startEleM] = corners[cornerIndex];
    const stepCount = Math.ceil(Math.hypot(eastM - startEastM, northM - startNorthM) / spacingM);
    return Array.from({ length: stepCount }, (_, stepIndex): Offset => {
      const fraction = (stepIndex + 1) / stepCount;
      const hasElevation = startEleM !== undefined && eleM !== undefined;
      return [
        interpolate(startEastM, eastM, fraction),
        interpolate(startNorthM, northM, fraction),
        hasElevation ? interpolate(startEleM, eleM, fraction) : undefined,
      ];
    });
  });
  return [corners[0], ...laterOffsets];
}

export function createPoints(offsets: Offset[], origin = TEST_ORIGIN): RoutePoints {
  const positions = offsets.map((offset) => createPosition(offset, origin));
  const cumDistM = new Float64Array(positions.length);
  for (let index = 1; index < positions.length; index += 1) {
    cumDistM[index] =
      cumDistM[index - 1] + computeDistanceM(positions[index - 1], positions[index]);
  }
  return {
    lat: Float64Array.from(positions, ({ lat }) => lat),
    lon: Float64Array.from(positions, ({ lon }) => lon),
    ele: Float64Array.from(offsets, ([, , eleM]) => eleM ?? NaN),
    cumDistM,
  };
}

/** Returns a record for `points`. Its elevation figures are null unless `overrides` sets them. */
export function createRouteRecord(points: RoutePoints, overrides: Partial<Route> = {}): Route {
  const sortedLats = points.lat.toSorted();
  const sortedLons = points.lon.toSorted();
  const lastIndex = sortedLats.length - 1;
  return {
    id: 'route-1',
    name: 'Test route',
    sourceFileName: 'test-route.gpx',
    importedAt: '2027-01-08T09:00:00.000Z',
    pointCount: points.lat.length,
    distanceM: getTotalDistanceM(points),
    ascentM: null,
    descentM: null,
    minEleM: null,
    maxEleM: null,
    bbox: [sortedLons[0], sortedLats[0], sortedLons[lastIndex], sortedLats[lastIndex]],
    hasElevation: points.ele.some(Number.isFinite),
    offlineAreaId: null,
    thumbnailPoints: [
      [0, 50],
      [100, 50],
    ],
    gapIndices: [],
    isReversed: false,
    ...overrides,
  };
}

function createPointXml(tagName: string, offset: Offset, childXml = ''): string {
  const { lat, lon } = createPosition(offset);
  const eleXml = offset[2] === undefined ? '' : `<ele>${offset[2].toFixed(1)}</ele>`;
  return `<${tagName} lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${eleXml}${childXml}</${tagName}>`;
}

interface GpxOptions {
  name?: string;
  waypoints?: { name: string; offset: Offset }[];
}

/** Returns a GPX document with one track. Names are inserted without XML escaping. */
export function createGpx(
  offsets: Offset[],
  { name = 'Test route', waypoints = [] }: GpxOptions = {},
): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Handrail" xmlns="http://www.topografix.com/GPX/1/1">',
    ...waypoints.map((waypoint) =>
      createPointXml('wpt', waypoint.offset, `<name>${waypoint.name}</name>`),
    ),
    `<trk><name>${name}</name><trkseg>`,
    ...offsets.map((offset) => createPointXml('trkpt', offset)),
    '</trkseg></trk></gpx>',
  ].join('\n');
}
