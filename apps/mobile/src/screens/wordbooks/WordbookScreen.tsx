import { byUrgency, JLPT_LEVELS, type ReviewItem } from '@hansojeol/study';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Choice, type Option } from '../../components/Choice';
import { ComprehensionBar } from '../../components/ComprehensionBar';
import { EmptyState } from '../../components/EmptyState';
import { Figure } from '../../components/Figure';
import { PushedScreen } from '../../components/Screen';
import { StudyMenu } from '../../components/StudyMenu';
import { Text } from '../../components/Text';
import { useComprehension } from '../../hooks/useComprehension';
import { useFilter, useScreenSelector } from '../../hooks/useStore';
import { percentText } from '../../lib/korean';
import type { ScreenProps } from '../../navigation/routes';
import { selectWordbooks, type Wordbook } from '../../store/selectors/wordbooks';
import type { Filters } from '../../store/slices/filters';
import { RemovableWord } from './RemovableWord';
import { useAnkiExport } from './useAnkiExport';

const ORDERS: Option<Filters['wordOrder']>[] = [
  { value: 'due', label: '복습일순' },
  { value: 'level', label: '급수순' },
];

const byLevel = (a: ReviewItem, b: ReviewItem) =>
  JLPT_LEVELS.indexOf(a.jlpt) - JLPT_LEVELS.indexOf(b.jlpt) || a.markedAt - b.markedAt;

function Overview({ song, items, isStopped }: Wordbook) {
  const { navigate } = useNavigation();
  const comprehension = useComprehension(song.lemmas);
  const [order, setOrder] = useFilter('wordOrder');
  return (
    <View className="gap-3 border-b border-quiet px-4 pb-1 pt-5">
      <View className="flex-row">
        <Figure label="이해도" value={percentText(comprehension.percent)} />
        <Figure label={isStopped ? '쉬고 있는 단어' : '담은 단어'} value={`${items.length}개`} />
      </View>
      <ComprehensionBar comprehension={comprehension} />
      <View className="mt-2 flex-row gap-2">
        <Button
          look="quiet"
          label="가사 보기"
          onPress={() => navigate('Song', { songId: song.id }, { pop: true })}
          className="flex-1"
        />
        <Button
          look="tinted"
          label="연습하기"
          disabled={items.length === 0}
          onPress={() => navigate('Review', { practise: [song.id] })}
          className="flex-1"
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-between">
        <Choice look="pills" label="정렬" options={ORDERS} value={order} onChange={setOrder} />
        <Text variant="caption" tone="faint">
          왼쪽으로 밀어서 빼기
        </Text>
      </View>
    </View>
  );
}

function Words({ wordbook }: { wordbook: Wordbook }) {
  const { song, items } = wordbook;
  const [order] = useFilter('wordOrder');
  const sorted = useMemo(
    () => [...items].sort(order === 'due' ? byUrgency : byLevel),
    [items, order],
  );
  const [isMenuOpen, setMenuOpen] = useState(false);
  const exportWords = useAnkiExport();
  const more = { glyph: Ellipsis, label: '더보기', onPress: () => setMenuOpen(true) };
  const exportItem = { glyph: Share, title: 'Anki로 내보내기', onPress: () => exportWords(sorted) };

  return (
    <PushedScreen japanese title={song.title} actions={[more]}>
      <FlashList
        data={sorted}
        keyExtractor={item => item.lemma}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<Overview {...wordbook} />}
        ListEmptyComponent={
          <EmptyState
            glyph={BookOpen}
            title="담은 단어가 없어요"
            hint="가사에서 모르는 단어를 눌러 보세요."
          />
        }
        renderItem={({ item }) => <RemovableWord item={item} songId={song.id} />}
      />
      {isMenuOpen && (
        <StudyMenu
          songId={song.id}
          items={items.length > 0 ? [exportItem] : []}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </PushedScreen>
  );
}

export function WordbookScreen({ route }: ScreenProps<'Wordbook'>) {
  const wordbook = useScreenSelector(selectWordbooks).find(
    ({ song }) => song.id === route.params.songId,
  );
  return wordbook ? <Words wordbook={wordbook} /> : null;
}
