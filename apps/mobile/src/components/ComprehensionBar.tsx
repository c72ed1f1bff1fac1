import { GRADE_LOOKS } from '@hansojeol/design/card';
import type { Comprehension } from '@hansojeol/study';
import { View } from 'react-native';
import { Meter } from './Meter';
import { Text } from './Text';

function progressText({ total, understood, next }: Comprehension) {
  const known = `${total}단어 중 ${understood}개를 알아요`;
  return next ? `${known} · ${GRADE_LOOKS[next.grade].name}까지 ${next.wordsNeeded}개` : known;
}

interface Props {
  comprehension: Comprehension;
  /** Shown in place of the progress towards the next grade. */
  prompt?: string;
}

export function ComprehensionBar({ comprehension, prompt }: Props) {
  const { percent, growingPercent } = comprehension;
  return (
    <View className="gap-1.5">
      <Meter percent={percent ?? 0} growingPercent={growingPercent} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" tone="muted">
          {prompt ?? progressText(comprehension)}
        </Text>
        {growingPercent > 0 && (
          <View aria-hidden className="flex-row items-center gap-1">
            <View className="size-2 rounded-full bg-reward" />
            <Text variant="caption" tone="faint">
              외우는 중
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
