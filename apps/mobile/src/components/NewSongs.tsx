import { useNavigation } from '@react-navigation/native';
import { useNewSongs } from '../api/catalog';
import { RowGroup } from './Row';
import { SongRow } from './SongRow';

/** A suggestion only, so it is simply absent until it has loaded. */
export function NewSongs({ most }: { most?: number }) {
  const { navigate } = useNavigation();
  const songs = useNewSongs().data?.slice(0, most) ?? [];
  return (
    songs.length > 0 && (
      <RowGroup title="새로 올라온 노래">
        {songs.map(song => (
          <SongRow
            key={song.id}
            song={song}
            onPress={() => navigate('Song', { songId: song.id })}
          />
        ))}
      </RowGroup>
    )
  );
}
