import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { Images, Map as MapLibreMap } from '@maplibre/maplibre-react-native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { MapViewProps } from '@services/mapView';

import { NativeCamera } from './NativeCamera';
import { NativeOverlay } from './NativeOverlay';
import { NativeTiles } from './NativeTiles';
import { useGestureEvents } from './useGestureEvents';

/** Constant, because a change reloads the map. It names no URL, so the map requests nothing. */
const EMPTY_STYLE: StyleSpecification = { version: 8, sources: {}, layers: [] };

const MAX_FRAMES_PER_SECOND = 30;

export function NativeMapView(props: MapViewProps): ReactElement {
  const { images, underlay, tiles, overlays, camera } = props;
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const gestureEvents = useGestureEvents(props);

  return (
    <MapLibreMap
      testID="map"
      style={StyleSheet.absoluteFill}
      mapStyle={EMPTY_STYLE}
      preferredFramesPerSecond={MAX_FRAMES_PER_SECOND}
      // A SurfaceView ignores the opacity and clipping of screen transitions and scroll views.
      androidView="texture"
      // Android keeps a drag from a parent ScrollView only when this is set explicitly.
      dragPan
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      {...gestureEvents}
    >
      <NativeCamera camera={camera} isStyleLoaded={isStyleLoaded} />
      <Images images={images} />
      <NativeOverlay overlay={underlay} />
      <NativeTiles tiles={tiles} beforeLayerId={overlays.at(0)?.layers.at(0)?.id} />
      {overlays.map((overlay) => (
        <NativeOverlay key={overlay.id} overlay={overlay} />
      ))}
    </MapLibreMap>
  );
}
