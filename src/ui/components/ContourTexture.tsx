import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CONTOUR_PATH } from '../contourPaths';
import { useColors } from '../theme';

/** Decorative contour lines that fill the parent, anchored at its top edge. */
export const ContourTexture = memo(function ContourTexture(): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.texture]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 760" preserveAspectRatio="xMidYMin slice">
        <Path d={CONTOUR_PATH} fill="none" stroke={useColors().contour} strokeWidth={1} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  texture: { overflow: 'hidden', pointerEvents: 'none' },
});
