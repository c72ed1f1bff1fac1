import type { ScreenProps } from '../../navigation/routes';
import { SongLoader } from './SongLoader';
import { SongReader } from './SongReader';
import { SongWithoutLyrics } from './SongWithoutLyrics';

export function SongScreen({ route }: ScreenProps<'Song'>) {
  return (
    <SongLoader songId={route.params.songId}>
      {song => (song.hasAnalysis ? <SongReader song={song} /> : <SongWithoutLyrics song={song} />)}
    </SongLoader>
  );
}
