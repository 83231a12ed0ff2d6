import { Asset } from 'expo-asset';
import { type GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';

import { normalizeBearingDeg } from '@core/geo/angles';
import {
  type MapCamera,
  type MapViewport,
  type MapViewProps,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
} from '@services/mapView';

import { publishMapState } from './mapState';
import { createMapStyle, parseOverlayData, TILE_SOURCE_ID } from './mapStyle';

export interface MapRenderer {
  update: (props: MapViewProps) => void;
  destroy: () => void;
}

function readViewport(map: MapLibreMap): MapViewport {
  const { lat, lng } = map.getCenter().wrap();
  const bearingDeg = normalizeBearingDeg(map.getBearing());
  return { center: { lat, lon: lng }, zoom: map.getZoom(), bearingDeg };
}

function applyCamera(map: MapLibreMap, { center, zoom, bearingDeg, durationMs }: MapCamera): void {
  map.easeTo({ center, zoom, bearing: bearingDeg, duration: durationMs });
}

function resolveImages(map: MapLibreMap, images: MapViewProps['images']): void {
  map.setMissingStyleImageResolver(async (name) => {
    const { data } = await map.loadImage(Asset.fromModule(images[name]).uri);
    if (!map.hasImage(name)) map.addImage(name, data);
  });
}

function watchGestures(map: MapLibreMap, getProps: () => MapViewProps): void {
  let isGestureActive = false;
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('move', ({ originalEvent }) => {
    // A single notch of the wheel has no `originalEvent`.
    const isGesture = originalEvent !== undefined || map.scrollZoom.isZooming();
    if (!isGesture || isGestureActive) return;
    isGestureActive = true;
    getProps().onGestureStart(readViewport(map));
  });
  map.on('moveend', () => {
    if (!isGestureActive) return;
    isGestureActive = false;
    getProps().onGestureEnd(readViewport(map));
  });
}

function serializeLayers({ underlay, tiles, overlays }: MapViewProps): string {
  return JSON.stringify([tiles.paint, [underlay, ...overlays].map(({ layers }) => layers)]);
}

/** Diffing a whole style compares every coordinate, so a change of data alone avoids it. */
function updateContent(map: MapLibreMap, drawnProps: MapViewProps, props: MapViewProps): void {
  if (serializeLayers(props) === serializeLayers(drawnProps)) {
    props.overlays.forEach((overlay, index) => {
      if (overlay.geoJson === drawnProps.overlays[index].geoJson) return;
      void map.getSource<GeoJSONSource>(overlay.id)?.setData(parseOverlayData(overlay));
    });
  } else {
    map.setStyle(createMapStyle(props));
  }
  if (props.tiles.revision !== drawnProps.tiles.revision) map.refreshTiles(TILE_SOURCE_ID);
}

/** Draws MapViewProps into `container`. */
export function createMapRenderer(container: HTMLElement, initialProps: MapViewProps): MapRenderer {
  let props = initialProps;
  let drawnProps = initialProps;
  let isStyleLoaded = false;

  const map = new MapLibreMap({
    container,
    style: createMapStyle(props),
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
  });

  function drawContent(): void {
    updateContent(map, drawnProps, props);
    drawnProps = props;
  }

  resolveImages(map, props.images);
  watchGestures(map, () => props);
  publishMapState(map);
  if (props.camera) applyCamera(map, { ...props.camera, durationMs: 0 });
  void map.once('style.load', () => {
    isStyleLoaded = true;
    drawContent();
  });

  return {
    update(nextProps) {
      const previousCamera = props.camera;
      props = nextProps;
      if (props.camera && props.camera !== previousCamera) applyCamera(map, props.camera);
      if (isStyleLoaded) drawContent();
    },
    destroy: () => map.remove(),
  };
}
