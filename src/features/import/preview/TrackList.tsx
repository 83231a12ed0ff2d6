import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { formatDistance, formatProximity, joinMeasurement } from '@core/format/measurements';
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
  header: ReactElement;
  footer: ReactElement;
}

/** The scrolling part of the preview. It lists tracks only when the file has more than one. */
export function TrackList({ preview, header, footer }: TrackListProps): ReactNode {
  const { tracks } = preview.gpxFile;
  const hasSeveralTracks = tracks.length > 1;
  return (
    <FlatList
      data={hasSeveralTracks ? tracks : []}
      renderItem={({ index }) => <TrackRow preview={preview} trackIndex={index} />}
      ItemSeparatorComponent={RowDivider}
      ListHeaderComponent={
        <>
          {header}
          {hasSeveralTracks && <TrackListHeading preview={preview} />}
        </>
      }
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      // Clipping would take the focus from the name field on Android.
      removeClippedSubviews={false}
    />
  );
}

function TrackListHeading({ preview }: { preview: ImportPreview }): ReactNode {
  const selectTracks = useImportStore((state) => state.selectTracks);
  const { units } = useSettings();
  const gapDistanceM = preview.draft?.gapDistanceM ?? 0;
  const gapDistance = joinMeasurement(formatProximity(gapDistanceM, units));
  const { tracks } = preview.gpxFile;
  const selectedCount = preview.selectedTrackIndices.size;
  const isAllSelected = selectedCount === tracks.length;
  return (
    <View style={styles.heading}>
      <View style={styles.headingText}>
        <AppText role="heading" variant="heading">
          {`${formatCount(selectedCount)} of ${formatCount(tracks.length, 'track')}`}
        </AppText>
        {gapDistanceM > 0 ? (
          <AppText
            variant="captionBold"
            color="onWarningContainer"
          >{`${gapDistance} of gaps`}</AppText>
        ) : (
          <AppText variant="caption" color="onSurfaceVariant">
            Joined in this order
          </AppText>
        )}
      </View>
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
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  headingText: { flex: 1 },
});
