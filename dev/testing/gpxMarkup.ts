import { parseGpx } from '@core/gpx/parseGpx';
import type { GpxErrorCode, GpxFile } from '@core/gpx/types';
import type { Result } from '@core/result';
import { runTaskSync } from '@core/task';

import { createPosition, type Offset } from './routeBuilders';

export const TWO_POINTS_XML = '<trkpt lat="46.5" lon="8"/><trkpt lat="46.501" lon="8"/>';

export function createGpxXml(...childrenXml: string[]): string {
  return `<gpx>${childrenXml.join('')}</gpx>`;
}

/** Returns a `trk` with one `trkseg` for each of `segmentsXml`. `nameXml` is not escaped. */
export function createTrackXml(nameXml: string, ...segmentsXml: string[]): string {
  const segments = segmentsXml.map((pointsXml) => `<trkseg>${pointsXml}</trkseg>`);
  return `<trk><name>${nameXml}</name>${segments.join('')}</trk>`;
}

export function createPointsXml(offsets: Offset[]): string {
  const points = offsets.map((offset) => {
    const { lat, lon } = createPosition(offset);
    return `<trkpt lat="${lat}" lon="${lon}"><ele>${offset[2] ?? ''}</ele></trkpt>`;
  });
  return points.join('');
}

/** Returns the two points of a line that runs due north. */
export function createLineXml(startNorthM: number, endNorthM: number): string {
  return createPointsXml([
    [0, startNorthM],
    [0, endNorthM],
  ]);
}

/** Encodes a string `content` as UTF-8. */
export function parseGpxContent(
  content: string | Uint8Array,
  batchLength?: number,
): Result<GpxFile, GpxErrorCode> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return runTaskSync(parseGpx(bytes, batchLength));
}

/** Throws when `content` is refused. */
export function parseValidGpx(content: string | Uint8Array, batchLength?: number): GpxFile {
  const result = parseGpxContent(content, batchLength);
  if (!result.ok) throw new Error(`The GPX content was refused with code ${result.code}`);
  return result.value;
}
