import { sum } from 'es-toolkit/math';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import Animated, { scrollTo, useAnimatedRef, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

/** The sung line rests this far down the view, under the line before it. */
const RESTING_FRACTION = 0.25;
const OWN_SCROLL_MS = 1200;

/** Keeps the sung line in view until the learner scrolls by hand. */
export function useFollowing(sungLine: number | null, isTracking: boolean) {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const isAnimated = !useReducedMotion();
  const heights = useRef({ view: 0, overview: 0, lines: [] as number[] }).current;
  const ownScrollUntil = useRef(0);
  const [isFollowing, setFollowing] = useState(true);
  const resume = useCallback(() => setFollowing(true), []);

  useEffect(() => {
    ownScrollUntil.current = Date.now() + OWN_SCROLL_MS;
    resume();
  }, [isTracking, resume]);

  useEffect(() => {
    if (!isFollowing || sungLine === null) return;
    const top = heights.overview + sum(heights.lines.slice(0, sungLine).filter(Boolean));
    const y = Math.max(0, top - heights.view * RESTING_FRACTION);
    ownScrollUntil.current = Date.now() + OWN_SCROLL_MS;
    scheduleOnUI(() => {
      'worklet';
      scrollTo(ref, 0, y, isAnimated);
    });
  }, [sungLine, isFollowing, isAnimated, heights, ref]);

  const measure = (part: 'view' | 'overview') => (event: LayoutChangeEvent) => {
    heights[part] = event.nativeEvent.layout.height;
  };

  return {
    isPaused: isTracking && !isFollowing,
    resume,
    onOverviewLayout: measure('overview'),
    onLineHeight: useCallback(
      (index: number, height: number) => void (heights.lines[index] = height),
      [heights],
    ),
    scrollProps: {
      ref,
      onLayout: measure('view'),
      onScrollBeginDrag: () => setFollowing(false),
      // A wheel, a keyboard and a screen reader scroll without dragging.
      onScroll: () => Date.now() > ownScrollUntil.current && setFollowing(false),
      scrollEventThrottle: 100,
    },
  };
}
