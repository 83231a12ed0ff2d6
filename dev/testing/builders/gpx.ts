import { createPosition, type Offset } from './points';

export const TWO_POINTS_XML = '<trkpt lat="46.5" lon="8"/><trkpt lat="46.501" lon="8"/>';

export function createGpxXml(...childrenXml: string[]): string {
  return `<gpx>${childrenXml.join('')}</gpx>`;
}

/** Returns a `trk` with one `trkseg` for each of `segmentsXml`. `nameXml` is not escaped. */
export function createTrackXml(nameXml: string, ...segmentsXml: string[]): string {
  const segments = segmentsXml.map((pointsXml) => `<trkseg>${pointsXml}</trkseg>`);
  return `<trk><name>${nameXml}</name>${segments.join('')}</trk>`;
}

function createPointXml(tagName: string, offset: Offset, childXml = ''): string {
  const { lat, lon } = createPosition(offset);
  const eleXml = offset[2] === undefined ? '' : `<ele>${offset[2].toFixed(1)}</ele>`;
  return `<${tagName} lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${eleXml}${childXml}</${tagName}>`;
}

export function createPointsXml(offsets: Offset[]): string {
  return offsets.map((offset) => createPointXml('trkpt', offset)).join('\n');
}

/** Returns the two points of a line that runs due north. */
export function createLineXml(startNorthM: number, endNorthM: number): string {
  return createPointsXml([
    [0, startNorthM],
    [0, endNorthM],
  ]);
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
    createTrackXml(name, createPointsXml(offsets)),
    '</gpx>',
  ].join('\n');
}

/** Returns a route without elevation that starts at `eastM` and crosses a square of `sideM`. */
export function createDiagonalGpx({ name = 'Test route', eastM = 0, sideM = 500 } = {}): string {
  return createGpx(
    [
      [eastM, 0],
      [eastM + sideM, sideM],
    ],
    { name },
  );
}
