import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { parseResponse } from 'hono/client';
import { useState } from 'react';
import { api } from '../api';
import { Page, Section } from '../kit/Page';
import { Rows } from '../kit/Rows';
import { SearchBox } from '../kit/SearchBox';
import { useSettled } from '../kit/useSettled';
import { Dictionaries } from './Dictionaries';
import { EntryRow } from './EntryRow';

const entriesQuery = (q: string) =>
  queryOptions({
    queryKey: ['lexicon', 'entries', q],
    queryFn: () => parseResponse(api.lexicon.entries.$get({ query: { q } })),
    placeholderData: keepPreviousData,
  });

export function LexiconPage() {
  const [typed, setTyped] = useState('');
  const query = useSettled(typed);
  const { total = 0 } = useQuery(entriesQuery(query)).data ?? {};
  const entries = useQuery({ ...entriesQuery(query), select: found => found.entries });
  const shown = entries.data?.length ?? 0;

  return (
    <Page
      title="사전"
      about="여기 있는 답은 기본 사전보다 먼저 쓰여요. 고쳐도 이미 공개한 노래는 바뀌지 않아요."
    >
      <SearchBox label="단어, 읽는 법, 뜻으로 찾기" value={typed} onChange={setTyped} />
      <Section title="우리 사전" count={total}>
        <Rows
          query={entries}
          empty={
            query
              ? ['search', '찾는 단어가 없어요.']
              : ['book', '초안에서 뜻이 없는 단어에 답하면 여기에 모여요.']
          }
        >
          {entry => <EntryRow key={entry.id} entry={entry} />}
        </Rows>
        {total > shown && (
          <p className="caption">최근 {shown}개만 보여요. 나머지는 검색해 주세요.</p>
        )}
      </Section>
      <Dictionaries />
    </Page>
  );
}
