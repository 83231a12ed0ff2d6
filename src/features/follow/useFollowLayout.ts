import { useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import type { MapPadding } from '@map/geometry/viewport';
import { useIsShortWindow } from '@ui/components/useIsShortWindow';
import { SPACING } from '@ui/tokens';

const SETTLE_DELAY_MS = 50;

/** Heights in dp of the map that the expanded panel leaves visible. */
const MIN_MAP_HEIGHTS = { regular: 200, short: 120 };

/** Room for the collapsed panel, so that no banner can push Stop off the screen. */
const RESERVED_PANEL_FRACTION = 0.35;

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface FollowLayout {
  mapPadding: MapPadding;
  maxPanelHeight: number;
  handleHeaderLayout: LayoutHandler;
  handlePanelLayout: LayoutHandler;
}

/** Measures a view, skipping the frames of an animation so that the map moves only once. */
function useSettledHeight(): [number, LayoutHandler] {
  const [height, setHeight] = useState(0);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeight(layout.height), SETTLE_DELAY_MS);
  }

  return [height, handleLayout];
}

/** Divides the window between the header, the visible map and the bottom panel. */
export function useFollowLayout(): FollowLayout {
  const { height } = useWindowDimensions();
  const minMapHeight = useIsShortWindow() ? MIN_MAP_HEIGHTS.short : MIN_MAP_HEIGHTS.regular;
  const [headerHeight, handleHeaderLayout] = useSettledHeight();
  const [panelHeight, handlePanelLayout] = useSettledHeight();

  return {
    mapPadding: { top: headerHeight, bottom: panelHeight, horizontal: SPACING.xxl },
    maxPanelHeight: Math.max(
      height - headerHeight - minMapHeight,
      height * RESERVED_PANEL_FRACTION,
    ),
    handleHeaderLayout,
    handlePanelLayout,
  };
}
