import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props<Value> {
  title: string;
  /** What one step is called: 달, 날. */
  unit: string;
  /** Null where there is nothing in that direction. */
  previous: Value | null;
  next: Value | null;
  onStep(value: Value): void;
}

export function Stepper<Value>({ title, unit, previous, next, onStep }: Props<Value>) {
  const towards = (value: Value | null) => ({
    disabled: value === null,
    onPress: () => value !== null && onStep(value),
  });
  return (
    <View className="flex-row items-center justify-center">
      <IconButton glyph={ChevronLeft} label={`이전 ${unit}`} {...towards(previous)} />
      <Text variant="item" aria-live="polite" className="shrink text-center">
        {title}
      </Text>
      <IconButton glyph={ChevronRight} label={`다음 ${unit}`} {...towards(next)} />
    </View>
  );
}
