import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { FollowSession } from '@core/follow/session';
import type { RouteModel } from '@core/route/routeModel';
import { ElevationStrip } from '@ui/chart/ElevationStrip';
import { IconAction } from '@ui/components/IconAction';
import { PillButton } from '@ui/components/PillButton';
import { SheetSurface } from '@ui/components/SheetSurface';
import { useBottomPadding } from '@ui/components/useBottomPadding';
import { useIsShortWindow } from '@ui/components/useIsShortWindow';
import { SPACING } from '@ui/tokens';

import { AheadDetails } from '../ahead/AheadDetails';
import { ClimbSummary } from '../ahead/ClimbSummary';
import type { BannerKind } from '../banners/bannerKind';
import { getProgressM } from '../progress';
import { useCurrentTime } from '../useCurrentTime';
import { StatusChips } from './StatusChips';
import { usePanelExpansion } from './usePanelExpansion';

/** The finish time moves on during a rest, when no fix redraws it. */
const CLOCK_INTERVAL_MS = 60_000;

interface FollowPanelProps {
  model: RouteModel;
  session: FollowSession;
  bannerKind: BannerKind | null;
  onRequestBackgroundAlerts: () => void;
  onStop: () => void;
}

function CurrentAheadDetails({
  model,
  session,
}: Pick<FollowPanelProps, 'model' | 'session'>): ReactNode {
  return (
    <AheadDetails
      model={model}
      distanceAlongM={getProgressM(session)}
      position={session.lastFix}
      timeMs={useCurrentTime(CLOCK_INTERVAL_MS)}
    />
  );
}

/** The bottom panel. Its chevron or a swipe reveals what lies ahead. */
export function FollowPanel({
  model,
  session,
  bannerKind,
  onRequestBackgroundAlerts,
  onStop,
}: FollowPanelProps): ReactNode {
  const [detailsHeight, setDetailsHeight] = useState(0);
  const { isExpanded, areDetailsVisible, expansion, dragGesture, toggleExpansion } =
    usePanelExpansion(detailsHeight);
  const detailsStyle = useAnimatedStyle(() => ({ height: expansion.get() * detailsHeight }));
  const hasBanner = bannerKind !== null;
  const isStripHidden = useIsShortWindow() ? hasBanner || isExpanded : hasBanner && isExpanded;
  const progressM = getProgressM(session);

  return (
    <SheetSurface hasHandle style={{ paddingBottom: useBottomPadding() }}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.dragArea}>
          <View style={styles.statusRow}>
            <StatusChips
              session={session}
              isOfferVisible={bannerKind === 'backgroundOffer'}
              onRequestBackgroundAlerts={onRequestBackgroundAlerts}
            />
            <IconAction
              label={isExpanded ? 'Hide what lies ahead' : 'Show what lies ahead'}
              icon={isExpanded ? 'chevron-down' : 'chevron-up'}
              onPress={toggleExpansion}
            />
          </View>
          {!isStripHidden && (
            <ElevationStrip
              model={model}
              distanceAlongM={progressM}
              isStale={session.signal === 'none'}
            />
          )}
        </View>
      </GestureDetector>

      <Animated.View style={[styles.details, detailsStyle]}>
        {areDetailsVisible && (
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.detailsContent}
            onContentSizeChange={(_, height) => setDetailsHeight(height)}
          >
            <CurrentAheadDetails model={model} session={session} />
          </ScrollView>
        )}
      </Animated.View>

      <View style={styles.summaryRow}>
        <ClimbSummary model={model} distanceAlongM={progressM} />
        <PillButton label="Stop" icon="stop" onPress={onStop} />
      </View>
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the drag area over the handle.
  dragArea: { marginTop: -SPACING.md, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  statusRow: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  details: { flexShrink: 1, overflow: 'hidden' },
  detailsContent: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  summaryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
