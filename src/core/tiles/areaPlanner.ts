import { computeCorridorRanges, sampleRoute } from './corridor';
import { clampLatitude, computeTileWidthM, convertLatToTileY } from './mercator';
import { computeBoxRanges, computeRangeBounds, countTiles, listRangeZooms } from './tileRanges';
import type { AreaSelection, AreaShape, TileCoverage, TileRange } from './types';
import { wrapAngleDeg } from '../geo/angles';
import { METERS_PER_DEGREE } from '../geo/sphere';
import type { BoundingBox } from '../geo/types';
import type { RoutePoints } from '../route/types';

/** Distance that an area extends beyond its route. */
export const AREA_BUFFER_M = 1000;

export const DEFAULT_SELECTION: AreaSelection = { shape: 'box', minZoom: 10, maxZoom: 16 };

const CORRIDOR_BUFFER = { bufferM: AREA_BUFFER_M, bufferTiles: 1 };
const PRIORITY_BUFFER = { bufferM: 250, bufferTiles: 0 };

/** Three levels from a span of half a tile show the whole route at 64 to 512 dp. */
const OVERVIEW_SPAN_TILES = 0.5;
const OVERVIEW_LEVEL_COUNT = 3;

/** A corridor is outlined by tiles of about 2 dp, with the whole route in view. */
const OUTLINE_SPAN_TILES = 200;

/** Computes the tiles of the areas that can be saved for one route. */
export interface AreaPlanner {
  /** The route's bounding box plus `AREA_BUFFER_M`. */
  bbox: BoundingBox;
  /** Counts the selected zoom levels only, without overview tiles. */
  countSelectedTiles: (selection: AreaSelection) => number;
  /** Returns every tile to download: overview tiles, then the selected zoom levels. */
  computeRanges: (selection: AreaSelection) => TileRange[];
  computeCoverage: (selection: AreaSelection) => TileCoverage;
  /** Returns boxes whose union shows the area on a map. */
  computeOutlineBoxes: (shape: AreaShape) => BoundingBox[];
}

export function createAreaPlanner(points: RoutePoints, routeBbox: BoundingBox): AreaPlanner {
  const bbox = addBuffer(routeBbox);
  const sampledRoute = sampleRoute(points);
  const corridorRangesByZoom = new Map<number, TileRange[]>();

  function getCorridorRanges(z: number): TileRange[] {
    const ranges =
      corridorRangesByZoom.get(z) ?? computeCorridorRanges(sampledRoute, z, CORRIDOR_BUFFER);
    corridorRangesByZoom.set(z, ranges);
    return ranges;
  }

  function computeSelectedRanges({ shape, minZoom, maxZoom }: AreaSelection): TileRange[] {
    return listZooms(minZoom, maxZoom).flatMap((z) =>
      shape === 'box' ? computeBoxRanges(bbox, z) : getCorridorRanges(z),
    );
  }

  function computeRanges(selection: AreaSelection): TileRange[] {
    return [...computeOverviewRanges(bbox, selection.minZoom), ...computeSelectedRanges(selection)];
  }

  return {
    bbox,
    countSelectedTiles: (selection) => countTiles(computeSelectedRanges(selection)),
    computeRanges,
    computeCoverage(selection) {
      const ranges = computeRanges(selection);
      const priorityRanges = listRangeZooms(ranges).flatMap((z) =>
        computeCorridorRanges(sampledRoute, z, PRIORITY_BUFFER),
      );
      return { ranges, priorityRanges };
    },
    computeOutlineBoxes(shape) {
      if (shape === 'box') return [bbox];
      const z = Math.min(computeFitZoom(bbox, OUTLINE_SPAN_TILES), DEFAULT_SELECTION.maxZoom);
      return getCorridorRanges(z).map(computeRangeBounds);
    },
  };
}

function listZooms(minZoom: number, maxZoom: number): number[] {
  return Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => minZoom + index);
}

function addBuffer([minLon, minLat, maxLon, maxLat]: BoundingBox): BoundingBox {
  const polewardLat = Math.max(Math.abs(minLat), Math.abs(maxLat));
  const latBufferDeg = AREA_BUFFER_M / METERS_PER_DEGREE;
  const lonBufferDeg = (AREA_BUFFER_M / computeTileWidthM(polewardLat, 0)) * 360;
  const westLon = wrapAngleDeg(minLon - lonBufferDeg);
  const widthDeg = Math.min(360, maxLon - minLon + 2 * lonBufferDeg);
  return [
    westLon,
    clampLatitude(minLat - latBufferDeg),
    westLon + widthDeg,
    clampLatitude(maxLat + latBufferDeg),
  ];
}

/** Returns the highest zoom at which `bbox` spans at most `spanTiles` in each direction. */
function computeFitZoom(bbox: BoundingBox, spanTiles: number): number {
  const [minLon, minLat, maxLon, maxLat] = bbox;
  const spanAtZoomZero = Math.max(
    (maxLon - minLon) / 360,
    convertLatToTileY(minLat, 0) - convertLatToTileY(maxLat, 0),
  );
  return Math.max(0, Math.floor(Math.log2(spanTiles / spanAtZoomZero)));
}

/** Returns the tiles below `minZoom` that a map needs to show all of `bbox` at once. */
function computeOverviewRanges(bbox: BoundingBox, minZoom: number): TileRange[] {
  const firstZoom = computeFitZoom(bbox, OVERVIEW_SPAN_TILES);
  const lastZoom = Math.min(firstZoom + OVERVIEW_LEVEL_COUNT, minZoom) - 1;
  return listZooms(firstZoom, lastZoom).flatMap((z) => computeBoxRanges(bbox, z));
}
