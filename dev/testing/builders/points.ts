import { RADIANS_PER_DEGREE, wrapAngleDeg } from '@core/geo/angles';
import { computeDistanceM, METERS_PER_DEGREE } from '@core/geo/sphere';
import type { LatLon } from '@core/geo/types';
import { interpolate } from '@core/math';
import type { RoutePoints } from '@core/route/types';

/** A position relative to an origin, with an optional elevation. */
export type Offset = [eastM: number, northM: number, eleM?: number];

const TEST_ORIGIN: LatLon = { lat: 46.5, lon: 8 };

/** Returns the corners of a path written as `eastM,northM` pairs, as in `'0,0 0,500 300,500'`. */
export function parsePath(path: string): Offset[] {
  return path.split(' ').map((pair) => {
    const [eastM, northM] = pair.split(',').map(Number);
    return [eastM, northM];
  });
}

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
