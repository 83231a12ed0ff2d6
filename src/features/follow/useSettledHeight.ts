import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const SETTLE_DELAY_MS = 50;

/** Measures a view, skipping the frames of an animation so that the map moves only once. */
export function useSettledHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeight(layout.height), SETTLE_DELAY_MS);
  }

  return [height, handleLayout];
}
