import { type StyleSpecification, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { act, screen } from '@testing-library/react-native';

import { createMapStyle } from '@dev/browser/map/mapStyle';
import { createGpx } from '@dev/testing/builders/gpx';
import { createPosition, type Offset } from '@dev/testing/builders/points';
import { pressControl } from '@dev/testing/drivers/appDriver';
import { openFollowScreen } from '@dev/testing/drivers/followScreenDriver';
import { measureFeaturesM } from '@dev/testing/geoJson';

async function openOnRoute() {
  const app = await openFollowScreen();
  await app.emitFixesAt([[0, 2000]]);
  const { MapView } = app.fakes;
  return { ...app, MapView, getCenterLat: () => MapView.appliedCameras.at(-1)?.center.lat };
}

describe('camera', () => {
  test('follows each fix', async () => {
    const { emitFixesAt, getCenterLat } = await openOnRoute();

    await emitFixesAt([[0, 2020]]);

    expect(getCenterLat()).toBeCloseTo(createPosition([0, 2020]).lat, 6);
  });

  test('stays where the hiker has panned', async () => {
    const { emitFixesAt, MapView } = await openOnRoute();
    act(() => MapView.emitGesture({ center: createPosition([500, 2000]) }));

    await emitFixesAt([[0, 2020]]);

    expect(MapView.getProps().camera).toBeNull();
  });

  test.each(['Recenter', 'Back to me'])('follows again after %s', async (label) => {
    const { emitFixesAt, getCenterLat, MapView } = await openOnRoute();
    act(() => MapView.emitGesture({ center: createPosition([500, 2000]) }));
    await emitFixesAt([[0, 2020]]);

    await pressControl(label);

    expect(getCenterLat()).toBeCloseTo(createPosition([0, 2020]).lat, 6);
  });

  test('keeps following at the new zoom after a pinch', async () => {
    const { emitFixesAt, MapView } = await openOnRoute();
    act(() => MapView.emitGesture({ zoom: 13 }));

    await emitFixesAt([[0, 2020]]);

    expect(MapView.getProps().camera?.zoom).toBe(13);
  });
});

describe('compass', () => {
  test('is hidden with no sensor while standing still', async () => {
    await openOnRoute();

    expect(screen.queryByRole('button', { name: /^Compass/ })).toBeNull();
  });

  test('turns the map to the GPS course with no sensor while walking', async () => {
    const { emitFixesAt, MapView } = await openOnRoute();
    await emitFixesAt([[0, 2020]], { headingDeg: 40, speedMps: 1.2 });

    await pressControl(/^Compass/);

    expect(MapView.getProps().camera?.bearingDeg).toBe(40);
  });
});

describe('content', () => {
  test('draws the way back from the hiker to the route', async () => {
    const { emitFixesAt, MapView } = await openOnRoute();

    await emitFixesAt(Array<Offset>(3).fill([80, 2000]));

    expect(measureFeaturesM(MapView.getFeatures('wayBack'))).toBeCloseTo(80, 0);
  });

  test('says so when the map is not downloaded', async () => {
    await openOnRoute();

    expect(screen.getByText('Map not downloaded')).toBeOnTheScreen();
  });

  test('is a valid MapLibre style', async () => {
    const { MapView } = await openOnRoute();

    // maplibre-gl has its own version of the style types; the phone's version validates.
    const style = createMapStyle(MapView.getProps()) as StyleSpecification;

    expect(validateStyleMin(style)).toEqual([]);
  });

  test('a fix sends under 5 kB to the map on a 50,000-point route', async () => {
    // Thinning removes no point of a zigzag.
    const offsets = Array.from({ length: 50_000 }, (_, index): Offset => [
      (index % 2) * 6,
      index * 8,
    ]);
    const { emitFixesAt, fakes } = await openFollowScreen({ gpxText: createGpx(offsets) });
    await emitFixesAt([offsets[25_000]]);

    const byteCounts = [];
    for (const offset of offsets.slice(25_001, 25_100)) {
      const previousByteCount = fakes.MapView.getSentByteCount();
      await emitFixesAt([offset], { headingDeg: 0, speedMps: 1.2 });
      byteCounts.push(fakes.MapView.getSentByteCount() - previousByteCount);
    }

    expect(Math.max(...byteCounts)).toBeLessThan(5000);
  });
});
