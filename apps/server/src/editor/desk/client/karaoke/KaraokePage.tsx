import { CHAIN_NAMES, type Chain } from '@hansojeol/study';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { parseResponse } from 'hono/client';
import { useState } from 'react';
import { api } from '../api';
import { Choices } from '../kit/Choices';
import { Empty } from '../kit/Empty';
import { Field } from '../kit/Field';
import { FileButton } from '../kit/FileButton';
import { Loaded } from '../kit/Loaded';
import { Notice } from '../kit/Notice';
import { Page } from '../kit/Page';
import type { RowDecisions } from './decisions';
import { ListPreview } from './ListPreview';

export function KaraokePage() {
  const [chain, setChain] = useState<Chain>('tj');
  const [date, setDate] = useState('');
  const [picked, setPicked] = useState<{ file: File; at: number }>();
  const form = picked && { file: picked.file, chain, date: date || undefined };
  const queryKey = ['karaoke', chain, date, picked?.at];

  const preview = useQuery({
    queryKey,
    queryFn: form ? () => parseResponse(api.karaoke.preview.$post({ form })) : skipToken,
    staleTime: Infinity,
  });
  const importing = useMutation({
    mutationFn({ rows, ...upload }: NonNullable<typeof form> & { rows: RowDecisions }) {
      const decisions = Object.entries(rows).map(([chainSongNo, row]) => ({ chainSongNo, ...row }));
      return parseResponse(
        api.karaoke.import.$post({ form: { ...upload, decisions: JSON.stringify(decisions) } }),
      );
    },
    onSuccess: () => setPicked(undefined),
  });
  const done = importing.data;

  function pick(file: File) {
    importing.reset();
    setPicked({ file, at: Date.now() });
  }

  return (
    <Page
      title="노래방 신곡"
      about="목록을 올리면 먼저 미리 보여드려요. 같은 목록을 다시 가져와도 겹치지 않아요."
    >
      <div className="list-upload">
        <Choices label="노래방" names={CHAIN_NAMES} value={chain} onChange={setChain} />
        <Field label="날짜가 없는 행의 기준 날짜" type="date" value={date} onChange={setDate} />
        <FileButton onPick={pick}>목록 파일 고르기</FileButton>
      </div>
      {done && (
        <Notice tone="done">
          가져왔어요. 추가 {done.added}곡 · 변경 {done.changed}곡 · 그대로 {done.unchanged}곡 · 제외{' '}
          {done.notJapanese + done.doubtful}곡
        </Notice>
      )}
      {form ? (
        <Loaded query={preview}>
          {list => (
            <ListPreview
              key={queryKey.join()}
              name={form.file.name}
              {...list}
              call={importing}
              onConfirm={rows => importing.mutate({ ...form, rows })}
            />
          )}
        </Loaded>
      ) : (
        <Empty icon="upload">
          <p>곡번호, 곡명, 가수가 적힌 CSV, TSV, xlsx, JSON 파일을 골라 주세요.</p>
        </Empty>
      )}
    </Page>
  );
}
