import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { parseResponse } from 'hono/client';
import { useState } from 'react';
import { Link } from 'wouter';
import { api, searchQuery } from '../api';
import { Icon } from '../kit/Icon';
import { Page, Section } from '../kit/Page';
import { Rows } from '../kit/Rows';
import { SearchBox } from '../kit/SearchBox';
import { SongLabel } from '../kit/SongLabel';
import { useSettled } from '../kit/useSettled';

export function SongsPage() {
  const [typed, setTyped] = useState('');
  const query = useSettled(typed);
  const found = useQuery({ ...searchQuery(query), placeholderData: keepPreviousData });
  const recent = useQuery({ queryKey: ['songs'], queryFn: () => parseResponse(api.songs.$get()) });

  return (
    <Page title="노래" about="공개한 노래를 고치거나, 이전 버전으로 되돌리거나, 내릴 수 있어요.">
      <SearchBox label="제목이나 아티스트로 찾기" value={typed} onChange={setTyped} />
      <Section title={query ? '검색 결과' : '최근에 공개한 노래'}>
        <Rows
          query={query ? found : recent}
          empty={
            query
              ? ['search', '찾는 노래가 없어요. 다른 표기로 찾아보세요.']
              : ['note', '아직 공개한 노래가 없어요.']
          }
        >
          {song => (
            <li key={song.id}>
              <Link href={`/songs/${song.id}`} className="row">
                <SongLabel song={song} />
                {!song.hasAnalysis && <span className="tag">가사 비공개</span>}
                <Icon name="forward" />
              </Link>
            </li>
          )}
        </Rows>
      </Section>
    </Page>
  );
}
