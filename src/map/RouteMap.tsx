import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { BoundingBox } from '@core/geo/types';
import type { MapViewProps } from '@services/mapView';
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

interface RouteMapProps
  extends MapContent, Partial<Pick<MapViewProps, 'onGestureStart' | 'onGestureEnd'>> {
  padding: MapPadding;
  /** Defaults to the bounds of `highlightedRange`, or else those of the route. */
  fitBounds?: BoundingBox;
  cameraMode?: CameraMode;
  hasScaleBar?: boolean;
  /** False where the screen itself says that there is no map. A download area hides it too. */
  hasCoverageChip?: boolean;
}

/** The map of one route, on the stored tiles. It fills its parent. */
export function RouteMap({
  padding,
  fitBounds,
  cameraMode = 'fit',
  hasScaleBar = false,
  hasCoverageChip = true,
  onGestureStart,
  onGestureEnd,
  ...content
}: RouteMapProps): ReactNode {
  const { model, highlightedRange: range } = content;
  const { MapView } = useServices();
  const colors = useColors();
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<MapSize>(windowSize);

  const highlightBounds = useMemo(
    () =>
      range &&
      computeSliceBounds(model, range.startDistanceM, range.startDistanceM + range.lengthM),
    [model, range],
  );
  const { camera, viewport, setGestureViewport } = useMapCamera({
    mode: cameraMode,
    bounds: fitBounds ?? highlightBounds ?? model.bbox,
    size,
    padding,
  });
  const baseMap = useBaseMap();
  const overlays = useMapOverlays(content, viewport.zoom);
  useViewTiles(viewport, size);

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.missingTile }]}
      onLayout={({ nativeEvent: { layout } }) => {
        const hasChanged = layout.width !== size.width || layout.height !== size.height;
        // A screen that is covered by another can report a size of 0.
        if (hasChanged && layout.height > 0) setSize(layout);
      }}
    >
      <MapView
        {...baseMap}
        images={MAP_IMAGES}
        overlays={overlays}
        camera={camera}
        onGestureStart={(gestureViewport) => {
          setGestureViewport(gestureViewport);
          onGestureStart?.(gestureViewport);
        }}
        onGestureEnd={(gestureViewport) => {
          setGestureViewport(gestureViewport);
          onGestureEnd?.(gestureViewport);
        }}
      />
      <MapFooter
        viewport={viewport}
        bottom={padding.bottom}
        hasScaleBar={hasScaleBar}
        hasCoverageChip={hasCoverageChip && content.areaBoxes === undefined}
      />
    </View>
  );
}
