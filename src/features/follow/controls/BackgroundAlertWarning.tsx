import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFollowStore } from '@state/storeHooks';
import { StatusChip } from '@ui/components/StatusChip';
import { Touchable } from '@ui/components/Touchable';
import { useFloatingShadow } from '@ui/theme';
import { RADIUS, TOUCH_TARGET } from '@ui/tokens';

import type { BannerKind } from '../banners/bannerKind';
import { BANNER_MESSAGES } from '../banners/bannerMessages';

const LABEL = BANNER_MESSAGES.backgroundOffer.title;

interface BackgroundAlertWarningProps {
  bannerKind: BannerKind | null;
  onPress: () => void;
}

/** Shown while background alerts are not active, unless the banner already says so. */
export function BackgroundAlertWarning({
  bannerKind,
  onPress,
}: BackgroundAlertWarningProps): ReactNode {
  const shadow = useFloatingShadow();
  const status = useFollowStore((state) => state.backgroundAlertStatus);
  if (status === 'active' || status === 'starting' || bannerKind === 'backgroundOffer') return null;

  return (
    <Touchable aria-label={LABEL} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, shadow]}>
        <StatusChip icon="bell-off-outline" tone="warning" label={LABEL} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET.minimum,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.xl,
  },
  chip: { borderRadius: RADIUS.lg },
});
