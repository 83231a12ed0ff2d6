import { Asset } from 'expo-asset';
import { Map as MapLibreMap } from 'maplibre-gl';

import { normalizeBearingDeg } from '@core/geo/angles';
import {
  type MapCamera,
  type MapViewport,
  type MapViewProps,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
} from '@services/mapView';

import { publishMapState } from './mapState';
import { createMapStyle, TILE_SOURCE_ID } from './mapStyle';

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
    if (!originalEvent || isGestureActive) return;
    isGestureActive = true;
    getProps().onGestureStart(readViewport(map));
  });
  map.on('moveend', () => {
    if (!isGestureActive) return;
    isGestureActive = false;
    getProps().onGestureEnd(readViewport(map));
  });
}

/** Draws MapViewProps into `container`. maplibre-gl diffs each style against the previous one. */
export function createMapRenderer(container: HTMLElement, initialProps: MapViewProps): MapRenderer {
  let props = initialProps;
  let tileRevision = props.tiles.revision;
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

  function applyStyle(): void {
    map.setStyle(createMapStyle(props));
    if (props.tiles.revision !== tileRevision) map.refreshTiles(TILE_SOURCE_ID);
    tileRevision = props.tiles.revision;
  }

  resolveImages(map, props.images);
  watchGestures(map, () => props);
  publishMapState(map);
  if (props.camera) applyCamera(map, { ...props.camera, durationMs: 0 });
  void map.once('style.load', () => {
    isStyleLoaded = true;
    applyStyle();
  });

  return {
    update(nextProps) {
      const previousCamera = props.camera;
      props = nextProps;
      if (props.camera && props.camera !== previousCamera) applyCamera(map, props.camera);
      if (isStyleLoaded) applyStyle();
    },
    destroy: () => map.remove(),
  };
}
