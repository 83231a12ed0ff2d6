/** Address of a Web Mercator tile in the XYZ scheme. */
export interface TileCoordinate {
  z: number;
  x: number;
  y: number;
}

/** How much of a route's offline map is stored. */
export type MapAvailability = 'none' | 'partial' | 'ready';
