import { useNavigation } from '@react-navigation/native';
import { NewSongs } from '../../components/NewSongs';
import { RowGroup } from '../../components/Row';
import { WordbookRow } from '../../components/WordbookRow';
import { useScreenSelector } from '../../hooks/useStore';
import { selectWordbooks } from '../../store/selectors/wordbooks';

const MOST_SONGS = 5;

export function ContinueSongs() {
  const { navigate } = useNavigation();
  const recent = useScreenSelector(selectWordbooks)
    .slice(0, MOST_SONGS)
    .filter(({ isStopped }) => !isStopped);

  if (recent.length === 0) return <NewSongs most={MOST_SONGS} />;
  return (
    <RowGroup title="이어서 공부하기">
      {recent.map(wordbook => (
        <WordbookRow
          key={wordbook.song.id}
          wordbook={wordbook}
          onPress={() => navigate('Song', { songId: wordbook.song.id })}
        />
      ))}
    </RowGroup>
  );
}
