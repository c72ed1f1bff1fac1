import { WORD_FAULT_NAMES } from '@hansojeol/study';
import { useMutation, useQuery } from '@tanstack/react-query';
import { parseResponse } from 'hono/client';
import { api } from '../api';
import { Button } from '../kit/Button';
import { Section } from '../kit/Page';
import { Problem } from '../kit/Problem';
import { Rows } from '../kit/Rows';
import { EditSongButton } from '../songs/EditSongButton';

export function ReportedWords() {
  const words = useQuery({
    queryKey: ['reports'],
    queryFn: () => parseResponse(api.reports.$get()),
  });
  const dismiss = useMutation({
    mutationFn: (json: { songId: string; lemma: string }) => api.reports.$delete({ json }),
    onSuccess: () => words.refetch(),
  });

  return (
    <Section title="신고받은 단어" count={words.data?.length}>
      <Problem error={dismiss.error} />
      <Rows query={words} empty={['check', '살펴볼 신고가 없어요.']}>
        {({ songId, lemma, title, artist, faults, learners }) => (
          <li key={songId + lemma} className="row">
            <span className="grow">
              <span className="inline wrap">
                <strong lang="ja" className="headword">
                  {lemma}
                </strong>
                {faults.map(fault => (
                  <span key={fault} className="tag">
                    {WORD_FAULT_NAMES[fault]}
                  </span>
                ))}
              </span>
              <span className="caption" lang="ja">
                {title} · {artist}
              </span>
            </span>
            <span className="figure">{learners.toLocaleString('ko')}명</span>
            <Button look="text" small onClick={() => dismiss.mutate({ songId, lemma })}>
              문제없음
            </Button>
            <EditSongButton songId={songId} lemma={lemma} small>
              고치기
            </EditSongButton>
          </li>
        )}
      </Rows>
    </Section>
  );
}
