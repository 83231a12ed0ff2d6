import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { clamp } from '@core/math';

const SNAP_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

/** Vertical travel in dp before a touch becomes a drag, and before a drag changes the height. */
const DRAG_ACTIVATION_OFFSET = 8;
const MIN_SWIPE_OFFSET = 32;

interface PanelExpansion {
  isExpanded: boolean;
  /** Also true while the panel is moving. */
  areDetailsVisible: boolean;
  /** From 0, collapsed, to 1, expanded. */
  expansion: SharedValue<number>;
  dragGesture: PanGesture;
  toggleExpansion: () => void;
}

export function usePanelExpansion(detailsHeight: number): PanelExpansion {
  const [isExpanded, setIsExpanded] = useState(false);
  const [motion, setMotion] = useState<'none' | 'dragging' | 'snapping'>('none');
  const expansion = useSharedValue(0);

  useEffect(() => {
    if (motion !== 'snapping') return;
    const timer = setTimeout(() => setMotion('none'), SNAP_TIMING.duration);
    return () => clearTimeout(timer);
  }, [motion, isExpanded]);

  function snapPanel(shouldExpand: boolean): void {
    setIsExpanded(shouldExpand);
    setMotion('snapping');
    expansion.set(withTiming(shouldExpand ? 1 : 0, SNAP_TIMING));
  }

  const dragGesture = Gesture.Pan()
    .withTestId('follow-panel-drag')
    .runOnJS(true)
    .activeOffsetY([-DRAG_ACTIVATION_OFFSET, DRAG_ACTIVATION_OFFSET])
    .onStart(() => setMotion('dragging'))
    .onUpdate(({ translationY }) => {
      if (detailsHeight === 0) return;
      expansion.set(clamp((isExpanded ? 1 : 0) - translationY / detailsHeight, 0, 1));
    })
    .onEnd(({ translationY }) =>
      snapPanel(Math.abs(translationY) < MIN_SWIPE_OFFSET ? isExpanded : translationY < 0),
    );

  return {
    isExpanded,
    areDetailsVisible: isExpanded || motion !== 'none',
    expansion,
    dragGesture,
    toggleExpansion: () => snapPanel(!isExpanded),
  };
}
