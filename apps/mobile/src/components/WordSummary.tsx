import type { Jlpt } from '@hansojeol/study';
import { View } from 'react-native';
import { LevelTag } from './LevelTag';
import { Text } from './Text';

interface Props {
  lemma: string;
  reading?: string;
  meaningKo?: string;
  jlpt?: Jlpt;
}

/** A word in a list: its spelling, reading and level on one line, and its meaning beneath. */
export function WordSummary({ lemma, reading, meaningKo, jlpt }: Props) {
  return (
    <View className="flex-1 gap-0.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text japanese variant="title">
          {lemma}
        </Text>
        {reading !== lemma && (
          <Text japanese variant="caption" tone="muted">
            {reading}
          </Text>
        )}
        {jlpt && <LevelTag level={jlpt} />}
      </View>
      <Text tone="muted">{meaningKo}</Text>
    </View>
  );
}
