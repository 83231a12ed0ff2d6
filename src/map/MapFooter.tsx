import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapViewport } from '@services/mapView';
import { selectIsPositionDownloaded } from '@state/offlineMaps/selectors';
import { useOfflineMapStore, useSettings } from '@state/storeHooks';
import { AppText } from '@ui/components/AppText';
import { StatusChip } from '@ui/components/StatusChip';
import { useColors } from '@ui/theme';
import { RADIUS, SPACING } from '@ui/tokens';

import { computeScale } from './geometry/scale';
import { computeMetersPerDp, convertToTileZoom } from './geometry/viewport';

const MAX_SCALE_WIDTH = 76;

interface MapFooterProps {
  viewport: MapViewport;
  /** Distance in dp from the bottom of the map. */
  bottom: number;
  hasScaleBar: boolean;
  hasCoverageChip: boolean;
}

function ScaleBar({ viewport }: Pick<MapFooterProps, 'viewport'>): ReactNode {
  const colors = useColors();
  const metersPerDp = computeMetersPerDp(viewport.center.lat, viewport.zoom);
  const { label, width } = computeScale(metersPerDp, MAX_SCALE_WIDTH, useSettings().units);
  return (
    <View
      accessible
      aria-label={`Map scale: ${label}`}
      style={[styles.surface, { backgroundColor: colors.surface }]}
    >
      <AppText variant="captionBold" maxFontSizeMultiplier={1.2} style={styles.scaleLabel}>
        {label}
      </AppText>
      <View style={[styles.scaleLine, { width, borderColor: colors.onSurface }]} />
    </View>
  );
}

/** The scale bar, the attribution and the "Map not downloaded" chip. */
export function MapFooter({
  viewport,
  bottom,
  hasScaleBar,
  hasCoverageChip,
}: MapFooterProps): ReactNode {
  const colors = useColors();
  const isDownloaded = useOfflineMapStore((state) =>
    selectIsPositionDownloaded(state, viewport.center, convertToTileZoom(viewport.zoom)),
  );

  return (
    <View style={[styles.footer, { bottom }]}>
      {hasScaleBar && <ScaleBar viewport={viewport} />}
      <View style={styles.notes}>
        {hasCoverageChip && !isDownloaded && (
          <StatusChip icon="cloud-off-outline" label="Map not downloaded" />
        )}
        <View style={[styles.surface, { backgroundColor: colors.surface }]}>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.2}
            style={styles.attribution}
          >
            © OpenStreetMap, OpenTopoMap
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    padding: SPACING.sm,
    pointerEvents: 'none',
  },
  notes: { flex: 1, alignItems: 'flex-end', gap: SPACING.xs },
  surface: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS.sm, opacity: 0.92 },
  attribution: { fontSize: 11, lineHeight: 15 },
  scaleLabel: { fontSize: 12, lineHeight: 15 },
  scaleLine: { height: 5, marginBottom: 3, borderWidth: 1.5, borderTopWidth: 0 },
});
