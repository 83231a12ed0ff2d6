import type { MapOverlay } from '@services/mapView';
import type { Colors } from '@ui/tokens';

import { createLineLayer, filterByKind, LINE_WIDTHS } from './layers';
import { createLineFeatures, serializeFeatures } from '../geometry/geoJson';
import { listGapLines, sliceTrack } from '../geometry/routeLines';
import type { RouteLine } from '../geometry/thinning';

export interface RouteRange {
  startDistanceM: number;
  lengthM: number;
}

export function serializeRoute(route: RouteLine): string {
  return serializeFeatures([
    ...createLineFeatures(sliceTrack(route, 0, route.distanceM), { kind: 'track' }),
    ...createLineFeatures(listGapLines(route), { kind: 'gap' }),
  ]);
}

/** Draws the result of `serializeRoute`. It is dimmed under a highlight or the part ahead. */
export function createRouteOverlay(geoJson: string, isDimmed: boolean, colors: Colors): MapOverlay {
  const trackColor = isDimmed ? colors.routeCovered : colors.routeLine;
  const gapLayers = [
    createLineLayer('gapCasing', colors.routeOutline, 7, { 'line-opacity': 0.7 }),
    createLineLayer('gap', colors.routeLine, 3.5, { 'line-dasharray': [1.5, 2.5] }),
  ];
  const trackLayers = [
    createLineLayer('trackCasing', colors.routeOutline, LINE_WIDTHS.casing),
    createLineLayer('track', trackColor, LINE_WIDTHS.route),
  ];
  return {
    id: 'route',
    geoJson,
    layers: [...filterByKind('gap', gapLayers), ...filterByKind('track', trackLayers)],
  };
}

export function createHighlightOverlay(
  route: RouteLine,
  range: RouteRange | null,
  colors: Colors,
): MapOverlay {
  const lines = range
    ? sliceTrack(route, range.startDistanceM, range.startDistanceM + range.lengthM)
    : [];
  return {
    id: 'highlight',
    geoJson: serializeFeatures(createLineFeatures(lines)),
    layers: [
      createLineLayer('highlightCasing', colors.routeOutline, LINE_WIDTHS.casing + 3),
      createLineLayer('highlight', colors.routeLine, LINE_WIDTHS.route + 2),
    ],
  };
}
