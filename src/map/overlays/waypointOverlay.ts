import type { RouteWaypoint } from '@core/route/waypoints';
import type { MapOverlay } from '@services/mapView';
import type { Colors } from '@ui/tokens';

import { createCircleLayer, createIconLayer, filterByKind } from './layers';
import { declutterMarkers } from '../geometry/declutter';
import { createPointFeature, serializeFeatures } from '../geometry/geoJson';

/** Advance width of the digit images, in their pixels. */
const DIGIT_ADVANCE_PX = 21;

/** Badges of a route with more waypoints than this would hide its line when zoomed out. */
const MAX_SPARSE_WAYPOINT_COUNT = 10;

/** From this zoom on, the hiker is looking for single waypoints rather than at the route. */
const DETAIL_ZOOM = 12;

/** Minimum distances in dp between the centers of two badges. */
const BADGE_SPACINGS = { tight: 24, wide: 52 };

/** Numbers are drawn from digit images, because a text layer would fetch glyphs from a URL. */
function createBadgeFeatures(waypoint: RouteWaypoint): GeoJSON.Feature[] {
  const digits = String(waypoint.number).split('');
  const digitFeatures = digits.map((digit, index) =>
    createPointFeature(waypoint, {
      kind: 'digit',
      image: `digit${digit}`,
      offset: [(index - (digits.length - 1) / 2) * DIGIT_ADVANCE_PX, 0],
    }),
  );
  return [createPointFeature(waypoint, { kind: 'badge' }), ...digitFeatures];
}

/** Draws the waypoints that have room at `zoom`; the others appear on zooming in. */
export function createWaypointOverlay(
  waypoints: RouteWaypoint[],
  zoom: number,
  colors: Colors,
): MapOverlay {
  const isCrowded = waypoints.length > MAX_SPARSE_WAYPOINT_COUNT && zoom < DETAIL_ZOOM;
  const spacing = isCrowded ? BADGE_SPACINGS.wide : BADGE_SPACINGS.tight;
  const visibleWaypoints = declutterMarkers(waypoints, zoom, spacing);
  const badgeLayer = createCircleLayer('waypointBadges', {
    radius: waypoints.length < 100 ? 10.5 : 13,
    color: colors.waypoint,
    strokeWidth: 1.5,
    strokeColor: colors.markerOutline,
  });
  const digitLayer = createIconLayer('waypointDigits', {
    'icon-image': ['get', 'image'],
    'icon-offset': ['get', 'offset'],
  });
  return {
    id: 'waypoints',
    geoJson: serializeFeatures(visibleWaypoints.flatMap(createBadgeFeatures)),
    layers: [...filterByKind('badge', [badgeLayer]), ...filterByKind('digit', [digitLayer])],
  };
}
