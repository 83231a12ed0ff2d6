import { computeBearingDeg, computeDistanceM } from '@core/geo/sphere';
import type { LatLon } from '@core/geo/types';
import { findFloorIndex } from '@core/math';
import type { RouteModel } from '@core/route/routeModel';
import { interpolatePosition } from '@core/route/routePoints';
import type { MapOverlay } from '@services/mapView';

import { createRotatedIconLayer, ICON_PIXEL_RATIO, scaleByZoom } from './layers';
import { declutterMarkers } from '../geometry/declutter';
import { createPointFeature, serializeFeatures } from '../geometry/geoJson';
import { computeMetersPerDp } from '../geometry/viewport';

/** Distance in dp along the route from one chevron to the next. */
const CHEVRON_SPACING = 72;

/** Over half the spacing, so that a later pass of the same path gets no chevrons in between. */
const MIN_CHEVRON_DISTANCE = 40;

/** Length in dp of the section that gives a chevron its direction. */
const CHEVRON_LENGTH = 10;

/** Lowest ratio of chord to arc on that section; a chevron on a sharper bend leaves the line. */
const MIN_STRAIGHTNESS = 0.75;

/** Bounds the work on a long route at a high zoom. */
const MAX_CHEVRON_COUNT = 400;

/** About two screens of route, which keeps a fix's update small. */
const CHEVRON_COUNT_AHEAD = 12;

interface Chevron extends LatLon {
  bearingDeg: number;
}

/** Evenly spaced distances along the route. They change only when the hiker passes one. */
export interface ChevronSeries {
  firstDistanceM: number;
  spacingM: number;
  count: number;
}

/** Covers the whole route, or only the section after `coveredDistanceM` when that is known. */
export function planChevrons(
  model: RouteModel,
  zoom: number,
  coveredDistanceM: number | null,
): ChevronSeries {
  const spacingM = CHEVRON_SPACING * computeMetersPerDp(model.points.lat[0], zoom);
  if (coveredDistanceM !== null) {
    const firstDistanceM = (Math.floor(coveredDistanceM / spacingM) + 1) * spacingM;
    return { firstDistanceM, spacingM, count: CHEVRON_COUNT_AHEAD };
  }
  const count = Math.min(Math.floor(model.distanceM / spacingM), MAX_CHEVRON_COUNT);
  const evenSpacingM = model.distanceM / (count + 1);
  return { firstDistanceM: evenSpacingM, spacingM: evenSpacingM, count };
}

/** Returns null past the end of the route, on a gap and on a sharp bend. */
function createChevron(model: RouteModel, distanceAlongM: number, lengthM: number): Chevron | null {
  const { points, gapIndices } = model;
  const tail = interpolatePosition(points, distanceAlongM - lengthM / 2);
  const tip = interpolatePosition(points, distanceAlongM + lengthM / 2);
  if (computeDistanceM(tail, tip) < lengthM * MIN_STRAIGHTNESS) return null;
  if (gapIndices.includes(findFloorIndex(points.cumDistM, distanceAlongM))) return null;
  const bearingDeg = Math.round(computeBearingDeg(tail, tip));
  return { ...interpolatePosition(points, distanceAlongM), bearingDeg };
}

/** Where a route overlaps itself, only the earliest pass in `series` gets chevrons. */
export function createChevronOverlay(
  model: RouteModel,
  { firstDistanceM, spacingM, count }: ChevronSeries,
  zoom: number,
  isDark: boolean,
): MapOverlay {
  const lengthM = CHEVRON_LENGTH * computeMetersPerDp(model.points.lat[0], zoom);
  const chevrons = Array.from({ length: count }, (_, index) =>
    createChevron(model, firstDistanceM + index * spacingM, lengthM),
  ).filter((chevron) => chevron !== null);
  const features = declutterMarkers(chevrons, zoom, MIN_CHEVRON_DISTANCE).map((chevron) =>
    createPointFeature(chevron, { bearingDeg: chevron.bearingDeg }),
  );
  return {
    id: 'chevrons',
    geoJson: serializeFeatures(features),
    layers: [
      createRotatedIconLayer('chevrons', {
        'icon-image': isDark ? 'chevronDark' : 'chevronLight',
        'icon-size': scaleByZoom(1 / ICON_PIXEL_RATIO),
      }),
    ],
  };
}
