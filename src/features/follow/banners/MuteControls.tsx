import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FollowSession } from '@core/follow/session';
import { MS_PER_MINUTE } from '@core/timeUnits';
import { useFollowStore } from '@state/storeHooks';
import { AppText } from '@ui/components/AppText';
import { Icon } from '@ui/components/Icon';
import { PillButton } from '@ui/components/PillButton';
import { SPACING } from '@ui/tokens';

import { useCurrentTime } from '../useCurrentTime';
import { BannerButton } from './BannerButton';

const COUNTDOWN_INTERVAL_MS = 15_000;

function MuteCountdown({ mutedUntilMs }: { mutedUntilMs: number }): ReactNode {
  const nowMs = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const minuteCount = Math.max(1, Math.ceil((mutedUntilMs - nowMs) / MS_PER_MINUTE));
  return <MuteLabel text={`Muted · ${minuteCount} min left`} />;
}

function MuteLabel({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.label}>
      <Icon name="bell-off" color="onAlert" />
      <AppText variant="bodyBold" color="onAlert" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

export function MuteControls({ mutedUntil }: Pick<FollowSession, 'mutedUntil'>): ReactNode {
  const muteForFiveMinutes = useFollowStore((state) => state.muteForFiveMinutes);
  const muteUntilRejoin = useFollowStore((state) => state.muteUntilRejoin);
  const unmuteAlerts = useFollowStore((state) => state.unmuteAlerts);

  if (mutedUntil === null) {
    return (
      <>
        <BannerButton variant="filledOnAlert" label="Mute for 5 min" onPress={muteForFiveMinutes} />
        <BannerButton
          variant="outlinedOnAlert"
          label="Mute until I’m back"
          onPress={muteUntilRejoin}
        />
      </>
    );
  }
  return (
    <>
      {mutedUntil === 'rejoin' ? (
        <MuteLabel text="Muted until you’re back" />
      ) : (
        <MuteCountdown key={mutedUntil} mutedUntilMs={mutedUntil} />
      )}
      <PillButton
        isCompact
        variant="outlinedOnAlert"
        label="Unmute"
        onPress={unmuteAlerts}
        style={styles.unmute}
      />
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  text: { flex: 1 },
  unmute: { paddingHorizontal: SPACING.lg },
});
