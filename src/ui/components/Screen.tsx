import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../theme';
import { ContourTexture } from './ContourTexture';
import { VerticalGradient } from './VerticalGradient';

const HEADER_TEXTURE_HEIGHT = 88;

interface ScreenProps {
  /** How far down the contour texture reaches before it fades out. */
  texture?: 'header' | 'full';
  children: ReactNode;
}

/** Background of a screen without a map. It applies no safe area inset. */
export function Screen({ texture = 'header', children }: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const height = texture === 'full' ? '88%' : insets.top + HEADER_TEXTURE_HEIGHT;
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View aria-hidden style={[styles.texture, { height }]}>
        <ContourTexture />
        <VerticalGradient color="background" opacities={[0, 0.2, 1]} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  texture: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
