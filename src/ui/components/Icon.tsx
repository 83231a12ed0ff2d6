import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { useColors } from '../theme';
import type { ColorName } from '../tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({ name, size = 24, color = 'onSurface' }: IconProps): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
