import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '../theme';
import type { ColorName } from '../tokens';

interface VerticalGradientProps {
  color: ColorName;
  /** Opacities of evenly spaced stops, from top to bottom. */
  opacities: number[];
}

/** Fills the parent with one color of varying opacity. */
export function VerticalGradient({ color, opacities }: VerticalGradientProps): ReactNode {
  const gradientId = useId();
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {opacities.map((opacity, index) => (
            <Stop
              key={index}
              offset={index / (opacities.length - 1)}
              stopColor={colors[color]}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
