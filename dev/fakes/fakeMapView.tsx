import { useEffect, useId } from 'react';

import type { MapCamera, MapView, MapViewport, MapViewProps } from '@services/mapView';

interface MapViewRecords {
  /** Every camera that a map was told to apply, oldest first. */
  appliedCameras: MapCamera[];
  /** Returns the props of the map that was mounted last. Throws when none is mounted. */
  getProps: () => MapViewProps;
  /** Returns the features of the overlay `overlayId` on that map. */
  getFeatures: (overlayId: string) => GeoJSON.Feature[];
  /** Returns the total size of the GeoJSON, layers and cameras that changed between renders. */
  getSentByteCount: () => number;
  /** Simulates a whole gesture that changes the last applied camera by `change`. */
  emitGesture: (change: Partial<MapViewport>) => void;
}

export type FakeMapView = MapView & MapViewRecords;

/** Returns each value that a renderer sends to MapLibre as a unit, in a constant order. */
function serializeProps({ overlays, camera }: MapViewProps): string[] {
  return [
    JSON.stringify(camera),
    ...overlays.flatMap(({ geoJson, layers }) => [
      geoJson,
      ...layers.map((layer) => JSON.stringify(layer)),
    ]),
  ];
}

function countChangedBytes(previousProps: MapViewProps | undefined, props: MapViewProps): number {
  const previousValues = previousProps ? serializeProps(previousProps) : [];
  return serializeProps(props)
    .filter((value, index) => value !== previousValues[index])
    .reduce((byteCount, value) => byteCount + value.length, 0);
}

/** Creates a MapView that draws nothing and records what it is told to draw. */
export function createFakeMapView(): FakeMapView {
  const appliedCameras: MapCamera[] = [];
  const propsByInstanceId = new Map<string, MapViewProps>();
  let sentByteCount = 0;

  function RecordingMapView(props: MapViewProps): null {
    const instanceId = useId();
    useEffect(() => {
      recordRender(instanceId, props);
    });
    useEffect(() => {
      if (props.camera) appliedCameras.push(props.camera);
    }, [props.camera]);
    useEffect(() => {
      return () => {
        propsByInstanceId.delete(instanceId);
      };
    }, [instanceId]);
    return null;
  }

  function recordRender(instanceId: string, props: MapViewProps): void {
    sentByteCount += countChangedBytes(propsByInstanceId.get(instanceId), props);
    propsByInstanceId.set(instanceId, props);
  }

  function getProps(): MapViewProps {
    const props = [...propsByInstanceId.values()].at(-1);
    if (!props) throw new Error('No MapView is mounted');
    return props;
  }

  const records: MapViewRecords = {
    appliedCameras,
    getProps,
    getFeatures(overlayId) {
      const overlay = getProps().overlays.find(({ id }) => id === overlayId);
      if (!overlay) throw new Error(`The map has no overlay with the id ${overlayId}`);
      return (JSON.parse(overlay.geoJson) as GeoJSON.FeatureCollection).features;
    },
    getSentByteCount: () => sentByteCount,
    emitGesture(change) {
      const camera = appliedCameras.at(-1);
      if (!camera) throw new Error('emitGesture needs an applied camera to start from');
      getProps().onGestureStart(camera);
      getProps().onGestureEnd({ ...camera, ...change });
    },
  };
  return Object.assign(RecordingMapView, records);
}
