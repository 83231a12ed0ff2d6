import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { memo, type ReactElement } from 'react';

import type { MapOverlay } from '@services/mapView';

interface NativeOverlayProps {
  overlay: MapOverlay;
}

export const NativeOverlay = memo(function NativeOverlay({
  overlay,
}: NativeOverlayProps): ReactElement {
  return (
    <GeoJSONSource id={overlay.id} data={overlay.geoJson} tolerance={overlay.tolerance}>
      {overlay.layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});
