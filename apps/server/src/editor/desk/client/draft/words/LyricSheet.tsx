import { Fragment } from 'react';
import type { DraftLine } from '../../../../drafts/wire';
import { keepFocus } from '../../kit/keepFocus';
import { keepInView } from '../../kit/keepInView';
import { RepeatTag } from '../RepeatTag';
import { Furigana } from './Furigana';
import { concernOf, isSamePlace, type Place } from './stops';

const CONCERN_NAMES = { missing: '뜻 없음', doubtful: '확인 필요' };

interface Props {
  lines: DraftLine[];
  selected?: Place;
  onSelect(place: Place): void;
}

/** The lyrics as a learner will see them, with the words that need a look marked. */
export const LyricSheet = ({ lines, selected, onSelect }: Props) => (
  <ol className="lines lyric-sheet scrolling" aria-label="가사" tabIndex={0}>
    {lines.map(({ text, tokens, hangul, translationKo }, line) => (
      <li key={line}>
        <div className="grow">
          <p className="sung" lang="ja">
            {tokens.map((word, token) => {
              const isSelected = isSamePlace({ line, token }, selected);
              const concern = concernOf(word);
              return (
                <Fragment key={word.charStart}>
                  {text.slice(tokens[token - 1]?.charEnd, word.charStart)}
                  <button
                    type="button"
                    tabIndex={-1}
                    ref={isSelected ? keepInView : undefined}
                    aria-label={word.surface}
                    aria-current={isSelected}
                    title={concern ? CONCERN_NAMES[concern] : word.meaningKo}
                    data-concern={concern}
                    onMouseDown={keepFocus}
                    onClick={() => onSelect({ line, token })}
                  >
                    <Furigana token={word} />
                  </button>
                </Fragment>
              );
            })}
            {text.slice(tokens.at(-1)?.charEnd)}
          </p>
          {tokens.length > 0 && <p className="caption">{hangul}</p>}
          <p className="muted">{translationKo}</p>
        </div>
        <RepeatTag lines={lines} index={line} />
      </li>
    ))}
  </ol>
);
