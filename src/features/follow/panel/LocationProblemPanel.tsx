import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { LocationAccess } from '@services/locationSource';
import type { FollowState } from '@state/follow/followState';
import { useFollowStore, useServices } from '@state/storeHooks';
import { ActionBar } from '@ui/components/ActionBar';
import { AppText } from '@ui/components/AppText';
import type { IconName } from '@ui/components/Icon';
import { IconBadge } from '@ui/components/IconBadge';
import type { PillButtonProps } from '@ui/components/PillButton';
import { SheetSurface } from '@ui/components/SheetSurface';
import { SPACING } from '@ui/tokens';

type LocationProblem = Exclude<LocationAccess, 'granted'> | 'startFailed';

const MESSAGES: Record<LocationProblem, { icon: IconName; title: string; description: string }> = {
  undetermined: {
    icon: 'map-marker-radius-outline',
    title: 'See where you are',
    description:
      'Handrail will ask for your location, to show you on the map and warn you when you leave the route. It never leaves this phone.',
  },
  denied: {
    icon: 'map-marker-off-outline',
    title: 'Location is not allowed',
    description:
      'Handrail needs your location to show where you are and to warn you when you leave the route. It never leaves this phone.',
  },
  approximate: {
    icon: 'map-marker-question-outline',
    title: 'Precise location is off',
    description:
      'An approximate position can’t tell whether you are on the path. Turn on precise location for Handrail.',
  },
  servicesDisabled: {
    icon: 'crosshairs-off',
    title: 'Location is turned off',
    description: 'Turn on location for this phone, then come back. GPS needs no mobile signal.',
  },
  startFailed: {
    icon: 'satellite-variant',
    title: 'GPS didn’t start',
    description:
      'Handrail can’t warn you without it. Try again, or restart the phone if it persists.',
  },
};

/** Returns what keeps Follow from receiving fixes, if anything. */
export function selectLocationProblem({
  hasStartFailed,
  locationAccess,
}: FollowState): LocationProblem | null {
  if (hasStartFailed) return 'startFailed';
  return locationAccess === 'granted' ? null : locationAccess;
}

interface LocationProblemPanelProps {
  problem: LocationProblem;
  onStop: () => void;
}

export function LocationProblemPanel({ problem, onStop }: LocationProblemPanelProps): ReactNode {
  const { openAppSettings, openLocationSettings } = useServices().systemActions;
  const requestLocationAccess = useFollowStore((state) => state.requestLocationAccess);
  const retryStart = useFollowStore((state) => state.retryStart);
  const { icon, title, description } = MESSAGES[problem];
  const actionByProblem: Record<LocationProblem, PillButtonProps> = {
    undetermined: { label: 'Continue', onPress: () => void requestLocationAccess() },
    denied: { label: 'Open settings', onPress: () => void openAppSettings() },
    approximate: { label: 'Open settings', onPress: () => void openAppSettings() },
    servicesDisabled: { label: 'Open settings', onPress: () => void openLocationSettings() },
    startFailed: { label: 'Try again', onPress: retryStart },
  };

  return (
    <SheetSurface>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.titleRow}>
          <IconBadge icon={icon} tone={problem === 'undetermined' ? 'success' : 'warning'} />
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText color="onSurfaceVariant">{description}</AppText>
      </ScrollView>
      <ActionBar
        primary={actionByProblem[problem]}
        secondary={{ label: 'Stop', onPress: onStop }}
      />
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingTop: 20,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
