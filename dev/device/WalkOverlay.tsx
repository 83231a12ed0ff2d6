import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, IconButton, Text, ThemeProvider } from 'react-native-paper';
import { useStore } from 'zustand';

import { useSettings } from '@state/storeHooks';
import { DARK_THEME } from '@ui/theme';
import { DARK_COLORS } from '@ui/tokens';

import { getSampleImportPath } from '../samples/sampleDocuments';
import { SAMPLE_ROUTES } from '../samples/sampleRoutes';
import { useWalkDuringFollow } from '../walk/useWalkDuringFollow';
import { describeWalk, getStrayOffsetM, SPEED_FACTORS } from '../walk/walkControls';
import type { WalkStore } from '../walk/walkStore';

function SampleChips({ onOpen }: { onOpen: () => void }): ReactNode {
  function openSample(fileName: string): void {
    router.navigate(getSampleImportPath(fileName));
    onOpen();
  }

  return SAMPLE_ROUTES.map(({ fileName, title }) => (
    <Chip key={fileName} icon="tray-arrow-down" onPress={() => openSample(fileName)}>
      {title}
    </Chip>
  ));
}

function WalkChips({ walkStore }: { walkStore: WalkStore }): ReactNode {
  const walk = useStore(walkStore);
  const setWalk = walkStore.setState;
  const settings = useSettings();
  const { isWalking, isBackward, hasGpsSignal } = walk;

  return (
    <>
      <Text style={styles.status}>{describeWalk(walk)}</Text>
      <Chip onPress={() => walk.leaveRoute(getStrayOffsetM(settings))}>Stray</Chip>
      <Chip onPress={walk.rejoinRoute}>Rejoin</Chip>
      <Chip onPress={() => setWalk({ isWalking: !isWalking })}>{isWalking ? 'Pause' : 'Walk'}</Chip>
      <Chip onPress={() => setWalk({ isBackward: !isBackward })}>Turn around</Chip>
      <Chip selected={hasGpsSignal} onPress={() => setWalk({ hasGpsSignal: !hasGpsSignal })}>
        GPS signal
      </Chip>
      {SPEED_FACTORS.map((speedFactor) => (
        <Chip
          key={speedFactor}
          selected={speedFactor === walk.speedFactor}
          onPress={() => setWalk({ speedFactor })}
        >
          {speedFactor}×
        </Chip>
      ))}
    </>
  );
}

/** A handle over the app that opens the sample routes, or the walk's controls during Follow. */
export function WalkOverlay({ walkStore }: { walkStore: WalkStore }): ReactNode {
  const [isExpanded, setExpanded] = useState(false);
  const isFollowing = useStore(walkStore, (walk) => walk.route !== null);
  useWalkDuringFollow(walkStore);

  return (
    <ThemeProvider theme={DARK_THEME}>
      <View style={styles.overlay}>
        <IconButton
          mode="contained"
          icon={isExpanded ? 'close' : 'tune-variant'}
          accessibilityLabel="Simulator"
          onPress={() => setExpanded(!isExpanded)}
        />
        {isExpanded && (
          <View style={styles.chips}>
            {isFollowing ? (
              <WalkChips walkStore={walkStore} />
            ) : (
              <SampleChips onOpen={() => setExpanded(false)} />
            )}
          </View>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: '52%',
    left: 0,
    right: 8,
    flexDirection: 'row',
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    padding: 12,
    borderRadius: 16,
    backgroundColor: DARK_COLORS.surface,
  },
  status: { width: '100%' },
});
