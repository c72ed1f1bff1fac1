import { CHAIN_NAMES } from '@hansojeol/study';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'wouter';
import { useHistoryState } from 'wouter/use-browser-location';
import { Loaded } from '../kit/Loaded';
import { Notice } from '../kit/Notice';
import { Page, Section, WindowTitle } from '../kit/Page';
import { Artwork } from '../kit/SongLabel';
import { GENRE_NAMES, momentText } from '../kit/wording';
import { EditSongButton } from './EditSongButton';
import { songQuery } from './songQuery';
import { TakeDown } from './TakeDown';
import { Versions } from './Versions';

export function SongPage({ id }: { id: string }) {
  const query = useQuery(songQuery(id));
  const published = useHistoryState<{ version: number } | null>();
  const song = query.data;
  if (!song) {
    return (
      <Page title="노래">
        <Loaded query={query}>{() => null}</Loaded>
      </Page>
    );
  }
  const numbers = song.karaoke.map(
    ({ chain, chainSongNo }) => `${CHAIN_NAMES[chain]} ${chainSongNo}`,
  );

  return (
    <main className="page">
      <WindowTitle>{song.title}</WindowTitle>
      <header className="inline song-heading">
        <Artwork url={song.artworkUrl} />
        <div className="grow">
          <h1 lang="ja">{song.title}</h1>
          <p className="muted" lang="ja">
            {song.artist}
          </p>
          <p className="caption">{[GENRE_NAMES[song.genre], ...numbers].join(' · ')}</p>
        </div>
        <EditSongButton songId={id} look="filled">
          {song.versions.length > 0 ? '고치기' : '가사 넣기'}
        </EditSongButton>
      </header>
      {published?.version === song.lyricsVersion && (
        <Notice tone="done" actions={<Link href="/">다음 할 일 보기</Link>}>
          공개했어요. 학습자에게는 다음에 접속할 때 반영돼요.
        </Notice>
      )}
      {song.takenDownAt && (
        <Notice tone="caution">
          {momentText(song.takenDownAt)}에 내린 노래예요. 버전을 골라 다시 공개할 수 있어요.
        </Notice>
      )}
      <Versions song={song} />
      {song.rightsNote && (
        <Section title="권리 메모">
          <p className="muted as-typed">{song.rightsNote}</p>
        </Section>
      )}
      {song.hasAnalysis && <TakeDown id={id} />}
    </main>
  );
}
