import { useQuery } from '@tanstack/react-query';
import { parseResponse } from 'hono/client';
import { api } from '../api';
import { Section } from '../kit/Page';
import { Rows } from '../kit/Rows';

const HOW_TO_IMPORT = (
  <>
    <code>editor dictionary import</code>로 Yomitan 사전을 가져오면 단어를 확인할 때 뜻을 제안해요.
  </>
);

export function Dictionaries() {
  const dictionaries = useQuery({
    queryKey: ['dictionaries'],
    queryFn: () => parseResponse(api.lexicon.dictionaries.$get()),
  });

  return (
    <Section title="가져온 사전" count={dictionaries.data?.length}>
      <Rows query={dictionaries} empty={['upload', HOW_TO_IMPORT]}>
        {({ id, title, revision, attribution, words }) => (
          <li key={id} className="row">
            <span className="grow">
              <strong>{title}</strong>
              <span className="caption">{[revision, attribution].filter(Boolean).join(' · ')}</span>
            </span>
            <span className="figure">{words.toLocaleString('ko')}단어</span>
          </li>
        )}
      </Rows>
    </Section>
  );
}
