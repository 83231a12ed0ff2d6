import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '@core/format/time';
import type { ThumbnailPoint } from '@core/route/types';

import { SPACING } from '../tokens';
import { AppText } from './AppText';
import { RouteThumbnail } from './RouteThumbnail';
import { StatusChip, type StatusChipProps } from './StatusChip';

const THUMBNAIL_SIZE = 68;

export const SUMMARY_TEXT_INSET = THUMBNAIL_SIZE + SPACING.md;

interface RouteSummaryProps {
  name: string;
  figures: string;
  figuresVariant?: 'bodyMedium' | 'caption';
  chip: StatusChipProps;
  isoTimestamp: string;
  thumbnailPoints: ThumbnailPoint[];
  isReversed?: boolean;
}

/** A thumbnail beside a name, a line of figures, a status and a date. */
export function RouteSummary({
  name,
  figures,
  figuresVariant = 'bodyMedium',
  chip,
  isoTimestamp,
  thumbnailPoints,
  isReversed,
}: RouteSummaryProps): ReactNode {
  const [mountTimeMs] = useState(Date.now);
  return (
    <View style={styles.summary}>
      <RouteThumbnail points={thumbnailPoints} size={THUMBNAIL_SIZE} isReversed={isReversed} />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant={figuresVariant}>{figures}</AppText>
        <View style={styles.status}>
          <StatusChip {...chip} />
          <AppText variant="caption" color="onSurfaceVariant">
            {formatDate(isoTimestamp, mountTimeMs)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
});
