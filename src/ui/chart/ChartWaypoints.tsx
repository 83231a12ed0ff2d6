import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartScale } from '@core/chart/chartScale';
import { layOutWaypointPins } from '@core/chart/waypointPins';
import type { ElevationProfile } from '@core/route/elevationProfile';
import type { WaypointPass } from '@core/route/waypoints';

import { WaypointBadge } from '../components/WaypointBadge';
import { useColors } from '../theme';

const BADGE_SIZE = 20;
const STEM_HEIGHT = 7;

/** Keeps a badge at the start of the route clear of the elevation labels. */
const MIN_BADGE_X = 5;

export const PIN_HEIGHT = BADGE_SIZE + STEM_HEIGHT;

interface ChartWaypointsProps {
  passes: WaypointPass[];
  profile: ElevationProfile;
  scale: ChartScale;
}

/** Numbered pins that stand on the profile line. The parent is the plot. */
export const ChartWaypoints = memo(function ChartWaypoints({
  passes,
  profile,
  scale,
}: ChartWaypointsProps): ReactNode {
  const colors = useColors();
  return layOutWaypointPins(passes, profile, scale, BADGE_SIZE + 2).map(({ number, x, y }) => (
    <View key={x} style={[styles.pin, { left: x - BADGE_SIZE / 2, top: y - PIN_HEIGHT }]}>
      <View style={{ left: Math.max(MIN_BADGE_X - x, 0) }}>
        <WaypointBadge number={number} size={BADGE_SIZE} />
      </View>
      <View style={[styles.stem, { backgroundColor: colors.secondary }]} />
    </View>
  ));
});

const styles = StyleSheet.create({
  pin: { position: 'absolute', alignItems: 'center' },
  // Reaches under the badge, which can be off center.
  stem: { width: 2, height: STEM_HEIGHT + 2, marginTop: -2, zIndex: -1 },
});
