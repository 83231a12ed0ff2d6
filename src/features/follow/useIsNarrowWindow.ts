import { useWindowDimensions } from 'react-native';

/** Below this width in dp, the text of a banner and a row of three chips would wrap. */
const MIN_REGULAR_WIDTH = 380;

export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
