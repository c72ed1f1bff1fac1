import { useMutation } from '@tanstack/react-query';
import { parseResponse } from 'hono/client';
import { useLocation } from 'wouter';
import { prepareUpload } from '../../api';
import { Button } from '../../kit/Button';
import { Notice } from '../../kit/Notice';
import { Problem } from '../../kit/Problem';
import type { StepProps } from '../draftSession';
import { draftApi } from '../openSession';
import { StepPage } from '../StepPage';
import { pathTo } from '../steps';
import { LyricsForm } from './LyricsForm';

export function LyricsStep({ draft, session }: StepProps) {
  const [, navigate] = useLocation();
  const param = { id: draft.id };
  const isEmpty = draft.lines.length === 0;
  const written = draft.lines.map(line => line.written).join('\n');
  const undo = useMutation({
    mutationFn: () =>
      session.change(revision =>
        parseResponse(draftApi.lyrics.undo.$post({ param, json: { revision } })),
      ),
  });

  async function replaceLyrics(lyrics: string | File) {
    const upload = prepareUpload('lyrics', lyrics);
    await session.change(revision =>
      parseResponse(draftApi.lyrics.$put({ param, query: { revision: String(revision) } }, upload)),
    );
    if (isEmpty) navigate(pathTo(draft, 'details'));
  }

  return (
    <StepPage
      title={isEmpty ? '먼저 가사를 넣어 주세요' : '가사 고치기'}
      about="고치거나 새로 붙여넣어도, 그대로인 줄의 단어와 해석과 싱크는 남아요."
    >
      {draft.canUndoLyrics && (
        <Notice
          tone="done"
          actions={
            <Button small busy={undo.isPending} onClick={() => undo.mutate()}>
              되돌리기
            </Button>
          }
        >
          가사 {draft.lines.length}줄을 새로 가져왔어요.
          <Problem error={undo.error} />
        </Notice>
      )}
      <LyricsForm key={written} draftId={draft.id} initial={written} bringIn={replaceLyrics} />
    </StepPage>
  );
}
