import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '../../components/Text';

const ACTIVATION_DISTANCE = 10;
const REMOVAL_DISTANCE = 96;
/** A flick counts as if it continued for this long. */
const MOMENTUM_SECONDS = 0.05;

interface Props {
  label: string;
  onRemove(): void;
  children: ReactNode;
}

/**
 * Calls `onRemove` after a swipe to the left. Gesture Handler's Swipeable is not used because it
 * mounts two gestures and four animated views for every row, which makes a list slow to open.
 */
export function SwipeToRemove({ label, onRemove, children }: Props) {
  const translateX = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  const [wasSwiped, setWasSwiped] = useState(false);

  function removeRow() {
    onRemove();
    // The list recycles this row for another item.
    translateX.set(0);
  }

  const panGesture = usePanGesture({
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => scheduleOnRN(setWasSwiped, true),
    onUpdate: ({ translationX }) => translateX.set(Math.min(0, translationX)),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const projectedX = translationX + velocityX * MOMENTUM_SECONDS;
      if (!canceled && projectedX <= -REMOVAL_DISTANCE) scheduleOnRN(removeRow);
      else translateX.set(withTiming(0));
    },
  });

  return (
    <View>
      {wasSwiped && (
        <View aria-hidden className="absolute inset-0 items-end justify-center bg-danger px-4">
          <Text variant="label" tone="action-label">
            {label}
          </Text>
        </View>
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
