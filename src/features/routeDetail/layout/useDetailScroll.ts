import { type RefObject, useCallback, useRef } from 'react';
import { type FlatList, type LayoutChangeEvent } from 'react-native';
import {
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { RouteItem } from '../routeItems';

/** On a typical phone, this leaves room for the name, the figures and the chart. */
const MAP_HEIGHT_RATIO = 0.395;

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
  const mapHeight = Math.round(useSafeAreaFrame().height * MAP_HEIGHT_RATIO);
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

  return {
    mapHeight,
    scrollOffset,
    listProps: {
      ref: listRef,
      onLayout(event) {
        listHeightRef.current = event.nativeEvent.layout.height;
      },
      onScroll: handleScroll,
    },
    handleOverviewLayout(event) {
      overviewHeightRef.current = event.nativeEvent.layout.height;
      if (hasSelection) scrollToOverview();
    },
    scrollToOverview,
  };
}
