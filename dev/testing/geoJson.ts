import { computeDistanceM } from '@core/geo/sphere';

export function parseFeatures(
  geoJson: string,
): GeoJSON.Feature<GeoJSON.Geometry, Record<string, unknown>>[] {
  return (
    JSON.parse(geoJson) as GeoJSON.FeatureCollection<GeoJSON.Geometry, Record<string, unknown>>
  ).features;
}

export function measureLineM(line: GeoJSON.Position[]): number {
  const positions = line.map(([lon, lat]) => ({ lat, lon }));
  return positions
    .slice(1)
    .reduce(
      (lengthM, position, index) => lengthM + computeDistanceM(positions[index], position),
      0,
    );
}

/** Returns the total length of the LineStrings among `features`. */
export function measureFeaturesM(features: GeoJSON.Feature[]): number {
  return features
    .map(({ geometry }) =>
      geometry.type === 'LineString' ? measureLineM(geometry.coordinates) : 0,
    )
    .reduce((totalM, lengthM) => totalM + lengthM, 0);
}
