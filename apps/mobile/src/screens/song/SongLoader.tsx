import type { SongDetail } from '@hansojeol/study';
import type { ReactNode } from 'react';
import { useSong } from '../../api/catalog';
import { Loaded } from '../../components/Loaded';
import { PushedScreen } from '../../components/Screen';

interface Props {
  songId: string;
  children(song: SongDetail): ReactNode;
}

/** A cached song is complete, so once there is one no failed refresh is mentioned. */
export function SongLoader({ songId, children }: Props) {
  const query = useSong(songId);
  if (query.data) return children(query.data);
  return (
    <PushedScreen title="노래">
      <Loaded query={query} offlineDetail="처음 여는 노래는 연결이 필요해요." hasArtwork={false}>
        {children}
      </Loaded>
    </PushedScreen>
  );
}
