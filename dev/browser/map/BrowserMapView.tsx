import 'maplibre-gl/dist/maplibre-gl.css';

import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import type { FileStore } from '@services/fileStore';
import type { MapView, MapViewProps } from '@services/mapView';

import { configureMapLibre } from './mapLibreSetup';
import { createMapRenderer, type MapRenderer } from './mapRenderer';

function BrowserMapView(props: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const rendererRef = useRef<MapRenderer>(null);
  const createRenderer = useEffectEvent((container: HTMLElement) =>
    createMapRenderer(container, props),
  );

  useEffect(() => {
    if (!containerRef.current) return;
    rendererRef.current = createRenderer(containerRef.current);
    return rendererRef.current.destroy;
  }, []);

  useEffect(() => rendererRef.current?.update(props), [props]);

  return <div ref={containerRef} data-testid="map" style={{ position: 'absolute', inset: 0 }} />;
}

/** Creates a MapView on maplibre-gl that reads its tiles from `fileStore`. */
export function createBrowserMapView(fileStore: FileStore): MapView {
  configureMapLibre(fileStore);
  return BrowserMapView;
}
