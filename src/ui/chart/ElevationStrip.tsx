import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { clamp } from '@core/math';
import { type ElevationProfile, getElevationM } from '@core/route/elevationProfile';
import type { RouteModel } from '@core/route/routeModel';

import { useLayoutWidth } from '../components/useLayoutWidth';
import { useColors } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import { ProfileShape } from './ProfileShape';
import { useProfileDrawing } from './useProfileDrawing';

const PLOT_HEIGHT = 52;
const MARKER_SIZE = 16;
const TRACK_HEIGHT = 6;

interface ElevationStripProps {
  model: RouteModel;
  /** Null until the hiker has been located on the route. */
  distanceAlongM: number | null;
  /** Grays the marker. */
  isStale?: boolean;
}

interface StripContentProps {
  width: number;
  coveredWidth: number;
  marker: ReactNode;
}

/** Progress along the route: on its profile, or on a level track when it has no elevation. */
export function ElevationStrip({
  model: { profile, distanceM },
  distanceAlongM,
  isStale = false,
}: ElevationStripProps): ReactNode {
  const colors = useColors();
  const [width, handleLayout] = useLayoutWidth(useWindowDimensions().width - 2 * SPACING.lg);
  const fraction = distanceM > 0 ? clamp((distanceAlongM ?? 0) / distanceM, 0, 1) : 0;
  const markerColors = {
    backgroundColor: isStale ? colors.routeCovered : colors.position,
    borderColor: colors.markerOutline,
  };
  const contentProps = {
    width,
    // Rounding means that most fixes change no native view.
    coveredWidth: Math.round(fraction * width),
    marker: distanceAlongM !== null && <View style={[styles.marker, markerColors]} />,
  };
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress along the route"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      onLayout={handleLayout}
    >
      {profile ? (
        <ProfileStrip profile={profile} {...contentProps} />
      ) : (
        <LevelStrip {...contentProps} />
      )}
    </View>
  );
}

function ProfileStrip({
  profile,
  width,
  coveredWidth,
  marker,
}: StripContentProps & { profile: ElevationProfile }): ReactNode {
  const colors = useColors();
  const { scale, drawing } = useProfileDrawing(profile, { width, height: PLOT_HEIGHT });
  const markerY = scale.getY(getElevationM(profile, scale.getDistanceM(coveredWidth)));
  return (
    <View style={styles.profile}>
      <ProfileShape drawing={drawing} size={scale} />
      <View style={[styles.covered, { width: coveredWidth, backgroundColor: colors.surface }]}>
        <ProfileShape isCovered drawing={drawing} size={scale} />
      </View>
      <View style={[styles.markerAnchor, { left: coveredWidth, top: markerY }]}>{marker}</View>
    </View>
  );
}

function LevelStrip({ coveredWidth, marker }: StripContentProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.level}>
      <View style={[styles.track, { backgroundColor: colors.routeLine }]}>
        <View
          style={[styles.covered, { width: coveredWidth, backgroundColor: colors.routeCovered }]}
        />
      </View>
      <View style={[styles.markerAnchor, { left: coveredWidth }]}>{marker}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The extra height holds the upper half of the marker at the summit.
  profile: { height: PLOT_HEIGHT + MARKER_SIZE / 2 },
  level: { height: MARKER_SIZE, justifyContent: 'center', marginVertical: SPACING.xs },
  track: { height: TRACK_HEIGHT, borderRadius: RADIUS.full, overflow: 'hidden' },
  covered: { height: '100%', overflow: 'hidden' },
  markerAnchor: { position: 'absolute', top: 0, marginLeft: -MARKER_SIZE / 2 },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: RADIUS.full, borderWidth: 2 },
});
