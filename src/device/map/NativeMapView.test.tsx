import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image, type TurboModuleRegistry } from 'react-native';

import type { MapOverlay, MapViewProps } from '@services/mapView';

import { NativeMapView } from './NativeMapView';

const mockSetStop = jest.fn<undefined, [reactTag: number, stop: object]>();

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual<typeof TurboModuleRegistry>(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const mapLibreModule = {
    onLog: () => ({ remove: jest.fn() }),
    setStop: (reactTag: number, stop: object) => mockSetStop(reactTag, stop),
  };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name.startsWith('MLRN') ? mapLibreModule : registry.getEnforcing(name),
  };
});

// The test renderer has no native views, and MapLibre refuses a command without a view tag.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual<object>('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: () => 1,
}));

const CAMERA = { center: { lat: 46.5, lon: 8 }, zoom: 15, bearingDeg: 90, durationMs: 300 };
const GESTURE_EVENT = {
  nativeEvent: { center: [8, 46.5], zoom: 15, bearing: -90, userInteraction: true },
};
const GESTURE_VIEWPORT = { center: CAMERA.center, zoom: 15, bearingDeg: 270 };
const TILES = {
  source: { tiles: ['file:///tiles/{z}/{x}/{y}.png'], tileSize: 256, minzoom: 0, maxzoom: 17 },
  paint: {},
  revision: 0,
};

function createOverlay(id: string): MapOverlay {
  return {
    id,
    geoJson: '{"type":"FeatureCollection","features":[]}',
    layers: [{ id, type: 'line' }],
  };
}

function renderMap() {
  const props = {
    images: { hatch: 1 },
    underlay: createOverlay('pattern'),
    tiles: TILES,
    overlays: [createOverlay('route'), createOverlay('position')],
    camera: CAMERA,
    onGestureStart: jest.fn(),
    onGestureEnd: jest.fn(),
  };
  render(<NativeMapView {...props} />);
  fireEvent(screen.getByTestId('map-view'), 'layout');
  return {
    ...props,
    updateProps: (patch: Partial<MapViewProps>) =>
      screen.rerender(<NativeMapView {...props} {...patch} />),
  };
}

function emitMapEvent(name: string, event?: object) {
  fireEvent(screen.getByTestId('map'), name, event);
}

function listNativeProps(componentName: string) {
  return screen.root.findAll(({ type }) => type === componentName).map(({ props }) => props);
}

beforeEach(() => {
  jest.useFakeTimers();
  mockSetStop.mockClear();
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockReturnValue({ uri: 'hatch', scale: 1, width: 16, height: 16 });
});

describe('style', () => {
  beforeEach(() => {
    renderMap();
  });

  test('names no URL', () => {
    expect(screen.getByTestId('map')).toHaveProp(
      'mapStyle',
      '{"version":8,"sources":{},"layers":[]}',
    );
  });

  test('caps the frame rate at 30', () => {
    expect(screen.getByTestId('map')).toHaveProp('preferredFramesPerSecond', 30);
  });

  test('has one raster source, which reads the local files', () => {
    expect(listNativeProps('MLRNRasterSource')).toMatchObject([TILES.source]);
  });

  test('puts the tiles between the underlay and the overlays', () => {
    expect(listNativeProps('MLRNLayer')).toMatchObject([
      { id: 'pattern', source: 'pattern' },
      { id: 'tiles0', source: 'tiles0', beforeId: 'route' },
      { id: 'route', source: 'route' },
      { id: 'position', source: 'position' },
    ]);
  });
});

describe('a new tile revision', () => {
  test('mounts a new source over the previous one', () => {
    renderMap().updateProps({ tiles: { ...TILES, revision: 1 } });

    expect(listNativeProps('MLRNRasterSource')).toMatchObject([{ id: 'tiles0' }, { id: 'tiles1' }]);
  });

  test('removes the previous source within a second', () => {
    renderMap().updateProps({ tiles: { ...TILES, revision: 1 } });

    act(() => jest.advanceTimersByTime(1000));

    expect(listNativeProps('MLRNRasterSource')).toMatchObject([{ id: 'tiles1' }]);
  });
});

describe('camera', () => {
  test('is not commanded before the style has loaded', () => {
    renderMap();

    expect(mockSetStop).not.toHaveBeenCalled();
  });

  test('is commanded with the longitude first once the style has loaded', () => {
    renderMap();

    emitMapEvent('didFinishLoadingStyle');

    expect(mockSetStop.mock.calls).toEqual([
      [1, { center: [8, 46.5], zoom: 15, bearing: 90, duration: 300, easing: 'ease' }],
    ]);
  });

  test('is not commanded again when it becomes null', () => {
    const { updateProps } = renderMap();
    emitMapEvent('didFinishLoadingStyle');

    updateProps({ camera: null });

    expect(mockSetStop).toHaveBeenCalledTimes(1);
  });
});

describe('gestures', () => {
  test('a drag starts once and ends once', () => {
    const { onGestureStart, onGestureEnd } = renderMap();

    emitMapEvent('regionIsChanging', GESTURE_EVENT);
    emitMapEvent('regionIsChanging', GESTURE_EVENT);
    emitMapEvent('regionDidChange', GESTURE_EVENT);

    expect(onGestureStart.mock.calls).toEqual([[GESTURE_VIEWPORT]]);
    expect(onGestureEnd.mock.calls).toEqual([[GESTURE_VIEWPORT]]);
  });

  test.each([
    ['a tap', 'regionWillChange', GESTURE_EVENT],
    [
      'a camera command',
      'regionIsChanging',
      { nativeEvent: { ...GESTURE_EVENT.nativeEvent, userInteraction: false } },
    ],
    ['an empty payload', 'regionIsChanging', { nativeEvent: {} }],
  ])('%s is not a gesture', (_, eventName, event) => {
    const { onGestureStart, onGestureEnd } = renderMap();

    emitMapEvent(eventName, event);
    emitMapEvent('regionDidChange', event);

    expect(onGestureStart).not.toHaveBeenCalled();
    expect(onGestureEnd).not.toHaveBeenCalled();
  });
});
