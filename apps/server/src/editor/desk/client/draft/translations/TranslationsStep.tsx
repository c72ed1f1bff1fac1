import { SONG_LIMITS } from '@hansojeol/study';
import { useRef, useState, type ClipboardEvent } from 'react';
import { Button } from '../../kit/Button';
import { Form } from '../../kit/Form';
import type { StepProps } from '../draftSession';
import { RepeatTag } from '../RepeatTag';
import { StepPage } from '../StepPage';
import { BlockDialog } from './BlockDialog';
import { firstSungAt, translate } from './translate';

export function TranslationsStep({ draft: { lines }, session }: StepProps) {
  const [block, setBlock] = useState<string>();
  const list = useRef<HTMLOListElement>(null);
  const firstEmpty = lines.findIndex(line => !line.translationKo && line.tokens.length > 0);

  function focusAfter(index: number) {
    const next = lines.findIndex(
      (_, other) => other > index && firstSungAt(lines, other) === other,
    );
    list.current?.querySelectorAll('input')[next]?.focus();
  }

  function catchBlock(event: ClipboardEvent) {
    const pasted = event.clipboardData.getData('text').trim();
    if (!/[\r\n]/.test(pasted)) return;
    event.preventDefault();
    setBlock(pasted);
  }

  return (
    <StepPage
      title="해석"
      about="반복되는 줄은 한 번만 쓰면 돼요. Enter를 누르면 다음 줄로 가요."
      action={<Button onClick={() => setBlock('')}>한꺼번에 붙여넣기</Button>}
    >
      <ol className="lines translations" ref={list} onPaste={catchBlock}>
        {lines.map(({ text, translationKo }, index) => (
          <li key={index}>
            <p className="inline wrap" lang="ja">
              {text} <RepeatTag lines={lines} index={index} />
            </p>
            <Form onSubmit={() => focusAfter(index)}>
              <input
                aria-label={`${index + 1}번째 줄 해석`}
                autoFocus={index === firstEmpty}
                maxLength={SONG_LIMITS.translationLength}
                value={translationKo}
                onChange={({ target }) =>
                  session.edit(draft => ({ lines: translate(draft.lines, text, target.value) }))
                }
              />
            </Form>
          </li>
        ))}
      </ol>
      {block !== undefined && (
        <BlockDialog initial={block} session={session} onClose={() => setBlock(undefined)} />
      )}
    </StepPage>
  );
}
