import { useState } from 'react';
import { Button } from '../../kit/Button';
import { Field } from '../../kit/Field';
import { Form } from '../../kit/Form';
import type { Timing } from './useTiming';

const SECONDS = /^[+-]?(\d{1,3}(\.\d*)?|\.\d+)$/;

interface Props {
  timing: Timing;
  lineCount: number;
  onDone(): void;
}

export function ShiftForm({ timing, lineCount, onDone }: Props) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const hasLine = timing.cursor < lineCount;

  function shift() {
    const seconds = typed.normalize('NFKC').trim();
    const isNumber = SECONDS.test(seconds);
    setError(isNumber ? undefined : '2.5나 -1처럼 숫자로 써 주세요.');
    if (!isNumber) return;
    timing.shift(Math.round(Number(seconds) * 1000));
    onDone();
  }

  return (
    <Form className="stack shift" onSubmit={shift}>
      <Field
        label={`${hasLine ? `${timing.cursor + 1}번` : '고른'} 줄부터 끝까지 옮길 시간(초)`}
        placeholder="늦추려면 2.5, 당기려면 -1"
        error={error}
        value={typed}
        onChange={setTyped}
      />
      <div className="button-row">
        <Button small type="submit" disabled={!hasLine}>
          옮기기
        </Button>
        <Button small disabled={!timing.canUndo} onClick={timing.undo}>
          실행 취소 <kbd aria-hidden>Ctrl Z</kbd>
        </Button>
      </div>
    </Form>
  );
}
