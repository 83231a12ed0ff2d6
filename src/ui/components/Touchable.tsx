import type { ReactNode } from 'react';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

import { useColors } from '../theme';
import type { ColorName } from '../tokens';

const RIPPLE_ALPHA_HEX = '29';

interface TouchableProps extends Omit<TouchableRippleProps, 'children' | 'ref'> {
  /** The color of the content, which tints the press feedback. */
  contentColor?: ColorName;
  children: ReactNode;
}

/** A press target with visible feedback. Its role defaults to `button`. */
export function Touchable({
  contentColor = 'onSurface',
  children,
  ...rippleProps
}: TouchableProps): ReactNode {
  const rippleColor = useColors()[contentColor] + RIPPLE_ALPHA_HEX;
  return (
    <TouchableRipple role="button" borderless rippleColor={rippleColor} {...rippleProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
