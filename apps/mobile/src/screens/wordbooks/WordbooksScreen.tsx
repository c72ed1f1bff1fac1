import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import BookOpen from 'lucide-react-native/icons/book-open';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { Figure } from '../../components/Figure';
import { NothingYet } from '../../components/NothingYet';
import { TabScreen } from '../../components/Screen';
import { WordbookRow } from '../../components/WordbookRow';
import { useScreenSelector } from '../../hooks/useStore';
import { selectWordbooks } from '../../store/selectors/wordbooks';
import { selectItems } from '../../store/selectors/words';
import { useAnkiExport } from './useAnkiExport';

export function WordbooksScreen() {
  const { navigate } = useNavigation();
  const wordbooks = useScreenSelector(selectWordbooks);
  const items = useScreenSelector(selectItems);
  const exportWords = useAnkiExport();
  const exportAll = {
    glyph: Share,
    label: '모든 단어를 Anki로 내보내기',
    onPress: () => exportWords(items),
  };

  const totals = (
    <View className="mb-1.5 flex-row border-b border-quiet px-4 pb-4 pt-2">
      <Figure label="노래" value={`${wordbooks.length}곡`} />
      <Figure label="담은 단어" value={`${items.length}개`} />
      <Figure
        label="외운 단어"
        value={`${items.filter(item => item.state === 'known').length}개`}
      />
    </View>
  );

  return (
    <TabScreen title="단어장" actions={items.length > 0 ? [exportAll] : []}>
      {wordbooks.length === 0 ? (
        <NothingYet
          glyph={BookOpen}
          title="아직 단어장이 없어요"
          hint="가사에서 모르는 단어를 담으면 노래마다 단어장이 생겨요."
        />
      ) : (
        <FlashList
          data={wordbooks}
          keyExtractor={({ song }) => song.id}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={totals}
          renderItem={({ item }) => (
            <WordbookRow
              wordbook={item}
              onPress={() => navigate('Wordbook', { songId: item.song.id })}
            />
          )}
        />
      )}
    </TabScreen>
  );
}
