import {
  cardId,
  comprehensionOf,
  eligibleLemmas,
  hasMarkedWords,
  type SongDetail,
} from '@hansojeol/study';
import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { MenuItem } from '../../components/Menu';
import { StudyMenu } from '../../components/StudyMenu';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { knowEveryWord } from '../../store/actions/songs';

export function SongMenu({ song, onClose }: { song: SongDetail; onClose(): void }) {
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const { tables } = useAppSelector(state => state.study);
  const songId = song.id;
  const isStarted = tables.study.has(songId);
  const mayKnowAll =
    comprehensionOf(tables, eligibleLemmas(song.lines)).grade === 'gold' &&
    !tables.card.has(cardId({ kind: 'song', refId: songId, grade: 'gold' })) &&
    !hasMarkedWords(tables, songId);

  const items: (MenuItem | false)[] = [
    {
      glyph: ListChecks,
      title: '단어 목록에서 고르기',
      onPress: () => navigate('SongWords', { songId }),
    },
    isStarted && {
      glyph: BookOpen,
      title: '단어장 열기',
      onPress: () => navigate('Wordbook', { songId }, { pop: true }),
    },
    mayKnowAll && {
      glyph: BadgeCheck,
      title: '모든 단어를 알아요',
      caption: '이 노래의 골드 카드를 받아요.',
      onPress: () => dispatch(knowEveryWord(song)),
    },
  ];
  return (
    <StudyMenu songId={songId} items={items.filter(item => item !== false)} onClose={onClose} />
  );
}
