import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { RouteDraft } from '@core/route/draft/routeDraft';
import { AppText } from '@ui/components/AppText';
import { Card } from '@ui/components/Card';
import { ContourTexture } from '@ui/components/ContourTexture';
import { RouteThumbnail } from '@ui/components/RouteThumbnail';
import { SPACING } from '@ui/tokens';

/** Leaves room for the name and the figures on a small phone. */
const WINDOW_HEIGHT_FRACTION = 0.28;

export function DraftOutline({ draft }: { draft: RouteDraft | null }): ReactNode {
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  if (!draft) {
    return (
      <Card style={[styles.placeholder, { height }]}>
        <ContourTexture />
        <AppText variant="bodyBold" style={styles.message}>
          Tick the tracks you want to walk.
        </AppText>
      </Card>
    );
  }
  return (
    <RouteThumbnail
      isWide
      size={height}
      points={draft.summary.thumbnailPoints}
      gapIndices={draft.thumbnailGapIndices}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { justifyContent: 'center', padding: SPACING.xl },
  message: { textAlign: 'center' },
});
