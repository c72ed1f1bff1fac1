import { useMutation } from '@tanstack/react-query';
import type { DragEvent } from 'react';
import { Button } from '../../kit/Button';
import { Field } from '../../kit/Field';
import { FileButton } from '../../kit/FileButton';
import { Form } from '../../kit/Form';
import { useKeys } from '../../kit/useKeys';
import { setUnsentLyrics, useUnsentLyrics } from './unsentLyrics';

const carriesFile = (event: DragEvent) => event.dataTransfer.types.includes('Files');

interface Props {
  draftId?: string;
  initial?: string;
  bringIn(lyrics: string | File): Promise<unknown>;
}

export function LyricsForm({ draftId = 'new', initial = '', bringIn }: Props) {
  const text = useUnsentLyrics(draftId) ?? initial;
  const { mutate, isPending, error } = useMutation({
    mutationFn: bringIn,
    onSuccess: () => setUnsentLyrics(draftId, undefined),
  });
  const send = (lyrics: string | File = text) => isPending || mutate(lyrics);
  useKeys({ 'Mod+Enter': () => send() });

  function drop(event: DragEvent) {
    if (!carriesFile(event)) return;
    event.preventDefault();
    send(event.dataTransfer.files[0]);
  }

  return (
    <Form
      onSubmit={send}
      onDragOver={event => carriesFile(event) && event.preventDefault()}
      onDrop={drop}
    >
      <Field
        label="가사"
        placeholder="가사를 붙여넣거나 파일을 끌어다 놓으세요"
        hint="일반 텍스트, 원문·발음·해석 세 줄 형식, LRC, SRT, VTT를 알아서 구분해요."
        error={error?.message}
        lang="ja"
        rows={13}
        autoFocus
        value={text}
        onChange={typed => setUnsentLyrics(draftId, typed === initial ? undefined : typed)}
      />
      <div className="inline apart">
        <FileButton onPick={send}>파일 고르기</FileButton>
        <div className="inline">
          {text !== initial && (
            <Button look="text" onClick={() => setUnsentLyrics(draftId, undefined)}>
              {initial ? '수정 취소' : '비우기'}
            </Button>
          )}
          <Button look="filled" type="submit" busy={isPending} aria-keyshortcuts="Control+Enter">
            분석하기 <kbd aria-hidden>Ctrl ↵</kbd>
          </Button>
        </div>
      </div>
    </Form>
  );
}
