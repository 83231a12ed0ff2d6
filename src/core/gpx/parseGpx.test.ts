import { createGpxXml, createTrackXml, TWO_POINTS_XML } from '@dev/testing/builders/gpx';
import { parseValidGpx } from '@dev/testing/drivers/importDriver';

const ROUTE_XML = '<rte><rtept lat="1" lon="2"/><rtept lat="3" lon="4"/></rte>';

describe('the same file saved another way gives the same result', () => {
  const text = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="46.5" lon="8.1"><name>Hütte</name></wpt>
  <trk>
    <name>Crête du Léman</name>
    <trkseg>
      <trkpt lat="46.5" lon="8.1"><ele>1200.5</ele></trkpt>
      <trkpt lat="46.6" lon="8.2"><ele>1300</ele></trkpt>
    </trkseg>
  </trk>
</gpx>`;
  const latin1Text = text.replace('UTF-8', 'ISO-8859-1');
  const utf16Text = `\uFEFF${text.replace('UTF-8', 'UTF-16')}`;

  test.each<[string, string | Uint8Array]>([
    ['UTF-8', text],
    ['a byte order mark', `\uFEFF${text}`],
    ['UTF-16LE', Buffer.from(utf16Text, 'utf16le')],
    ['UTF-16BE', Buffer.from(utf16Text, 'utf16le').swap16()],
    ['declared ISO-8859-1', Buffer.from(latin1Text, 'latin1')],
    ['blank lines before declared ISO-8859-1', Buffer.from(`\r\n\r\n${latin1Text}`, 'latin1')],
    ['decomposed accents', text.normalize('NFD')],
    ['numeric entities', text.replace('ê', '&#234;').replace('é', '&#xE9;')],
    ['CRLF line ends', text.replaceAll('\n', '\r\n')],
    ['CR line ends', text.replaceAll('\n', '\r')],
    ['blank lines around the document', `\n\n${text}\n\n`],
    ['no declaration', text.replace(/<\?.*\?>/, '')],
    ['a DOCTYPE', text.replace('<gpx', '<!DOCTYPE gpx><gpx')],
    ['single quotes', text.replaceAll('"', "'")],
    [
      'line breaks inside tags',
      text.replaceAll(' lon=', '\n\tlon = ').replace('</trk>', '</trk\n>'),
    ],
    ['spaces around numbers', text.replaceAll('46.5', ' 46.5 ').replace('1300', '\n1300\n')],
    ['namespace prefixes', text.replace(/<(\/?)(?=\w)/g, '<$1ns2:')],
    ['no namespace', text.replace(/ xmlns=".*"/, '')],
    ['a repeated xmlns', text.replace(/ xmlns=".*"/, '$&$&')],
  ])('%s', (_description, content) => {
    expect(parseValidGpx(content)).toMatchObject({
      tracks: [{ name: 'Crête du Léman', lat: [46.5, 46.6], lon: [8.1, 8.2], ele: [1200.5, 1300] }],
      waypoints: [{ name: 'Hütte', lat: 46.5, lon: 8.1, ele: null }],
    });
  });
});

describe('names', () => {
  test.each([
    ['007', '007'],
    ['1e3', '1e3'],
    ['true', 'true'],
    ['Up & down', 'Up & down'],
    ['B&B; then home', 'B&B; then home'],
    ['Up &amp; &lt;down&gt;', 'Up & <down>'],
    ['&amp;amp;', '&amp;'],
    ['Via <![CDATA[<Alpina> &amp;]]> back', 'Via <Alpina> &amp; back'],
  ])('reads %s as %s', (nameXml, expectedName) => {
    const { tracks } = parseValidGpx(createGpxXml(createTrackXml(nameXml, TWO_POINTS_XML)));

    expect(tracks[0].name).toBe(expectedName);
  });

  test('decodes a declared multi-byte encoding', () => {
    const gpxXml = createGpxXml(createTrackXml('\x95\x78\x8e\x6d\x8e\x52', TWO_POINTS_XML));
    const bytes = Buffer.from(`<?xml version="1.0" encoding="Shift_JIS"?>${gpxXml}`, 'latin1');

    expect(parseValidGpx(bytes, 1).tracks[0].name).toBe('富士山');
  });

  test('reads the root name of GPX 1.0', () => {
    expect(parseValidGpx(createGpxXml('<name>Old format</name>', ROUTE_XML)).name).toBe(
      'Old format',
    );
  });

  test('does not take the name of the author for the name of the file', () => {
    const metadataXml = '<metadata><author><name>Ann</name></author></metadata>';

    expect(parseValidGpx(createGpxXml(metadataXml, ROUTE_XML)).name).toBe('');
  });
});

describe('points', () => {
  test.each([
    'lon="8"',
    'lat="" lon="8"',
    'lat="46,5" lon="8"',
    'lat="91" lon="8"',
    'lat="46" lon="-181"',
  ])('skips and counts a point with %s', (attributes) => {
    const trackXml = createTrackXml('', `<trkpt ${attributes}/>${TWO_POINTS_XML}`);

    expect(parseValidGpx(createGpxXml(trackXml))).toMatchObject({
      tracks: [{ lat: [46.5, 46.501] }],
      skippedPointCount: 1,
    });
  });

  test.each(['', ' ', 'n/a', '-501', '9999'])('reads the elevation "%s" as missing', (eleText) => {
    const pointXml = `<trkpt lat="46" lon="8"><ele>${eleText}</ele></trkpt>`;

    const { tracks } = parseValidGpx(createGpxXml(createTrackXml('', pointXml + pointXml)));

    expect(tracks[0].ele).toEqual([NaN, NaN]);
  });

  test('prefers a track to a route', () => {
    const { tracks } = parseValidGpx(createGpxXml(ROUTE_XML, createTrackXml('', TWO_POINTS_XML)));

    expect(tracks).toMatchObject([{ lat: [46.5, 46.501] }]);
  });

  test('falls back to the route when the track is empty', () => {
    const { tracks } = parseValidGpx(createGpxXml(ROUTE_XML, createTrackXml('Empty', '')));

    expect(tracks).toMatchObject([{ lat: [1, 3] }]);
  });

  test.each([1, 4096])(
    'includes the shape points of a Garmin route at batchLength %i',
    (batchLength) => {
      const routeXml = `<rte>
      <rtept lat="1" lon="0"><extensions><gpxx:RoutePointExtension>
        <gpxx:rpt lat="2" lon="0"/>
        <gpxx:rpt lat="3" lon="0"><gpxx:Subclass>00</gpxx:Subclass></gpxx:rpt>
      </gpxx:RoutePointExtension></extensions></rtept>
      <rtept lat="4" lon="0"/>
    </rte>`;

      expect(parseValidGpx(createGpxXml(routeXml), batchLength)).toMatchObject({
        tracks: [{ lat: [1, 2, 3, 4] }],
        skippedPointCount: 0,
      });
    },
  );
});
