import { Camera, type CameraRef, type LngLat } from '@maplibre/maplibre-react-native';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { type MapCamera, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@services/mapView';

interface NativeCameraProps {
  camera: MapCamera | null;
  /** Android drops a camera command that arrives before the style has loaded. */
  isStyleLoaded: boolean;
}

function convertToViewState({ center, zoom, bearingDeg }: MapCamera): {
  center: LngLat;
  zoom: number;
  bearing: number;
} {
  return { center: [center.lon, center.lat], zoom, bearing: bearingDeg };
}

/** Uses commands rather than props: clearing the props is itself a move, which cancels a drag. */
export function NativeCamera({ camera, isStyleLoaded }: NativeCameraProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState(camera ? convertToViewState(camera) : undefined);

  useEffect(() => {
    if (!camera || !isStyleLoaded) return;
    cameraRef.current?.easeTo({ ...convertToViewState(camera), duration: camera.durationMs });
  }, [camera, isStyleLoaded]);

  return (
    <Camera
      ref={cameraRef}
      initialViewState={initialViewState}
      minZoom={MIN_MAP_ZOOM}
      maxZoom={MAX_MAP_ZOOM}
    />
  );
}
