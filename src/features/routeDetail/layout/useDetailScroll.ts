import { type RefObject, useCallback, useRef, useState } from 'react';
import { type FlatList, type LayoutChangeEvent } from 'react-native';
import {
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { clamp } from '@core/math';

import type { RouteItem } from '../routeItems';

/** Within these shares of the screen's height, the map leaves room for the whole overview. */
const MIN_MAP_HEIGHT_RATIO = 0.35;
const MAX_MAP_HEIGHT_RATIO = 0.395;

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface DetailScroll {
  mapHeight: number;
  scrollOffset: SharedValue<number>;
  listProps: {
    ref: RefObject<FlatList<RouteItem> | null>;
    onLayout: LayoutHandler;
    onScroll: ScrollHandlerProcessed;
  };
  handleOverviewLayout: LayoutHandler;
  /** Shows the whole overview, and as much of the map above it as fits. */
  scrollToOverview: () => void;
}

/** While `hasSelection`, the overview is kept in view when its height changes. */
export function useDetailScroll(hasSelection: boolean): DetailScroll {
  const screenHeight = useSafeAreaFrame().height;
  const [availableHeight, setAvailableHeight] = useState(screenHeight);
  const mapHeight = Math.round(
    clamp(
      availableHeight,
      screenHeight * MIN_MAP_HEIGHT_RATIO,
      screenHeight * MAX_MAP_HEIGHT_RATIO,
    ),
  );
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<RouteItem>>(null);
  const listHeightRef = useRef(0);
  const overviewHeightRef = useRef(0);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const scrollToOverview = useCallback(() => {
    const offset = Math.max(0, mapHeight + overviewHeightRef.current - listHeightRef.current);
    listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }, [isMotionReduced, mapHeight]);

  function updateAvailableHeight(): void {
    if (listHeightRef.current === 0) return;
    setAvailableHeight(listHeightRef.current - overviewHeightRef.current);
  }

  return {
    mapHeight,
    scrollOffset,
    listProps: {
      ref: listRef,
      onLayout(event) {
        listHeightRef.current = event.nativeEvent.layout.height;
        updateAvailableHeight();
      },
      onScroll: handleScroll,
    },
    handleOverviewLayout(event) {
      overviewHeightRef.current = event.nativeEvent.layout.height;
      if (hasSelection) scrollToOverview();
      else updateAvailableHeight();
    },
    scrollToOverview,
  };
}
