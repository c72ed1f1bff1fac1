import { useCallback, useEffect, useRef, useState } from 'react';
import Animated, { scrollTo, useAnimatedRef, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { getLineOffset, type LyricLayout } from './lyricLayout';

/** The sung line rests this far down the viewport, under the line before it. */
const RESTING_FRACTION = 0.25;
/** Scroll events within this time of an automatic scroll are not the learner's. */
const AUTO_SCROLL_TIMEOUT_MS = 1200;

/** Keeps the sung line in view until the learner scrolls by hand. */
export function useFollowing(layout: LyricLayout, sungLine: number | null, isTracking: boolean) {
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const isAnimated = !useReducedMotion();
  const autoScrollDeadline = useRef(0);
  const lastContentHeight = useRef(0);
  const [isFollowing, setFollowing] = useState(true);
  const resume = useCallback(() => setFollowing(true), []);
  const pause = () => setFollowing(false);

  useEffect(() => {
    autoScrollDeadline.current = Date.now() + AUTO_SCROLL_TIMEOUT_MS;
    resume();
  }, [isTracking, resume]);

  useEffect(() => {
    if (!isFollowing || sungLine === null) return;
    const margin = layout.viewportHeight * RESTING_FRACTION;
    const offset = Math.max(0, getLineOffset(layout, sungLine) - margin);
    autoScrollDeadline.current = Date.now() + AUTO_SCROLL_TIMEOUT_MS;
    scheduleOnUI(() => {
      'worklet';
      scrollTo(scrollView, 0, offset, isAnimated);
    });
  }, [sungLine, isFollowing, isAnimated, layout, scrollView]);

  // A keyboard and a screen reader scroll without dragging. So does a change of content height.
  function handleScroll(contentHeight: number) {
    const wasResized = contentHeight !== lastContentHeight.current;
    lastContentHeight.current = contentHeight;
    if (!wasResized && Date.now() > autoScrollDeadline.current) pause();
  }

  return { scrollView, isPaused: isTracking && !isFollowing, pause, resume, handleScroll };
}
