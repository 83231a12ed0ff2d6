import { computeLonScale, RADIANS_PER_DEGREE, wrapAngleDeg } from '@core/geo/angles';
import { METERS_PER_DEGREE } from '@core/geo/sphere';
import type { BoundingBox, LatLon } from '@core/geo/types';
import { clamp } from '@core/math';
import {
  convertLatToTileY,
  convertLonToTileX,
  convertTileXToLon,
  convertTileYToLat,
} from '@core/tiles/mercator';
import { type MapViewport, MIN_MAP_ZOOM } from '@services/mapView';

/** Width of the world in dp at map zoom 0. */
const WORLD_SIZE = 512;

/** Keeps some terrain around a very short route. */
const MAX_FIT_ZOOM = 15;

/** Room in dp for the markers on the edge of a fitted route. */
const FIT_MARGIN = 32;

/** Additional room in dp at the bottom, for the attribution. */
const FOOTER_MARGIN = 12;

export interface MapSize {
  width: number;
  height: number;
}

/** Sizes in dp of the edges of the map that other views cover. */
export interface MapPadding {
  top: number;
  bottom: number;
  /** Applies to each side. */
  horizontal?: number;
}

/** Returns world coordinates in dp, with y pointing south. */
export function projectPosition({ lat, lon }: LatLon, zoom: number): [x: number, y: number] {
  return [convertLonToTileX(lon, zoom) * WORLD_SIZE, convertLatToTileY(lat, zoom) * WORLD_SIZE];
}

function unprojectPosition(x: number, y: number, zoom: number): LatLon {
  return {
    lat: convertTileYToLat(y / WORLD_SIZE, zoom),
    lon: wrapAngleDeg(convertTileXToLon(x / WORLD_SIZE, zoom)),
  };
}

export function computeMetersPerDp(lat: number, zoom: number): number {
  return (360 * METERS_PER_DEGREE * computeLonScale(lat)) / (WORLD_SIZE * 2 ** zoom);
}

/** Returns the viewport that shows `viewport.center` in the middle of the uncovered area. */
export function applyPadding(viewport: MapViewport, padding: MapPadding): MapViewport {
  const { center, zoom, bearingDeg } = viewport;
  const [x, y] = projectPosition(center, zoom);
  const upwardOffset = (padding.top - padding.bottom) / 2;
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return {
    center: unprojectPosition(
      x + upwardOffset * Math.sin(bearingRad),
      y - upwardOffset * Math.cos(bearingRad),
      zoom,
    ),
    zoom,
    bearingDeg,
  };
}

/** Returns the north-up viewport that shows all of `bbox` in the uncovered area. */
export function fitViewport(bbox: BoundingBox, size: MapSize, padding: MapPadding): MapViewport {
  const [minLon, minLat, maxLon, maxLat] = bbox;
  const [minX, minY] = projectPosition({ lat: maxLat, lon: minLon }, 0);
  const [maxX, maxY] = projectPosition({ lat: minLat, lon: maxLon }, 0);
  const uncoveredWidth = size.width - 2 * (padding.horizontal ?? 0);
  const bottom = padding.bottom + FOOTER_MARGIN;
  const uncoveredHeight = size.height - padding.top - bottom;
  const scale = Math.min(
    Math.max(uncoveredWidth - 2 * FIT_MARGIN, FIT_MARGIN) / (maxX - minX),
    Math.max(uncoveredHeight - 2 * FIT_MARGIN, FIT_MARGIN) / (maxY - minY),
  );
  const center = unprojectPosition((minX + maxX) / 2, (minY + maxY) / 2, 0);
  const zoom = clamp(Math.log2(scale), MIN_MAP_ZOOM, MAX_FIT_ZOOM);
  return applyPadding({ center, zoom, bearingDeg: 0 }, { ...padding, bottom });
}

/** Returns the area that a north-up `viewport` shows, at most one world wide. */
export function computeViewportBounds({ center, zoom }: MapViewport, size: MapSize): BoundingBox {
  const [x, y] = projectPosition(center, zoom);
  const southWest = unprojectPosition(x - size.width / 2, y + size.height / 2, zoom);
  const north = unprojectPosition(x, y - size.height / 2, zoom);
  const widthDeg = 360 * Math.min(1, size.width / (WORLD_SIZE * 2 ** zoom));
  return [southWest.lon, southWest.lat, southWest.lon + widthDeg, north.lat];
}

/** Returns the zoom of the 256 px tiles that MapLibre draws at `mapZoom`. */
export function convertToTileZoom(mapZoom: number): number {
  return Math.round(mapZoom + 1);
}
