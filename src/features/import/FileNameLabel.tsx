import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@ui/components/AppText';
import { Icon } from '@ui/components/Icon';
import { SPACING } from '@ui/tokens';

interface FileNameLabelProps {
  fileName: string;
  isCentered?: boolean;
}

export function FileNameLabel({ fileName, isCentered = false }: FileNameLabelProps): ReactNode {
  return (
    <View style={[styles.label, isCentered && styles.centered]}>
      <Icon name="file-outline" size={18} color="onSurfaceVariant" />
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.text}
      >
        {fileName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
