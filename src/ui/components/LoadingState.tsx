import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useColors } from '../theme';
import { SPACING } from '../tokens';
import { AppText } from './AppText';

export function LoadingState({ label }: { label: string }): ReactNode {
  return (
    <View accessible aria-busy style={styles.container}>
      <ActivityIndicator aria-hidden size={36} color={useColors().secondary} />
      <AppText color="onSurfaceVariant">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
