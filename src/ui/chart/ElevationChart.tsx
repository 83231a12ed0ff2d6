import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ChartScale } from '@core/chart/chartScale';
import { computeChartGrade } from '@core/chart/profileDrawing';
import { formatDistance, formatLength, joinMeasurement } from '@core/format/measurements';
import { formatGrade } from '@core/format/numbers';
import { clamp } from '@core/math';
import type { Climb } from '@core/route/climbs';
import { type ElevationProfile, getElevationM } from '@core/route/elevationProfile';
import type { WaypointPass } from '@core/route/waypoints';
import type { Units } from '@core/settings/settings';

import { useLayoutWidth } from '../components/useLayoutWidth';
import { SPACING } from '../tokens';
import { ChartAxes, DISTANCE_AXIS_HEIGHT, ELEVATION_AXIS_WIDTHS } from './ChartAxes';
import { ChartCursor } from './ChartCursor';
import { ChartHighlight } from './ChartHighlight';
import { ChartLegend } from './ChartLegend';
import { ChartReadout } from './ChartReadout';
import { ChartWaypoints, PIN_HEIGHT } from './ChartWaypoints';
import { ProfileShape } from './ProfileShape';
import { useProfileDrawing } from './useProfileDrawing';

const HEADER_HEIGHT = 28;

/** Height of the plot and the margin above it. */
const BODY_HEIGHT = 140;

/** A screen reader moves the cursor across the route in this many steps. */
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ElevationChartProps {
  profile: ElevationProfile;
  waypointPasses: WaypointPass[];
  units: Units;
  highlightedClimb: Climb | null;
  cursorDistanceM: number | null;
  onCursorChange: (distanceAlongM: number) => void;
}

export function ElevationChart({
  profile,
  waypointPasses,
  units,
  highlightedClimb,
  cursorDistanceM,
  onCursorChange,
}: ElevationChartProps): ReactNode {
  const [width, handleLayout] = useLayoutWidth(useWindowDimensions().width - 2 * SPACING.lg);
  const marginLeft = ELEVATION_AXIS_WIDTHS[units];
  const marginTop = waypointPasses.length > 0 ? PIN_HEIGHT + 2 : SPACING.sm;
  const { scale, drawing } = useProfileDrawing(profile, {
    width: width - marginLeft,
    height: BODY_HEIGHT - marginTop,
  });
  const cursor =
    cursorDistanceM === null ? null : describeCursor(profile, scale, cursorDistanceM, units);

  const moveCursor = ({ x }: { x: number }): void =>
    onCursorChange(scale.getDistanceM(x - marginLeft));
  // The offsets leave a vertical drag to the surrounding list.
  const dragGesture = Gesture.Pan()
    .withTestId('elevation-chart-drag')
    .runOnJS(true)
    .activeOffsetX([-SPACING.xs, SPACING.xs])
    .failOffsetY([-SPACING.sm, SPACING.sm])
    .onStart(moveCursor)
    .onUpdate(moveCursor);
  const tapGesture = Gesture.Tap()
    .withTestId('elevation-chart-tap')
    .runOnJS(true)
    .maxDistance(SPACING.sm)
    .onStart(moveCursor);

  function stepCursor({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const stepM = (direction * profile.distanceM) / ACCESSIBILITY_STEP_COUNT;
    onCursorChange(clamp((cursorDistanceM ?? 0) + stepM, 0, profile.distanceM));
  }

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label="Elevation chart"
        aria-valuetext={cursor?.text}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepCursor}
        onLayout={handleLayout}
      >
        <View style={styles.header}>
          {cursor ? (
            <ChartReadout text={cursor.text} centerX={marginLeft + cursor.x} parentWidth={width} />
          ) : (
            <ChartLegend units={units} />
          )}
        </View>
        <View style={[styles.plot, { height: scale.height, marginLeft, marginTop }]}>
          <ChartAxes scale={scale} units={units} />
          <ProfileShape drawing={drawing} size={scale} />
          {highlightedClimb && <ChartHighlight climb={highlightedClimb} scale={scale} />}
          {cursor && <ChartCursor x={cursor.x} y={cursor.y} topOverflow={marginTop} />}
          <ChartWaypoints passes={waypointPasses} profile={profile} scale={scale} />
        </View>
      </View>
    </GestureDetector>
  );
}

function describeCursor(
  profile: ElevationProfile,
  scale: ChartScale,
  distanceAlongM: number,
  units: Units,
): { x: number; y: number; text: string } {
  const elevationM = getElevationM(profile, distanceAlongM);
  const text = [
    joinMeasurement(formatDistance(distanceAlongM, units)),
    joinMeasurement(formatLength(elevationM, units)),
    formatGrade(computeChartGrade(profile, scale, distanceAlongM)),
  ].join(' · ');
  return { x: scale.getX(distanceAlongM), y: scale.getY(elevationM), text };
}

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, justifyContent: 'center', pointerEvents: 'none' },
  plot: { marginBottom: DISTANCE_AXIS_HEIGHT, pointerEvents: 'none' },
});
