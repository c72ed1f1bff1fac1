import { BRACKETED_KANA } from '@hansojeol/lyrics/japanese';
import { Fragment, useState } from 'react';
import type { DraftToken } from '../../../../drafts/wire';
import { Button } from '../../kit/Button';

/** Between characters, where kana in brackets count as one. */
const cutsIn = (text: string) =>
  [...text.matchAll(new RegExp(`${BRACKETED_KANA.source}|\\P{M}`, 'gu'))]
    .map(({ index }) => index)
    .slice(1);

interface Props {
  token: DraftToken;
  next?: DraftToken;
  onEdit(edit: { type: 'split'; offset: number } | { type: 'merge' | 'reset' }): void;
}

/** Changes where a word begins and ends. */
export function Boundaries({ token: { written }, next, onEdit }: Props) {
  const [isSplitting, setSplitting] = useState(false);
  const cuts = cutsIn(written);

  return (
    <div className="button-row">
      <Button
        small
        disabled={cuts.length === 0}
        aria-expanded={isSplitting}
        onClick={() => setSplitting(!isSplitting)}
      >
        나누기
      </Button>
      <Button small disabled={!next} onClick={() => onEdit({ type: 'merge' })}>
        뒷말과 합치기
      </Button>
      <Button small onClick={() => onEdit({ type: 'reset' })}>
        이 줄 다시 분석
      </Button>
      {isSplitting && (
        <div className="cuts" role="group" aria-label="나눌 자리" lang="ja">
          {written.slice(0, cuts[0])}
          {cuts.map((offset, nth) => (
            <Fragment key={offset}>
              <button
                type="button"
                aria-label={`${written.slice(0, offset)} 뒤에서 나누기`}
                autoFocus={nth === 0}
                onClick={() => onEdit({ type: 'split', offset })}
              >
                /
              </button>
              {written.slice(offset, cuts[nth + 1])}
            </Fragment>
          ))}
        </div>
      )}
    </div>
  );
}
