import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSongSearch } from '../../api/catalog';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { NOT_READY, SongRow } from '../../components/SongRow';

export const SEARCH_NEEDS_CONNECTION = '검색하려면 연결이 필요해요.';

const TYPING_PAUSE_MS = 120;

function useAfterPause(text: string) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

export function SearchResults({ query, onOpen }: { query: string; onOpen(): void }) {
  const { navigate } = useNavigation();
  const search = useSongSearch(useAfterPause(query));

  function open(songId: string) {
    Keyboard.dismiss();
    onOpen();
    navigate('Song', { songId });
  }

  return (
    <Loaded query={search} offlineDetail={SEARCH_NEEDS_CONNECTION}>
      {songs =>
        songs.length === 0 ? (
          <EmptyState
            glyph={SearchX}
            title="찾는 노래가 없어요"
            hint="한글 발음이나 초성, 아티스트 이름으로도 찾아보세요."
          />
        ) : (
          songs.map(song => (
            <SongRow
              key={song.id}
              song={song}
              isDimmed={!song.hasAnalysis}
              caption={song.hasAnalysis ? undefined : NOT_READY}
              onPress={() => open(song.id)}
            />
          ))
        )
      }
    </Loaded>
  );
}
