import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@ui/components/AppText';
import { Icon } from '@ui/components/Icon';
import { MessageState } from '@ui/components/MessageState';
import { PillButton } from '@ui/components/PillButton';
import { useBottomPadding } from '@ui/components/useBottomPadding';
import { SPACING } from '@ui/tokens';

export function EmptyRoutes({ onImport }: { onImport: () => void }): ReactNode {
  return (
    <>
      <MessageState
        icon="map-marker-path"
        title="No routes yet"
        description="Import a GPX file from a friend, your club or a planning site. Then follow it with no signal."
      >
        <PillButton icon="tray-arrow-down" label="Import GPX" onPress={onImport} />
      </MessageState>
      <View style={[styles.footer, { marginBottom: useBottomPadding() }]}>
        <Icon name="lock-outline" size={16} color="onSurfaceVariant" />
        <AppText variant="caption" color="onSurfaceVariant" style={styles.footerText}>
          No account. Everything stays on this phone.
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  footerText: { flexShrink: 1 },
});
