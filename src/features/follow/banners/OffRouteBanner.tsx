import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FollowSession } from '@core/follow/session';
import { formatOffRouteTitle, formatRouteDirection } from '@core/format/offRouteTexts';
import { useSettings } from '@state/storeHooks';
import { AppText } from '@ui/components/AppText';
import { Icon } from '@ui/components/Icon';
import { useColors } from '@ui/theme';
import { RADIUS } from '@ui/tokens';

import { BannerSurface } from './BannerSurface';
import { MuteControls } from './MuteControls';
import { useIsNarrowWindow } from '../useIsNarrowWindow';

interface OffRouteBannerProps {
  session: FollowSession;
  mapBearingDeg: number;
}

export function OffRouteBanner({ session, mapBearingDeg }: OffRouteBannerProps): ReactNode {
  const { crossTrackM, wayBack, mutedUntil } = session;
  const colors = useColors();
  const { units } = useSettings();
  const directionVariant = useIsNarrowWindow() ? 'caption' : 'bodyMedium';
  const title = formatOffRouteTitle(crossTrackM, units);
  const direction = wayBack ? formatRouteDirection(wayBack.bearingDeg) : 'No track here';
  // The arrow is parallel to the dotted line on the map.
  const rotationDeg = wayBack ? Math.round(wayBack.bearingDeg - mapBearingDeg) : 0;
  const badgeStyle = {
    backgroundColor: colors.onAlert,
    transform: [{ rotate: `${rotationDeg}deg` }],
  };

  return (
    <BannerSurface
      color="alert"
      announcement={`${title}. ${direction}`}
      badge={
        <View testID="way-back-arrow" style={[styles.badge, badgeStyle]}>
          <Icon name={wayBack ? 'arrow-up-bold' : 'map-marker-question'} size={30} color="alert" />
        </View>
      }
      footer={<MuteControls mutedUntil={mutedUntil} />}
    >
      <AppText variant="title" color="onAlert">
        {title}
      </AppText>
      <AppText variant={directionVariant} color="onAlert">
        {direction}
      </AppText>
    </BannerSurface>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
