import { useQuery } from '@tanstack/react-query';
import { Link } from 'wouter';
import { looseKey } from '../../../../../catalog/nameKey';
import type { Draft } from '../../../../drafts/wire';
import { draftsQuery, searchQuery } from '../../api';
import { Notice } from '../../kit/Notice';
import { useSettled } from '../../kit/useSettled';

const MOST_SONGS = 3;

export function Duplicates({ draft }: { draft: Draft }) {
  const title = useSettled(draft.details.title);
  const { data: songs = [] } = useQuery(searchQuery(title));
  const { data: drafts = [] } = useQuery(draftsQuery);

  const lookalikes = [
    ...drafts
      .filter(
        ({ id, details }) =>
          title && id !== draft.id && looseKey(details.title) === looseKey(title),
      )
      .map(({ id, details }) => ({ ...details, href: `/drafts/${id}`, state: '작업 중' })),
    ...songs
      .filter(({ id }) => id !== draft.songId)
      .slice(0, MOST_SONGS)
      .map(song => ({
        ...song,
        href: `/songs/${song.id}`,
        state: song.hasAnalysis ? '공개 중' : '가사 비공개',
      })),
  ];
  if (lookalikes.length === 0) return null;

  return (
    <Notice tone="caution">
      <strong>비슷한 노래가 이미 있어요.</strong> 제목과 아티스트가 모두 같으면 그 노래의 가사로
      들어가요.
      <ul>
        {lookalikes.map(({ href, title, artist, state }) => (
          <li key={href}>
            <Link href={href} lang="ja">
              {title} · {artist}
            </Link>{' '}
            <span className="muted">{state}</span>
          </li>
        ))}
      </ul>
    </Notice>
  );
}
