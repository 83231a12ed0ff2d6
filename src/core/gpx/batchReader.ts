import type { GpxTrack } from './types';
import {
  findChild,
  findChildren,
  getChildText,
  parseRootElement,
  type XmlElement,
} from './xmlTree';
import type { LatLon } from '../geo/types';
import { normalizeRouteName } from '../route/routeName';
import type { Waypoint } from '../route/types';

/** Below the Dead Sea and above Everest: values outside are placeholders, such as 9999. */
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;

/** What the batches of one file have contained so far. */
export interface GpxContent {
  metadataName: string;
  /** GPX 1.0 has no `metadata` element. */
  rootName: string;
  tracks: GpxTrack[];
  routes: GpxTrack[];
  waypoints: Waypoint[];
  segmentCount: number;
}

export function createGpxContent(): GpxContent {
  return { metadataName: '', rootName: '', tracks: [], routes: [], waypoints: [], segmentCount: 0 };
}

/** Parses one batch of `createBatchSplitter` and appends it to `content`. */
export function readBatch(batch: string, content: GpxContent): void {
  const gpx = parseRootElement(batch);
  content.metadataName ||= readName(findChild(gpx, 'metadata'));
  content.rootName ||= readName(gpx);
  findChildren(gpx, 'wpt').forEach((element) => readWaypoint(element, content));
  findChildren(gpx, 'trk').forEach((element) => readTrack(element, content));
  findChildren(gpx, 'rte').forEach((element) => readRoute(element, content));
}

function readWaypoint(element: XmlElement, content: GpxContent): void {
  const position = readPosition(element);
  if (!position) return;
  const ele = readElevation(element);
  content.waypoints.push({
    ...position,
    name: readName(element),
    ele: Number.isNaN(ele) ? null : ele,
  });
}

function readTrack(element: XmlElement, content: GpxContent): void {
  const track = startOrContinueTrack(element, content.tracks);
  for (const segment of findChildren(element, 'trkseg')) {
    if (!segment.attributes?.continued) {
      track.segmentStartIndices.push(track.lat.length);
      content.segmentCount += 1;
    }
    findChildren(segment, 'trkpt').forEach((point) => readPoint(point, track));
  }
}

function readRoute(element: XmlElement, content: GpxContent): void {
  const track = startOrContinueTrack(element, content.routes);
  for (const routePoint of findChildren(element, 'rtept')) {
    if (!routePoint.attributes?.continued) readPoint(routePoint, track);
    // Garmin stores the line between two route points in an extension of the first.
    const extension = findChild(findChild(routePoint, 'extensions'), 'RoutePointExtension');
    findChildren(extension, 'rpt').forEach((point) => readPoint(point, track));
  }
}

function startOrContinueTrack(element: XmlElement, tracks: GpxTrack[]): GpxTrack {
  if (!element.attributes?.continued || tracks.length === 0) {
    tracks.push({
      lat: [],
      lon: [],
      ele: [],
      name: '',
      segmentStartIndices: [],
      skippedPointCount: 0,
    });
  }
  const track = tracks[tracks.length - 1];
  track.name ||= readName(element);
  return track;
}

function readPoint(element: XmlElement, track: GpxTrack): void {
  const position = readPosition(element);
  if (!position) {
    track.skippedPointCount += 1;
    return;
  }
  track.lat.push(position.lat);
  track.lon.push(position.lon);
  track.ele.push(readElevation(element));
}

function readName(element: XmlElement): string {
  return normalizeRouteName(getChildText(element, 'name'));
}

function readPosition(element: XmlElement): LatLon | null {
  const lat = parseNumberInRange(element.attributes?.lat, -90, 90);
  const lon = parseNumberInRange(element.attributes?.lon, -180, 180);
  return Number.isNaN(lat) || Number.isNaN(lon) ? null : { lat, lon };
}

function readElevation(element: XmlElement): number {
  return parseNumberInRange(getChildText(element, 'ele'), MIN_ELEVATION_M, MAX_ELEVATION_M);
}

/** Returns NaN when `text` is missing, blank, non-numeric or out of range. */
function parseNumberInRange(text: string | undefined, minimum: number, maximum: number): number {
  const value = text?.trim() ? Number(text) : NaN;
  return value >= minimum && value <= maximum ? value : NaN;
}
