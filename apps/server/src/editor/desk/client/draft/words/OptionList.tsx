import { isEqual } from 'es-toolkit';
import type { Word } from '../../../../drafts/wire';
import { keepFocus } from '../../kit/keepFocus';
import { useKeys } from '../../kit/useKeys';
import type { WordOption } from './wordOptions';

interface Props {
  options: WordOption[];
  /** What the form holds now. */
  word: Word;
  onChoose(word: Word): void;
}

export function OptionList({ options, word: current, onChoose }: Props) {
  useKeys(
    Object.fromEntries(
      options.map(({ word }, index) => [`Alt+Digit${index + 1}`, () => onChoose(word)]),
    ),
  );
  if (options.length === 0) return null;

  return (
    <ul className="options" aria-label="후보">
      {options.map(({ word, source }, index) => (
        <li key={index}>
          <button
            type="button"
            aria-pressed={isEqual(word, current)}
            onClick={() => onChoose(word)}
            onMouseDown={keepFocus}
          >
            <kbd>{index + 1}</kbd>
            <span className="grow">
              <span lang="ja">
                <strong>{word.lemma}</strong> <span className="muted">{word.reading}</span>
              </span>
              {[word.meaningKo, word.jlpt !== 'none' && word.jlpt].filter(Boolean).join(' · ')}
            </span>
            <span className="caption">{source}</span>
          </button>
        </li>
      ))}
    </ul>
  );
}
