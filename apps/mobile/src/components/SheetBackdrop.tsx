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
  isOpen: boolean;
  topInset: number;
  /** From -1 when the sheet is closed to 0 when it is open. */
  animatedIndex: SharedValue<number>;
  onPress(): void;
}

export function SheetBackdrop({ isOpen, topInset, animatedIndex, onPress }: Props) {
  const fadeInOpacity = useSharedValue(0);
  useEffect(() => {
    if (isOpen) fadeInOpacity.set(withTiming(MAX_OPACITY));
  }, [isOpen, fadeInOpacity]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, fadeInOpacity.get()], 'clamp'),
  }));

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { top: topInset, backgroundColor: 'black' }, animatedStyle]}
    >
      {isOpen && <Pressable role="button" aria-label="닫기" onPress={onPress} className="flex-1" />}
    </Animated.View>
  );
}
