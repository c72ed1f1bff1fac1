import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const MAX_OPACITY = 0.55;

interface Props {
  topInset: number;
  /** From -1 when the sheet is closed to 0 when it is open. */
  animatedIndex: SharedValue<number>;
  onPress(): void;
}

export function SheetBackdrop({ topInset, animatedIndex, onPress }: Props) {
  const fadeInOpacity = useSharedValue(0);
  useEffect(() => fadeInOpacity.set(withTiming(MAX_OPACITY)), [fadeInOpacity]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, fadeInOpacity.get()], 'clamp'),
  }));

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { top: topInset, backgroundColor: 'black' }, animatedStyle]}
    >
      <Pressable role="button" aria-label="닫기" onPress={onPress} className="flex-1" />
    </Animated.View>
  );
}
