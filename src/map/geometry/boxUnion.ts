import type { BoundingBox } from '@core/geo/types';

/** Latitude of the edge of the Web Mercator map. */
export const WORLD_EDGE_LAT = 85.06;

/** A range of latitudes in which the union is the same set of longitude intervals. */
interface Band {
  south: number;
  north: number;
  /** Ascending. The union starts at each even index and ends at each odd index. */
  edgeLons: number[];
}

export interface BoxUnion {
  /** Disjoint boxes that cover the rest of the world. */
  outsideBoxes: BoundingBox[];
  outlineSegments: GeoJSON.Position[][];
}

function sortAscending(values: Iterable<number>): number[] {
  return [...values].sort((first, second) => first - second);
}

function splitIntoPairs(values: number[]): [number, number][] {
  return Array.from({ length: values.length / 2 }, (_, index) => [
    values[2 * index],
    values[2 * index + 1],
  ]);
}

function findEdgeLons(boxesByWest: BoundingBox[], south: number, north: number): number[] {
  const edgeLons: number[] = [];
  for (const [west, boxSouth, east, boxNorth] of boxesByWest) {
    if (boxSouth > south || boxNorth < north) continue;
    const previousEast = edgeLons.at(-1) ?? -Infinity;
    if (west > previousEast) edgeLons.push(west, east);
    else edgeLons[edgeLons.length - 1] = Math.max(previousEast, east);
  }
  return edgeLons;
}

/** Returns the sides of `band`, and the parts of its south edge where the union starts or ends. */
function traceOutline({ south, north, edgeLons }: Band, bandBelow?: Band): GeoJSON.Position[][] {
  const sides = edgeLons.map((lon) => [
    [lon, south],
    [lon, north],
  ]);
  const southEdges = splitIntoPairs(sortAscending([...edgeLons, ...(bandBelow?.edgeLons ?? [])]))
    .filter(([west, east]) => west < east)
    .map(([west, east]) => [
      [west, south],
      [east, south],
    ]);
  return [...sides, ...southEdges];
}

/** Shifts `box` by whole turns to within 180° of `referenceLon`. */
function unwrapBox([west, south, east, north]: BoundingBox, referenceLon: number): BoundingBox {
  const shiftDeg = 360 * Math.round((referenceLon - west) / 360);
  return [west + shiftDeg, south, east + shiftDeg, north];
}

/** `boxes` must not be empty. They may overlap, and lie on both sides of the antimeridian. */
export function computeBoxUnion(boxes: BoundingBox[]): BoxUnion {
  const referenceLon = (boxes[0][0] + boxes[0][2]) / 2;
  const boxesByWest = boxes
    .map((box) => unwrapBox(box, referenceLon))
    .sort((first, second) => first[0] - second[0]);
  const boxLats = boxes.flatMap(([, south, , north]) => [south, north]);
  const edgeLats = sortAscending(new Set([-WORLD_EDGE_LAT, ...boxLats, WORLD_EDGE_LAT]));
  const bands = edgeLats.slice(1).map((north, index): Band => {
    const south = edgeLats[index];
    return { south, north, edgeLons: findEdgeLons(boxesByWest, south, north) };
  });

  return {
    outsideBoxes: bands.flatMap(({ south, north, edgeLons }) =>
      splitIntoPairs([referenceLon - 180, ...edgeLons, referenceLon + 180]).map(
        ([west, east]): BoundingBox => [west, south, east, north],
      ),
    ),
    outlineSegments: bands.flatMap((band, index) => traceOutline(band, bands[index - 1])),
  };
}
