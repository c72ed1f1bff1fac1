import { View } from 'react-native';
import { useComprehension } from '../hooks/useComprehension';
import { percentText } from '../lib/korean';
import type { Wordbook } from '../store/selectors/wordbooks';
import { Emblem } from './Emblem';
import { SongRow } from './SongRow';
import { Text } from './Text';

export function WordbookRow({ wordbook, onPress }: { wordbook: Wordbook; onPress(): void }) {
  const { song, items, isStopped } = wordbook;
  const { percent, grade } = useComprehension(song.lemmas);
  const caption = `단어 ${items.length}개${isStopped ? ' · 학습 중단' : ''}`;
  return (
    <SongRow song={song} caption={caption} isDimmed={isStopped} onPress={onPress}>
      <View className="flex-row items-center gap-1.5">
        {grade && !isStopped && <Emblem grade={grade} size={20} />}
        <Text variant="item" tone={isStopped ? 'faint' : 'ink'} className="min-w-9 text-right">
          {percentText(percent)}
        </Text>
      </View>
    </SongRow>
  );
}
