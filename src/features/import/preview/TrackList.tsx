import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { formatDistance, joinMeasurement } from '@core/format/measurements';
import { formatCount } from '@core/format/numbers';
import type { ImportPreview } from '@state/importStore';
import { useImportStore, useSettings } from '@state/storeHooks';
import { AppText } from '@ui/components/AppText';
import { Icon } from '@ui/components/Icon';
import { ListRow } from '@ui/components/ListRow';
import { RowDivider } from '@ui/components/RowDivider';
import { TextButton } from '@ui/components/TextButton';
import { SPACING } from '@ui/tokens';

interface TrackListProps {
  preview: ImportPreview;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

/** The scrolling part of the preview. It lists tracks only when the file has more than one. */
export function TrackList({ preview, children }: TrackListProps): ReactNode {
  const { tracks } = preview.gpxFile;
  const hasSeveralTracks = tracks.length > 1;
  return (
    <FlatList
      data={hasSeveralTracks ? tracks : []}
      renderItem={({ index }) => <TrackRow preview={preview} trackIndex={index} />}
      ItemSeparatorComponent={RowDivider}
      ListHeaderComponent={
        <>
          {children}
          {hasSeveralTracks && <TrackListHeading preview={preview} />}
        </>
      }
      keyboardShouldPersistTaps="handled"
      // Clipping would take the focus from the name field on Android.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
    />
  );
}

function TrackListHeading({ preview }: { preview: ImportPreview }): ReactNode {
  const selectTracks = useImportStore((state) => state.selectTracks);
  const { tracks } = preview.gpxFile;
  const selectedCount = preview.selectedTrackIndices.size;
  const isAllSelected = selectedCount === tracks.length;
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading" style={styles.headingText}>
        {`${formatCount(selectedCount)} of ${formatCount(tracks.length, 'track')}`}
      </AppText>
      <TextButton
        label={isAllSelected ? 'Untick all' : 'Tick all'}
        onPress={() => void selectTracks(new Set(isAllSelected ? [] : tracks.keys()))}
      />
    </View>
  );
}

function TrackRow({
  preview,
  trackIndex,
}: {
  preview: ImportPreview;
  trackIndex: number;
}): ReactNode {
  const selectTracks = useImportStore((state) => state.selectTracks);
  const { units } = useSettings();
  const track = preview.gpxFile.tracks[trackIndex];
  const isSelected = preview.selectedTrackIndices.has(trackIndex);

  function toggleTrack(): void {
    const trackIndices = new Set(preview.selectedTrackIndices);
    if (isSelected) {
      trackIndices.delete(trackIndex);
    } else {
      trackIndices.add(trackIndex);
    }
    void selectTracks(trackIndices);
  }

  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      title={track.name || `Track ${trackIndex + 1}`}
      description={formatCount(track.lat.length, 'point')}
      value={joinMeasurement(formatDistance(preview.trackDistancesM[trackIndex], units))}
      leading={
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={28}
          color={isSelected ? 'secondary' : 'outline'}
        />
      }
      onPress={toggleTrack}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  headingText: { flex: 1 },
});
