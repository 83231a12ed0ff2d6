import { useRef } from 'react';
import type { NativeTouchEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Maximum distance in dp between the two touches of a double tap. */
const DOUBLE_TAP_RADIUS = 24;

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

interface TapHandlers {
  onPressIn: (event: { nativeEvent: Touch }) => void;
  onPress: () => void;
}

/** Shared by all buttons, because the second tap can land on another screen. */
let previousTouch: Touch | null = null;

/** Returns true if the touch is the second of a double tap. */
function recordTouch({ pageX, pageY, timestamp }: Touch): boolean {
  const previous = previousTouch;
  previousTouch = { pageX, pageY, timestamp };
  return (
    previous !== null &&
    timestamp - previous.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - previous.pageX, pageY - previous.pageY) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Ignores the second tap of a double tap, which would press whichever button has replaced the first:
 * Pause after Start, or Start following after Stop.
 */
export function useSingleTap(onPress: () => void): TapHandlers {
  const isSecondTap = useRef(false);
  return {
    onPressIn({ nativeEvent }) {
      isSecondTap.current = recordTouch(nativeEvent);
    },
    onPress() {
      if (!isSecondTap.current) onPress();
      // A screen reader calls `onPress` without `onPressIn`.
      isSecondTap.current = false;
    },
  };
}
