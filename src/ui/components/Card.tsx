import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '../theme';
import { RADIUS } from '../tokens';

/** An outlined surface with no padding of its own. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.lg, borderWidth: 1, overflow: 'hidden' },
});
