import { EntityDecoder } from '@nodable/entities';
import { XMLParser } from 'fast-xml-parser';

import { MalformedXmlError } from './tagScanner';
import type { GpxTrack } from './types';
import type { LatLon } from '../geo/types';
import { normalizeRouteName } from '../route/routeName';
import type { Waypoint } from '../route/types';

/** Below the Dead Sea and above Everest: values outside are placeholders, such as 9999. */
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;

type ElementName =
  | 'gpx'
  | 'metadata'
  | 'name'
  | 'ele'
  | 'wpt'
  | 'trk'
  | 'trkseg'
  | 'trkpt'
  | 'rte'
  | 'rtept'
  | 'extensions'
  | 'RoutePointExtension'
  | 'rpt';

interface XmlElement extends Partial<Record<ElementName, XmlElement[]>> {
  '#text'?: string;
  '@lat'?: string;
  '@lon'?: string;
  '@continued'?: string;
}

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

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  // Text stays text: the name 007 is not the number 7, and spaces beside CDATA are kept.
  tagValueProcessor: () => undefined,
  attributeValueProcessor: () => undefined,
  trimValues: false,
  // Every element has the shape of XmlElement, whether it is empty, single or repeated.
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  // The default decoder leaves numeric entities as they are.
  entityDecoder: new EntityDecoder({ numericAllowed: true }),
  // Skips building a path string for each callback.
  jPath: false,
});

export function createGpxContent(): GpxContent {
  return { metadataName: '', rootName: '', tracks: [], routes: [], waypoints: [], segmentCount: 0 };
}

/** Parses one batch of `createBatchSplitter` and appends it to `content`. */
export function readBatch(batch: string, content: GpxContent): void {
  const gpx = parseRootElement(batch);
  content.metadataName ||= readName(gpx.metadata?.[0]);
  content.rootName ||= readName(gpx);
  gpx.wpt?.forEach((element) => readWaypoint(element, content));
  gpx.trk?.forEach((element) => readTrack(element, content));
  gpx.rte?.forEach((element) => readRoute(element, content));
}

function parseRootElement(batch: string): XmlElement {
  try {
    return (xmlParser.parse(batch) as { gpx: [XmlElement] }).gpx[0];
  } catch (error) {
    throw new MalformedXmlError('fast-xml-parser rejected a batch', { cause: error });
  }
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
  for (const segment of element.trkseg ?? []) {
    if (!segment['@continued']) {
      track.segmentStartIndices.push(track.lat.length);
      content.segmentCount += 1;
    }
    segment.trkpt?.forEach((point) => readPoint(point, track));
  }
}

function readRoute(element: XmlElement, content: GpxContent): void {
  const track = startOrContinueTrack(element, content.routes);
  for (const routePoint of element.rtept ?? []) {
    if (!routePoint['@continued']) readPoint(routePoint, track);
    // Garmin stores the line between two route points in an extension of the first.
    const shapePoints = routePoint.extensions?.[0].RoutePointExtension?.[0].rpt;
    shapePoints?.forEach((point) => readPoint(point, track));
  }
}

function startOrContinueTrack(element: XmlElement, tracks: GpxTrack[]): GpxTrack {
  if (!element['@continued'] || tracks.length === 0) {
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

function readName(element: XmlElement | undefined): string {
  return normalizeRouteName(element?.name?.[0]['#text'] ?? '');
}

function readPosition(element: XmlElement): LatLon | null {
  const lat = parseNumberInRange(element['@lat'], -90, 90);
  const lon = parseNumberInRange(element['@lon'], -180, 180);
  return Number.isNaN(lat) || Number.isNaN(lon) ? null : { lat, lon };
}

function readElevation(element: XmlElement): number {
  return parseNumberInRange(element.ele?.[0]['#text'], MIN_ELEVATION_M, MAX_ELEVATION_M);
}

/** Returns NaN when `text` is missing, blank, non-numeric or out of range. */
function parseNumberInRange(text: string | undefined, minimum: number, maximum: number): number {
  const value = text?.trim() ? Number(text) : NaN;
  return value >= minimum && value <= maximum ? value : NaN;
}
