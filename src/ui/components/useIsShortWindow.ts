import { useWindowDimensions } from 'react-native';

/** Below this height in dp, the regular panels leave too little of the map. */
const MIN_REGULAR_HEIGHT = 660;

export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
