import { unwrapLon } from '@core/geo/angles';
import type { BoundingBox, LatLon } from '@core/geo/types';

/** Six decimals resolve 0.1 m. */
const COORDINATE_SCALE = 1e6;

function roundCoordinate(valueDeg: number): number {
  return Math.round(valueDeg * COORDINATE_SCALE) / COORDINATE_SCALE;
}

/** Keeps the longitude within 180° of `referenceLon`, so a shape can cross the antimeridian. */
export function convertToCoordinates({ lat, lon }: LatLon, referenceLon = lon): GeoJSON.Position {
  return [roundCoordinate(unwrapLon(lon, referenceLon)), roundCoordinate(lat)];
}

export function createFeature(
  geometry: GeoJSON.Geometry,
  properties: GeoJSON.GeoJsonProperties = {},
): GeoJSON.Feature {
  return { type: 'Feature', geometry, properties };
}

export function createPointFeature(
  position: LatLon,
  properties?: GeoJSON.GeoJsonProperties,
): GeoJSON.Feature {
  return createFeature({ type: 'Point', coordinates: convertToCoordinates(position) }, properties);
}

export function createLineFeatures(
  lines: GeoJSON.Position[][],
  properties?: GeoJSON.GeoJsonProperties,
): GeoJSON.Feature[] {
  return lines.map((coordinates) => createFeature({ type: 'LineString', coordinates }, properties));
}

export function createBoxRing([west, south, east, north]: BoundingBox): GeoJSON.Position[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function serializeFeatures(features: GeoJSON.Feature[]): string {
  return JSON.stringify({ type: 'FeatureCollection', features });
}
