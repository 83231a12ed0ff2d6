import { computeDistanceM } from '../../geo/sphere';
import { countTrackPoints } from '../../gpx/countTrackPoints';
import type { GpxTrack } from '../../gpx/types';
import { forEachRange, type Task } from '../../task';
import { allocateRoutePoints, getPosition } from '../routePoints';
import type { Route, RoutePoints } from '../types';

/** A longer join between two tracks or segments is a gap. */
const MAX_JOIN_LENGTH_M = 500;

export interface RouteLine extends Pick<Route, 'gapIndices'> {
  points: RoutePoints;
}

interface JoinedTracks extends RouteLine {
  /** Length of each track, without the joins between tracks. */
  trackDistancesM: number[];
}

/** Joins `tracks` in order into one measured line. */
export function* joinTracks(tracks: GpxTrack[]): Task<JoinedTracks> {
  const points = allocateRoutePoints(countTrackPoints(tracks));
  const { cumDistM } = points;
  const joinEndIndices = new Set<number>();
  const trackDistancesM: number[] = [];
  let offset = 0;
  for (const track of tracks) {
    yield* appendTrack(points, track, offset);
    for (const index of [0, ...track.segmentStartIndices]) joinEndIndices.add(offset + index);
    trackDistancesM.push(cumDistM[offset + track.lat.length - 1] - cumDistM[offset]);
    offset += track.lat.length;
  }
  const gapIndices = [...joinEndIndices]
    .filter((index) => index > 0 && index < cumDistM.length)
    .map((index) => index - 1)
    .filter((index) => cumDistM[index + 1] - cumDistM[index] > MAX_JOIN_LENGTH_M);
  return { points, gapIndices, trackDistancesM };
}

function appendTrack(points: RoutePoints, track: GpxTrack, offset: number): Task<void> {
  let previousPosition = offset > 0 ? getPosition(points, offset - 1) : null;
  let distanceM = offset > 0 ? points.cumDistM[offset - 1] : 0;
  return forEachRange(track.lat.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      const position = { lat: track.lat[index], lon: track.lon[index] };
      if (previousPosition) distanceM += computeDistanceM(previousPosition, position);
      points.lat[offset + index] = position.lat;
      points.lon[offset + index] = position.lon;
      points.ele[offset + index] = track.ele[index];
      points.cumDistM[offset + index] = distanceM;
      previousPosition = position;
    }
  });
}
