import { useQuery } from '@tanstack/react-query';
import { parseResponse } from 'hono/client';
import { api } from '../api';
import { Section } from '../kit/Page';
import { Rows } from '../kit/Rows';
import { SongLabel } from '../kit/SongLabel';
import { EditSongButton } from '../songs/EditSongButton';

export function RequestedSongs() {
  const songs = useQuery({
    queryKey: ['requests'],
    queryFn: () => parseResponse(api.requests.$get()),
  });
  return (
    <Section title="요청받은 노래" count={songs.data?.length}>
      <Rows query={songs} empty={['check', '기다리는 요청이 없어요.']}>
        {song => (
          <li key={song.id} className="row">
            <SongLabel song={song} />
            {song.takenDownAt && (
              <span className="tag" data-tone="danger">
                내린 노래
              </span>
            )}
            <span className="figure">{song.learners.toLocaleString('ko')}명</span>
            <EditSongButton songId={song.id} small>
              시작하기
            </EditSongButton>
          </li>
        )}
      </Rows>
    </Section>
  );
}
