import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, which is `initialWidth` until it is measured, and its layout handler. */
export function useLayoutWidth(initialWidth: number): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(initialWidth);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that is covered by another can report a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }, []);
  return [width, handleLayout];
}
