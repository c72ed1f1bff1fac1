import { useMutation } from '@tanstack/react-query';
import type { DragEvent } from 'react';
import { Button } from '../../kit/Button';
import { Field } from '../../kit/Field';
import { FileButton } from '../../kit/FileButton';
import { Form } from '../../kit/Form';
import { useKeys } from '../../kit/useKeys';
import { useUnsentText } from '../../kit/useUnsentText';

const carriesFile = (event: DragEvent) => event.dataTransfer.types.includes('Files');

interface Props {
  draftId?: string;
  initial?: string;
  bringIn(lyrics: string | File): Promise<unknown>;
}

export function LyricsForm({ draftId = 'new', initial = '', bringIn }: Props) {
  const { text, setText, forget } = useUnsentText(draftId, initial);
  const { mutate, isPending, error } = useMutation({ mutationFn: bringIn, onSuccess: forget });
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
        onChange={setText}
      />
      <div className="inline apart">
        <FileButton onPick={send}>파일 고르기</FileButton>
        <Button look="filled" type="submit" busy={isPending} aria-keyshortcuts="Control+Enter">
          분석하기 <kbd aria-hidden>Ctrl ↵</kbd>
        </Button>
      </div>
    </Form>
  );
}
