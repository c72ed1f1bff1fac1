import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Dialog } from '../../kit/Dialog';
import { Field } from '../../kit/Field';
import type { DraftSession } from '../draftSession';
import { translateAll } from './translate';

interface Props {
  initial: string;
  session: DraftSession;
  onClose(): void;
}

export function BlockDialog({ initial, session, onClose }: Props) {
  const [block, setBlock] = useState(initial);
  const fill = useMutation({
    mutationFn: async () => session.edit(({ lines }) => ({ lines: translateAll(lines, block) })),
    onSuccess: onClose,
  });

  return (
    <Dialog
      title="해석 한꺼번에 붙여넣기"
      confirm="채우기"
      onConfirm={fill.mutate}
      onClose={onClose}
    >
      <Field
        label="노래 전체의 해석"
        hint="한 줄에 하나씩, 부르는 순서대로 넣어 주세요. 지금 있는 해석은 바뀌어요."
        error={fill.error?.message}
        rows={12}
        value={block}
        onChange={setBlock}
      />
    </Dialog>
  );
}
