import { type ReactNode, useEffect } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useColors } from '../theme';
import { DraggableSheet, type DraggableSheetProps } from './DraggableSheet';
import { useBottomPadding } from './useBottomPadding';

interface ModalSheetProps extends DraggableSheetProps {
  isVisible: boolean;
}

/** A DraggableSheet over a backdrop. The backdrop and Android's back button dismiss it too. */
export function ModalSheet({
  isVisible,
  onDismiss,
  footer,
  ...sheetProps
}: ModalSheetProps): ReactNode {
  const colors = useColors();
  const bottomPadding = useBottomPadding();

  useEffect(() => {
    if (!isVisible) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, onDismiss]);

  if (!isVisible) return null;
  return (
    <Portal>
      <View accessibilityViewIsModal onAccessibilityEscape={onDismiss} style={styles.container}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={() => onDismiss()}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        <DraggableSheet
          {...sheetProps}
          onDismiss={onDismiss}
          footer={footer ?? <View style={{ height: bottomPadding }} />}
        />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});
