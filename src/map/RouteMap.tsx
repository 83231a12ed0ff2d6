import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { BoundingBox } from '@core/geo/types';
import {
  type MapCamera,
  type MapViewport,
  type MapViewProps,
  MIN_MAP_ZOOM,
} from '@services/mapView';
import { useServices } from '@state/storeHooks';
import { useColors } from '@ui/theme';

import { computeSliceBounds } from './geometry/routeLines';
import type { MapPadding, MapSize } from './geometry/viewport';
import { MapFooter } from './MapFooter';
import { MAP_IMAGES } from './mapImages';
import { useBaseMap } from './useBaseMap';
import { type CameraMode, useMapCamera } from './useMapCamera';
import { type MapContent, useMapOverlays } from './useMapOverlays';
import { useViewTiles } from './useViewTiles';

const HIGHLIGHT_TRANSITION_MS = 400;

interface RouteMapProps
  extends MapContent, Partial<Pick<MapViewProps, 'onGestureStart' | 'onGestureEnd'>> {
  padding: MapPadding;
  /** Defaults to the bounds of `highlightedRange`, or else those of the route. */
  fitBounds?: BoundingBox;
  cameraMode?: CameraMode;
  hasScaleBar?: boolean;
}

/** The viewport that a gesture produced, and the camera that it overrode. */
interface GestureResult {
  viewport: MapViewport;
  overriddenCamera: MapCamera | null;
}

/** The map of one route, on the stored tiles. It fills its parent. */
export function RouteMap({
  padding,
  fitBounds,
  cameraMode = 'fit',
  hasScaleBar = false,
  onGestureStart,
  onGestureEnd,
  ...content
}: RouteMapProps): ReactNode {
  const { model, highlightedRange: range } = content;
  const { MapView } = useServices();
  const colors = useColors();
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<MapSize>(windowSize);
  const [gesture, setGesture] = useState<GestureResult | null>(null);

  const highlightBounds = useMemo(
    () =>
      range &&
      computeSliceBounds(model, range.startDistanceM, range.startDistanceM + range.lengthM),
    [model, range],
  );
  const camera = useMapCamera({
    mode: cameraMode,
    bounds: fitBounds ?? highlightBounds ?? model.bbox,
    fitDurationMs: range ? HIGHLIGHT_TRANSITION_MS : 0,
    size,
    padding,
  });
  const isGestureCurrent = gesture && (camera === null || camera === gesture.overriddenCamera);
  const viewport = isGestureCurrent ? gesture.viewport : camera;
  const baseMap = useBaseMap();
  const overlays = useMapOverlays(content, viewport?.zoom ?? MIN_MAP_ZOOM);
  useViewTiles(viewport, size);

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.missingTile }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another can report a size of 0.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      <MapView
        {...baseMap}
        images={MAP_IMAGES}
        overlays={overlays}
        camera={camera}
        onGestureStart={(gestureViewport) => {
          setGesture({ viewport: gestureViewport, overriddenCamera: camera });
          onGestureStart?.(gestureViewport);
        }}
        onGestureEnd={(gestureViewport) => {
          setGesture({ viewport: gestureViewport, overriddenCamera: camera });
          onGestureEnd?.(gestureViewport);
        }}
      />
      {viewport && (
        <MapFooter
          viewport={viewport}
          bottom={padding.bottom}
          hasScaleBar={hasScaleBar}
          hasCoverageChip={content.areaBoxes === undefined}
        />
      )}
    </View>
  );
}
