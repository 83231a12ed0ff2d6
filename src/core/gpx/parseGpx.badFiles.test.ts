import { createGpxXml, createTrackXml, TWO_POINTS_XML } from '@dev/testing/builders/gpx';
import { parseGpxContent, parseValidGpx } from '@dev/testing/drivers/importDriver';

import { parseGpx } from './parseGpx';

const TRACK_XML = createTrackXml('Ridge', TWO_POINTS_XML);
const VALID_XML = createGpxXml(TRACK_XML);
const LONG_TEXT = 'x'.repeat(5_000_000);

test.each([
  ['an empty file', 'empty', ''],
  ['plain text', 'malformed', 'Meet at the car park at nine.'],
  ['another root element', 'malformed', `<kml>${TRACK_XML}</kml>`],
  ['two concatenated documents', 'malformed', VALID_XML + VALID_XML],
  ['text after the root element', 'malformed', `${VALID_XML}trailer`],
  ['mismatched tags', 'malformed', VALID_XML.replace('</trkseg>', '</rte>')],
  ['mismatched tags in an unused element', 'malformed', createGpxXml('<a></b>', TRACK_XML)],
  ['an unquoted attribute', 'malformed', VALID_XML.replace('"46.5"', '46.5')],
  ['a quote in an attribute name', 'malformed', VALID_XML.replace('lat', `it's="" lat`)],
  ['a cut between two points', 'truncated', `<gpx><trk><trkseg>${TWO_POINTS_XML}`],
  ['a cut inside a tag', 'truncated', `<gpx><trk><trkseg>${TWO_POINTS_XML}<trkpt lat="4`],
  ['an empty root element', 'noPoints', '<gpx/>'],
  ['a single point', 'noPoints', createGpxXml(createTrackXml('', '<trkpt lat="1" lon="2"/>'))],
  ['waypoints without a line', 'waypointsOnly', createGpxXml('<wpt lat="1" lon="2"/>'.repeat(2))],
  ['decimal commas', 'invalidCoordinates', VALID_XML.replaceAll('46.', '46,')],
])('refuses %s as %s', (_description, code, content) => {
  expect(parseGpxContent(content)).toEqual({ ok: false, code });
});

test.each([
  ['waypoints', '<wpt lat="1" lon="2"/>'.repeat(10_001)],
  ['tracks', '<trk/>'.repeat(10_001)],
  ['segments', `<trk>${'<trkseg/>'.repeat(10_001)}</trk>`],
])('refuses more than 10,000 %s', (_description, elementsXml) => {
  const result = parseGpxContent(createGpxXml(elementsXml, TRACK_XML));

  expect(result).toEqual({ ok: false, code: 'tooManyElements' });
});

test('refuses entity declarations instead of expanding them', () => {
  const doctype = '<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;&a;&a;">]>';

  const result = parseGpxContent(doctype + createGpxXml(createTrackXml('&b;', TWO_POINTS_XML)));

  expect(result).toEqual({ ok: false, code: 'malformed' });
});

test.each([
  ['deep nesting', Buffer.from(`<gpx>${'<a>'.repeat(1_000_000)}`)],
  ['an endless tag', Buffer.from(`<gpx><${LONG_TEXT}`)],
  ['binary data', Buffer.alloc(5_000_000, '504b0304ff3c00', 'hex')],
])('refuses %s within the first percent of the file', (_description, bytes) => {
  const lastProgress = [...parseGpx(bytes)].at(-1);

  expect(lastProgress).toBeLessThan(0.01);
  expect(parseGpxContent(bytes)).toEqual({ ok: false, code: 'malformed' });
});

test.each([
  ['text', LONG_TEXT],
  ['CDATA', `<![CDATA[${LONG_TEXT}]]>`],
])('cuts an enormous name in %s and keeps the points after it', (_description, nameXml) => {
  const { tracks } = parseValidGpx(createGpxXml(createTrackXml(nameXml, TWO_POINTS_XML)));

  expect(tracks).toMatchObject([{ name: 'x'.repeat(80), lat: [46.5, 46.501] }]);
});

test('skips an enormous comment', () => {
  const gpxFile = parseValidGpx(createGpxXml(`<!--${LONG_TEXT}-->`, TRACK_XML));

  expect(gpxFile).toEqual(parseValidGpx(VALID_XML));
});
