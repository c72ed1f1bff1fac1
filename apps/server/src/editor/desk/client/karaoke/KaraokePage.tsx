import { CHAIN_NAMES, checkUploadSize, type Chain } from '@hansojeol/study';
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

/**
 * The file is sent again with each preview and with the import. A browser fails to send one that
 * has since changed on disk, so the page keeps a copy.
 */
async function copyToMemory(file: File): Promise<File> {
  checkUploadSize('releaseList', file.size);
  return new File([await file.arrayBuffer()], file.name);
}

export function KaraokePage() {
  const [chain, setChain] = useState<Chain>('tj');
  const [date, setDate] = useState('');
  const selection = useMutation({ mutationFn: copyToMemory });
  const form = selection.data && { file: selection.data, chain, date: date || undefined };
  const queryKey = ['karaoke', chain, date, selection.submittedAt];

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
    onSuccess: selection.reset,
  });
  const done = importing.data;

  function selectFile(file: File) {
    importing.reset();
    selection.mutate(file);
  }

  return (
    <Page
      title="노래방 신곡"
      about="목록을 올리면 먼저 미리 보여드려요. 같은 목록을 다시 가져와도 겹치지 않아요."
    >
      <div className="list-upload">
        <Choices label="노래방" names={CHAIN_NAMES} value={chain} onChange={setChain} />
        <Field label="날짜가 없는 행의 기준 날짜" type="date" value={date} onChange={setDate} />
        <FileButton onPick={selectFile}>목록 파일 고르기</FileButton>
      </div>
      {selection.error && <Notice tone="danger">{selection.error.message}</Notice>}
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
