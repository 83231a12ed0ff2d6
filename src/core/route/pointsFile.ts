import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding.js';
import { z } from 'zod';

import type { RouteGeometry } from './types';

/*
 * Layout, little-endian like every supported phone:
 *   4 × uint32    magic number, format version, point count, byte length of the waypoints
 *   4 × float64[] the columns lat, lon, ele and cumDistM
 *   UTF-8 JSON    the waypoints
 */

/** "HRPT" in ASCII. */
const MAGIC_NUMBER = 0x54505248;
const FORMAT_VERSION = 1;
const HEADER_FIELD_COUNT = 4;
const COLUMN_COUNT = 4;

const waypointsSchema = z.array(
  z.object({ lat: z.number(), lon: z.number(), name: z.string(), ele: z.number().nullable() }),
);

export function encodePointsFile({ points, waypoints }: RouteGeometry): Uint8Array {
  const pointCount = points.lat.length;
  const waypointBytes = new TextEncoder().encode(JSON.stringify(waypoints));
  const waypointOffset = getColumnOffset(COLUMN_COUNT, pointCount);
  const buffer = new ArrayBuffer(waypointOffset + waypointBytes.length);

  const header = [MAGIC_NUMBER, FORMAT_VERSION, pointCount, waypointBytes.length];
  new Uint32Array(buffer, 0, HEADER_FIELD_COUNT).set(header);
  [points.lat, points.lon, points.ele, points.cumDistM].forEach((column, columnIndex) => {
    getColumn(buffer, columnIndex, pointCount).set(column);
  });
  new Uint8Array(buffer, waypointOffset).set(waypointBytes);
  return new Uint8Array(buffer);
}

/** Throws when `bytes` is not a complete points file of this format version. */
export function decodePointsFile(bytes: Uint8Array): RouteGeometry {
  // The copy gives the columns the 8-byte alignment that Float64Array needs.
  const { buffer } = new Uint8Array(bytes);
  const header = new Uint32Array(buffer, 0, HEADER_FIELD_COUNT);
  const [magicNumber, formatVersion, pointCount, waypointByteLength] = header;
  if (magicNumber !== MAGIC_NUMBER || formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `Unsupported points file: magicNumber ${magicNumber}, formatVersion ${formatVersion}`,
    );
  }
  const waypointOffset = getColumnOffset(COLUMN_COUNT, pointCount);
  const expectedLength = waypointOffset + waypointByteLength;
  if (bytes.length !== expectedLength) {
    throw new Error(`Points file must have ${expectedLength} bytes, received ${bytes.length}`);
  }

  const waypointJson = new TextDecoder().decode(bytes.subarray(waypointOffset));
  return {
    points: {
      lat: getColumn(buffer, 0, pointCount),
      lon: getColumn(buffer, 1, pointCount),
      ele: getColumn(buffer, 2, pointCount),
      cumDistM: getColumn(buffer, 3, pointCount),
    },
    waypoints: waypointsSchema.parse(JSON.parse(waypointJson)),
  };
}

function getColumn(buffer: ArrayBuffer, columnIndex: number, pointCount: number): Float64Array {
  return new Float64Array(buffer, getColumnOffset(columnIndex, pointCount), pointCount);
}

function getColumnOffset(columnIndex: number, pointCount: number): number {
  const headerLength = HEADER_FIELD_COUNT * Uint32Array.BYTES_PER_ELEMENT;
  return headerLength + columnIndex * pointCount * Float64Array.BYTES_PER_ELEMENT;
}
