import fc from 'fast-check';

import { createGpxXml, createTrackXml } from '@dev/testing/builders/gpx';
import { parseGpxContent, parseValidGpx } from '@dev/testing/drivers/importDriver';

interface Point {
  lat: number;
  lon: number;
  ele: number;
}

const pointArbitrary = fc.record({
  lat: fc.integer({ min: -90e5, max: 90e5 }).map((value) => value / 1e5),
  lon: fc.integer({ min: -180e5, max: 180e5 }).map((value) => value / 1e5),
  ele: fc.integer({ min: -500, max: 9000 }),
});

const tracksArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom('', 'Ridge', 'Šmarna gora', '富士山', 'Hut 🥾 to hut'),
    segments: fc.array(fc.array(pointArbitrary, { minLength: 2, maxLength: 4 }), {
      minLength: 1,
      maxLength: 3,
    }),
  }),
  { minLength: 1, maxLength: 3 },
);

const batchLengthArbitrary = fc.integer({ min: 1, max: 400 });

function formatPoint({ lat, lon, ele }: Point) {
  return `<trkpt lat="${lat}" lon="${lon}"><ele>${ele}</ele><time>noon</time></trkpt>`;
}

function formatTracks(tracks: { name: string; segments: Point[][] }[]) {
  const tracksXml = tracks.map(({ name, segments }) =>
    createTrackXml(name, ...segments.map((points) => points.map(formatPoint).join('\n'))),
  );
  return createGpxXml(...tracksXml);
}

const gpxTextArbitrary = tracksArbitrary.map(formatTracks);

test('reads back the names and points that were written', () => {
  fc.assert(
    fc.property(tracksArbitrary, (tracks) => {
      const expectedTracks = tracks.map(({ name, segments }) => ({
        name,
        lat: segments.flat().map(({ lat }) => lat),
        lon: segments.flat().map(({ lon }) => lon),
        ele: segments.flat().map(({ ele }) => ele),
      }));

      expect(parseValidGpx(formatTracks(tracks)).tracks).toMatchObject(expectedTracks);
    }),
  );
});

test('batch boundaries never change the result', () => {
  fc.assert(
    fc.property(gpxTextArbitrary, batchLengthArbitrary, (text, batchLength) => {
      expect(parseValidGpx(text, batchLength)).toEqual(parseValidGpx(text));
    }),
  );
});

test('comments never change the result, even with markup inside', () => {
  fc.assert(
    fc.property(gpxTextArbitrary, batchLengthArbitrary, (text, batchLength) => {
      const commentedText = text.replaceAll('>', '><!-- </trkpt><trkpt lat="0" lon="0"> -->');

      expect(parseValidGpx(commentedText, batchLength)).toEqual(parseValidGpx(text));
    }),
  );
});

test('CDATA never changes the result, even with markup inside', () => {
  fc.assert(
    fc.property(gpxTextArbitrary, batchLengthArbitrary, (text, batchLength) => {
      const cdataText = text
        .replace(/>([^<]+)</g, '><![CDATA[$1]]><')
        .replaceAll('noon', '</time></trkpt><trkpt lat="0" lon="0"><!--');

      expect(parseValidGpx(cdataText, batchLength)).toEqual(parseValidGpx(text));
    }),
  );
});

test('every truncation of a valid file is refused', () => {
  fc.assert(
    fc.property(gpxTextArbitrary, (text) => {
      const bytes = new TextEncoder().encode(text);

      const acceptedLengths = [...bytes.keys()].filter(
        (length) => parseGpxContent(bytes.subarray(0, length)).ok,
      );

      expect(acceptedLengths).toEqual([]);
    }),
    { numRuns: 10 },
  );
});

test('a corrupted byte never makes the parser throw', () => {
  fc.assert(
    fc.property(gpxTextArbitrary, fc.nat(), fc.nat(255), (text, offset, byte) => {
      const bytes = new TextEncoder().encode(text);
      bytes[offset % bytes.length] = byte;

      expect(() => parseGpxContent(bytes)).not.toThrow();
    }),
  );
});
