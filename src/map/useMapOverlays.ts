import { useMemo } from 'react';

import type { BoundingBox, LatLon } from '@core/geo/types';
import type { RouteModel } from '@core/route/routeModel';
import type { MapOverlay } from '@services/mapView';
import { useAppTheme, useColors } from '@ui/theme';

import { serializeFeatures } from './geometry/geoJson';
import { thinRoute } from './geometry/thinning';
import { createAreaOverlay } from './overlays/areaOverlay';
import { createChevronOverlay, planChevrons } from './overlays/chevronOverlay';
import { createCursorOverlay, createEndpointOverlay } from './overlays/markerOverlays';
import {
  createPositionOverlay,
  createWayBackOverlay,
  type HikerPosition,
} from './overlays/positionOverlays';
import {
  createCurrentChunkOverlay,
  createRouteAheadOverlay,
  findChunkIndex,
  serializeChunks,
} from './overlays/progressOverlays';
import {
  createHighlightOverlay,
  createRouteOverlay,
  type RouteRange,
  serializeRoute,
} from './overlays/routeOverlay';
import { createWaypointOverlay } from './overlays/waypointOverlay';

/** Markers are laid out again only when the zoom crosses a step of this size. */
const LAYOUT_ZOOM_STEP = 0.25;

/** What the map draws. Object values must keep their identity while they are unchanged. */
export interface MapContent {
  model: RouteModel;
  /** The download area, as a union of boxes. */
  areaBoxes?: BoundingBox[];
  /** The position touched on the elevation chart. */
  cursorDistanceM?: number | null;
  highlightedRange?: RouteRange | null;
  /** The route is dimmed up to this distance. */
  coveredDistanceM?: number | null;
  position?: HikerPosition | null;
  /** A dotted line leads from `position` to it. */
  wayBackTarget?: LatLon | null;
}

function useLineOverlays({
  model,
  coveredDistanceM = null,
  highlightedRange = null,
}: MapContent): MapOverlay[] {
  const colors = useColors();
  const line = useMemo(() => thinRoute(model), [model]);
  const hasProgress = coveredDistanceM !== null;
  const isDimmed = hasProgress || highlightedRange !== null;
  const chunkIndex = findChunkIndex(line, coveredDistanceM ?? 0);
  const routeJson = useMemo(() => serializeRoute(line), [line]);
  const chunkJson = useMemo(
    () => (hasProgress ? serializeChunks(line) : serializeFeatures([])),
    [line, hasProgress],
  );

  return [
    useMemo(() => createRouteOverlay(routeJson, isDimmed, colors), [routeJson, isDimmed, colors]),
    useMemo(
      () => createRouteAheadOverlay(chunkJson, chunkIndex, colors),
      [chunkJson, chunkIndex, colors],
    ),
    useMemo(
      () => createCurrentChunkOverlay(line, coveredDistanceM, colors),
      [line, coveredDistanceM, colors],
    ),
    useMemo(
      () => createHighlightOverlay(line, highlightedRange, colors),
      [line, highlightedRange, colors],
    ),
  ];
}

function useChevronOverlay(
  { model, coveredDistanceM = null }: MapContent,
  zoom: number,
): MapOverlay {
  const isDark = useAppTheme().dark;
  const { firstDistanceM, spacingM, count } = planChevrons(model, zoom, coveredDistanceM);
  return useMemo(
    () => createChevronOverlay(model, { firstDistanceM, spacingM, count }, zoom, isDark),
    [model, firstDistanceM, spacingM, count, zoom, isDark],
  );
}

/** Returns every overlay, bottom first. Each is rebuilt only when its own inputs change. */
export function useMapOverlays(content: MapContent, zoom: number): MapOverlay[] {
  const {
    model,
    areaBoxes,
    cursorDistanceM = null,
    position = null,
    wayBackTarget = null,
  } = content;
  const colors = useColors();
  const layoutZoom = Math.floor(zoom / LAYOUT_ZOOM_STEP) * LAYOUT_ZOOM_STEP;

  return [
    useMemo(() => createAreaOverlay(areaBoxes ?? [], colors), [areaBoxes, colors]),
    ...useLineOverlays(content),
    useChevronOverlay(content, layoutZoom),
    useMemo(
      () => createWayBackOverlay(position, wayBackTarget, colors),
      [position, wayBackTarget, colors],
    ),
    useMemo(
      () => createWaypointOverlay(model.waypoints, layoutZoom, colors),
      [model, layoutZoom, colors],
    ),
    useMemo(() => createEndpointOverlay(model), [model]),
    useMemo(
      () => createCursorOverlay(model, cursorDistanceM, colors),
      [model, cursorDistanceM, colors],
    ),
    useMemo(() => createPositionOverlay(position, colors), [position, colors]),
  ];
}
