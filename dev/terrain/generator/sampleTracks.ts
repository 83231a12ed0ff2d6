import { findFloorIndex } from '@core/math';

import type { PathNetwork } from './pathNetwork';
import type { SamplePlan } from './samplePlans';
import type { SampleTrack } from '../../samples/sampleTrack';
import type { Landmark } from '../features';
import { type Grid, type Point, samplePoint } from '../grid';
import { computeDistanceCells, convertPointToLatLon } from '../sheet';
import { interpolatePoint, smoothLine } from '../smoothLine';

/** Routes `plan` over the terrain, and adds its footpaths to `network`. */
export function createSampleTrack(
  { title, description, stops, pointCount, hasElevation }: SamplePlan,
  network: PathNetwork,
  elevation: Grid,
  landmarks: Landmark[],
): SampleTrack {
  function locatePoint(point: Point): { lat: number; lon: number; ele: number } {
    const { lat, lon } = convertPointToLatLon(point);
    return {
      lat: Number(lat.toFixed(6)),
      lon: Number(lon.toFixed(6)),
      ele: Number(samplePoint(elevation, point).toFixed(1)),
    };
  }

  const stopPoints = stops.map((name) => findLandmarkPoint(landmarks, name));
  const positions = resampleLine(connectStops(network, stopPoints), pointCount).map(locatePoint);
  const waypoints = stops
    .slice(1, -1)
    .filter((name, index, names) => names.indexOf(name) === index)
    .map((name) => ({ name, ...locatePoint(findLandmarkPoint(landmarks, name)) }));
  return {
    title,
    description,
    waypoints: hasElevation ? waypoints : waypoints.map((waypoint) => ({ ...waypoint, ele: null })),
    lat: positions.map(({ lat }) => lat),
    lon: positions.map(({ lon }) => lon),
    ele: hasElevation ? positions.map(({ ele }) => ele) : null,
  };
}

function findLandmarkPoint(landmarks: Landmark[], name: string): Point {
  const landmark = landmarks.find((candidate) => candidate.name === name);
  if (!landmark) throw new RangeError(`stops must be landmark names, received ${name}`);
  return landmark.point;
}

/** A leg between two stops that are already joined retraces that path; any other avoids it. */
function connectStops(network: PathNetwork, stopPoints: Point[]): Point[] {
  const legsByEndpoints = new Map<string, Point[]>();
  return stopPoints.slice(1).flatMap((end, index) => {
    const start = stopPoints[index];
    const leg =
      legsByEndpoints.get([end, start].join())?.toReversed() ??
      network.addPath('footpath', start, end, [...legsByEndpoints.values()].flat());
    legsByEndpoints.set([start, end].join(), leg);
    return smoothLine(leg);
  });
}

/** Returns `count` points at equal distances along `line`. */
function resampleLine(line: Point[], count: number): Point[] {
  const distances = [0];
  for (let index = 1; index < line.length; index += 1) {
    distances.push(distances[index - 1] + computeDistanceCells(line[index - 1], line[index]));
  }
  return Array.from({ length: count }, (_, pointIndex) => {
    const distance = (distances[line.length - 1] * pointIndex) / (count - 1);
    const index = Math.min(findFloorIndex(distances, distance), line.length - 2);
    const fraction = (distance - distances[index]) / (distances[index + 1] - distances[index]);
    return interpolatePoint(line[index], line[index + 1], fraction);
  });
}
