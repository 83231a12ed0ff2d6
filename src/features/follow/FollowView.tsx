import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FollowSession } from '@core/follow/session';
import type { RouteModel } from '@core/route/routeModel';
import { useFollowStore } from '@state/storeHooks';
import { MapButton } from '@ui/components/MapButton';
import { StatusBarScrim } from '@ui/components/StatusBarScrim';
import { SPACING } from '@ui/tokens';

import { FollowBanner } from './banners/FollowBanner';
import { useBannerKind } from './banners/useBannerKind';
import { MapControls } from './controls/MapControls';
import { FollowMap } from './FollowMap';
import { FollowPanel } from './panel/FollowPanel';
import { LocationProblemPanel, selectLocationProblem } from './panel/LocationProblemPanel';
import { ProgressFigures } from './ProgressFigures';
import { StopDialog } from './StopDialog';
import { useFollowCamera } from './useFollowCamera';
import { useFollowExit } from './useFollowExit';
import { useFollowLayout } from './useFollowLayout';

interface FollowViewProps {
  model: RouteModel;
  session: FollowSession;
}

export function FollowView({ model, session }: FollowViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const problem = useFollowStore(selectLocationProblem);
  const trackedSession = problem ? null : session;
  const camera = useFollowCamera(trackedSession?.lastFix ?? null);
  const { bannerKind, requestBackgroundAlerts, dismissBackgroundResult } = useBannerKind(session);
  const { isConfirming, cancelExit, exitFollow } = useFollowExit(session.routeId, problem === null);
  const { mapPadding, maxPanelHeight, handleHeaderLayout, handlePanelLayout } = useFollowLayout();

  return (
    <View style={styles.screen}>
      <FollowMap model={model} session={trackedSession} camera={camera} padding={mapPadding} />
      <StatusBarScrim />

      <View
        onLayout={handleHeaderLayout}
        style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}
      >
        {problem ? (
          <MapButton icon="arrow-left" label="Back" onPress={exitFollow} />
        ) : (
          <>
            <ProgressFigures model={model} session={session} />
            <FollowBanner
              kind={bannerKind}
              model={model}
              session={session}
              mapBearingDeg={camera.bearingDeg}
              onFinish={exitFollow}
              onRequestBackgroundAlerts={requestBackgroundAlerts}
              onDismissBackgroundResult={dismissBackgroundResult}
            />
          </>
        )}
      </View>

      {!problem && <MapControls camera={camera} hasPosition={session.lastFix !== null} />}

      <View onLayout={handlePanelLayout} style={{ maxHeight: maxPanelHeight }}>
        {problem ? (
          <LocationProblemPanel problem={problem} onStop={exitFollow} />
        ) : (
          <FollowPanel
            model={model}
            session={session}
            bannerKind={bannerKind}
            onRequestBackgroundAlerts={requestBackgroundAlerts}
            onStop={exitFollow}
          />
        )}
      </View>

      <StopDialog isVisible={isConfirming} onStop={exitFollow} onDismiss={cancelExit} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between' },
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
});
