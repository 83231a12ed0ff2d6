import { TextDecoder } from '@exodus/bytes/encoding.js';
import sniffEncoding from 'html-encoding-sniffer';

import type { Result } from '../result';
import type { Task } from '../task';
import { createGpxContent, type GpxContent, readBatch } from './batchReader';
import { createBatchSplitter } from './batchSplitter';
import { countTrackPoints } from './countTrackPoints';
import { createTagScanner, MalformedXmlError } from './tagScanner';
import type { GpxErrorCode, GpxFile } from './types';

/** Bytes decoded, and characters parsed, in one unit of work. */
const DEFAULT_BATCH_LENGTH = 4 * 1024;

/** Limit on each of tracks, segments and waypoints; bounds the size of a stored record. */
const MAX_ELEMENT_COUNT = 10_000;

/** Tab, line feed, carriage return and space. */
const WHITESPACE_BYTES = [0x09, 0x0a, 0x0d, 0x20];

export function* parseGpx(
  bytes: Uint8Array,
  batchLength = DEFAULT_BATCH_LENGTH,
): Task<Result<GpxFile, GpxErrorCode>> {
  if (bytes.length === 0) return { ok: false, code: 'empty' };
  const content = createGpxContent();
  const splitter = createBatchSplitter(batchLength, (batch) => readBatch(batch, content));
  const scanner = createTagScanner(splitter);
  const decoder = new TextDecoder(detectEncoding(bytes));

  for (let offset = 0; offset < bytes.length; offset += batchLength) {
    yield offset / bytes.length;
    const chunk = decoder.decode(bytes.subarray(offset, offset + batchLength), { stream: true });
    try {
      scanner.scanChunk(chunk);
    } catch (error) {
      if (error instanceof MalformedXmlError) return { ok: false, code: 'malformed' };
      throw error;
    }
    if (hasTooManyElements(content)) return { ok: false, code: 'tooManyElements' };
  }

  const rootState = splitter.getRootState();
  const pendingMarkup = scanner.getPendingMarkup();
  if (rootState === 'closed' && pendingMarkup === '') return createGpxFile(content);
  // Pending markup with a `>` in it has failed to match although it is complete.
  const isTruncated = rootState === 'open' && !pendingMarkup.includes('>');
  return { ok: false, code: isTruncated ? 'truncated' : 'malformed' };
}

/** Skips blank lines first, because the sniffer reads an XML declaration only at offset 0. */
function detectEncoding(bytes: Uint8Array): string {
  const head = bytes.subarray(0, DEFAULT_BATCH_LENGTH);
  const contentOffset = head.findIndex((byte) => !WHITESPACE_BYTES.includes(byte));
  return sniffEncoding(head.subarray(Math.max(contentOffset, 0)), { xml: true });
}

function hasTooManyElements({ tracks, routes, waypoints, segmentCount }: GpxContent): boolean {
  return Math.max(tracks.length, routes.length, waypoints.length, segmentCount) > MAX_ELEMENT_COUNT;
}

function createGpxFile(content: GpxContent): Result<GpxFile, GpxErrorCode> {
  const hasTrackPoints = content.tracks.some((track) => track.lat.length > 0);
  const candidates = hasTrackPoints ? content.tracks : content.routes;
  const tracks = candidates.filter((track) => track.lat.length > 0);
  if (countTrackPoints(tracks) < 2) return { ok: false, code: classifyMissingPoints(content) };
  const gpxFile: GpxFile = {
    name: content.metadataName || content.rootName,
    trackElementName: hasTrackPoints ? 'trk' : 'rte',
    tracks,
    waypoints: content.waypoints,
    skippedPointCount: candidates.reduce((sum, track) => sum + track.skippedPointCount, 0),
  };
  return { ok: true, value: gpxFile };
}

function classifyMissingPoints({ tracks, routes, waypoints }: GpxContent): GpxErrorCode {
  const hasSkippedPoints = [...tracks, ...routes].some((track) => track.skippedPointCount > 0);
  if (hasSkippedPoints) return 'invalidCoordinates';
  return waypoints.length > 0 ? 'waypointsOnly' : 'noPoints';
}
