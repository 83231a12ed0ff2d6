import { useWindowDimensions } from 'react-native';

/** Below this width in dp, the regular text of a banner would wrap and cover more of the map. */
const MIN_REGULAR_WIDTH = 360;

export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
