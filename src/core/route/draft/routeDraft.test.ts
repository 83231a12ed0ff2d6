import {
  createGpx,
  createGpxXml,
  createLineXml,
  createPointsXml,
  createTrackXml,
  TWO_POINTS_XML,
} from '@dev/testing/builders/gpx';
import { densifyOffsets } from '@dev/testing/builders/points';
import { createRouteRecord } from '@dev/testing/builders/routes';
import { importGpxText } from '@dev/testing/drivers/importDriver';

import { findDuplicateRoute } from './routeDraft';

function importSegments(...segmentsXml: string[]) {
  return importGpxText(createGpxXml(createTrackXml('', ...segmentsXml)));
}

describe('name', () => {
  const metadataXml = '<metadata><name>From metadata</name></metadata>';
  const unnamedTrackXml = createTrackXml('', TWO_POINTS_XML);

  test('comes from the first named track with points', () => {
    const text = createGpxXml(
      metadataXml,
      createTrackXml('Empty'),
      unnamedTrackXml,
      createTrackXml('Stage 2', TWO_POINTS_XML),
    );

    expect(importGpxText(text).summary.name).toBe('Stage 2');
  });

  test('falls back to the metadata', () => {
    expect(importGpxText(createGpxXml(metadataXml, unnamedTrackXml)).summary.name).toBe(
      'From metadata',
    );
  });

  test.each([
    ['Sunday walk.GPX', 'Sunday walk'],
    ['Sunday walk.gpx.xml', 'Sunday walk'],
    ['Loop 12.5 km', 'Loop 12.5 km'],
    ['.gpx', 'Imported route'],
  ])('falls back from the file name %s to %s', (fileName, expectedName) => {
    expect(importGpxText(createGpxXml(unnamedTrackXml), fileName).summary.name).toBe(expectedName);
  });
});

describe('line', () => {
  test('measures one degree of latitude as 111,195.08 m', () => {
    const { summary } = importSegments('<trkpt lat="0" lon="0"/><trkpt lat="1" lon="0"/>');

    expect(summary.distanceM).toBeCloseTo(111_195.08, 2);
  });

  test('marks only the joins over 500 m as gaps', () => {
    const draft = importSegments(
      createLineXml(0, 2000),
      createLineXml(2499, 3000),
      '',
      createLineXml(3501, 4000),
      '',
    );

    expect(draft.summary.gapIndices).toEqual([3]);
    expect(draft.gapDistanceM).toBeCloseTo(501);
  });

  test('measures each track without the join before it', () => {
    const text = createGpxXml(
      createTrackXml('', createLineXml(0, 1000)),
      createTrackXml('', createLineXml(5000, 5300)),
    );

    expect(importGpxText(text).trackDistancesM.map(Math.round)).toEqual([1000, 300]);
  });

  test('stores elevations that are all zero as missing', () => {
    const { geometry } = importSegments(
      createPointsXml([
        [0, 0, 0],
        [0, 100, 0],
      ]),
    );

    expect([...geometry.points.ele]).toEqual([NaN, NaN]);
  });

  test.each([
    [179.5, -179.5],
    [-179.5, 179.5],
  ])('gives a narrow box to a route from longitude %d to %d', (startLon, endLon) => {
    const pointsXml = `<trkpt lat="0" lon="${startLon}"/><trkpt lat="1" lon="${endLon}"/>`;

    expect(importSegments(pointsXml).summary.bbox).toEqual([179.5, 0, 180.5, 1]);
  });
});

describe('thumbnail', () => {
  test('keeps the proportions of the route, with north up', () => {
    const { summary } = importSegments(
      createPointsXml([
        [0, 0],
        [0, 2000],
        [1000, 2000],
      ]),
    );

    expect(summary.thumbnailPoints.join(' ')).toBe('25,100 25,0 75,0');
  });

  test('marks a gap that lies in line with the track', () => {
    const draft = importSegments(createLineXml(0, 1000), createLineXml(3000, 4000));

    expect(draft.summary.thumbnailPoints.join(' ')).toBe('50,100 50,75 50,25 50,0');
    expect(draft.thumbnailGapIndices).toEqual([1]);
  });

  test('centers a zero-length route', () => {
    const { summary } = importSegments(createLineXml(0, 0));

    expect(summary.thumbnailPoints.join(' ')).toBe('50,50 50,50');
  });
});

describe('findDuplicateRoute', () => {
  const offsets = densifyOffsets(
    [
      [0, 0],
      [300, 800],
      [900, 100],
    ],
    50,
  );
  const { summary, geometry } = importGpxText(createGpx(offsets));
  const savedRoute = createRouteRecord(geometry.points, summary);

  test('finds the same line under another name', () => {
    const draft = importGpxText(createGpx(offsets, { name: 'Other' }), 'other.gpx');

    expect(findDuplicateRoute([savedRoute], draft)).toBe(savedRoute);
  });

  test('treats the opposite direction as another route', () => {
    const draft = importGpxText(createGpx(offsets.toReversed()));

    expect(findDuplicateRoute([savedRoute], draft)).toBeUndefined();
  });
});
