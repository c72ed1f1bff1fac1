import type { Jlpt } from '@hansojeol/study';
import { View } from 'react-native';
import { levelText } from '../lib/korean';
import { Text } from './Text';

export function LevelTag({ level }: { level: Jlpt }) {
  return (
    <View className="rounded-full bg-quiet px-2 py-0.5">
      <Text variant="micro" weight="semibold" tone="muted">
        {levelText(level)}
      </Text>
    </View>
  );
}
