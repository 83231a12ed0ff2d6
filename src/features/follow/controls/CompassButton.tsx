import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useFollowStore } from '@state/storeHooks';
import { MapButton } from '@ui/components/MapButton';
import { useColors } from '@ui/theme';
import { TOUCH_TARGET } from '@ui/tokens';

import type { FollowCamera } from '../useFollowCamera';

const TICKS_PATH = 'M0 -21.5v3.5M21.5 0h-3.5M0 21.5v-3.5M-21.5 0h3.5';
const NORTH_NEEDLE_PATH = 'M0 -15L5.5 0h-11Z';
const SOUTH_NEEDLE_PATH = 'M0 15L5.5 0h-11Z';
const HEADING_ARC_PATH = 'M-7.5 -18.5A20 20 0 0 1 7.5 -18.5';

/** The needle points to north on the map and the arc to the heading. Hidden without a heading. */
export function CompassButton({ camera }: { camera: FollowCamera }): ReactNode {
  const colors = useColors();
  const headingDeg = useFollowStore((state) => state.headingDeg);
  const isHeadingUp = useFollowStore((state) => state.orientation === 'heading');
  const toggleOrientation = useFollowStore((state) => state.toggleOrientation);
  if (headingDeg === null) return null;

  return (
    <MapButton
      label={`Compass: switch to ${isHeadingUp ? 'north' : 'heading'} up`}
      onPress={() => {
        toggleOrientation();
        camera.recenterMap();
      }}
    >
      <View style={{ transform: [{ rotate: `${-camera.bearingDeg}deg` }] }}>
        <Svg width={TOUCH_TARGET.minimum} height={TOUCH_TARGET.minimum} viewBox="-24 -24 48 48">
          <Path d={TICKS_PATH} stroke={colors.onMapControl} strokeOpacity={0.6} strokeWidth={1.5} />
          <Path d={NORTH_NEEDLE_PATH} fill={colors.compassNorth} />
          <Path d={SOUTH_NEEDLE_PATH} fill={colors.onMapControl} />
          <Path
            d={HEADING_ARC_PATH}
            transform={`rotate(${Math.round(headingDeg)})`}
            fill="none"
            stroke={colors.onMapControlActive}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </MapButton>
  );
}
