import { toHiragana } from '@hansojeol/lyrics/japanese';
import { isEqual, pick, uniqWith } from 'es-toolkit';
import type { DraftToken, Scope, Word } from '../../../../drafts/wire';
import type { Suggestion } from '../../../../lexicon/suggestions';

/** As many as there are digits to choose them by. */
const MOST_OPTIONS = 9;

export interface WordOption {
  word: Word;
  source: string;
}

export const wordOf = (token: Word): Word =>
  pick(token, ['reading', 'lemma', 'lemmaReading', 'meaningKo', 'jlpt']);

/** An answer is remembered for good. A choice between readings holds only where it was made. */
export function usualScope({ meaningKo, doubt }: DraftToken): Scope {
  if (!meaningKo) return 'lexicon';
  return doubt?.kind === 'guessed' ? 'song' : 'place';
}

/**
 * An uninflected word has one sound, so it is typed once. A known word's sung reading is the
 * exception: 運命 may be sung さだめ while its card keeps うんめい.
 */
export function withChanges(token: DraftToken, word: Word, changes: Partial<Word>): Word {
  const hasOneSound =
    word.lemma === token.surface && toHiragana(word.reading) === toHiragana(word.lemmaReading);
  const isGuessed = !token.meaningKo || token.doubt?.kind === 'guessed';
  const sound = changes.lemmaReading ?? (isGuessed ? changes.reading : undefined);
  const both = hasOneSound && sound !== undefined && { reading: sound, lemmaReading: sound };
  return { ...word, ...both, ...changes };
}

/** Where there is a choice: the word as it is, the analyser's alternatives, and the dictionaries'. */
export function optionsFor(token: DraftToken, suggestions: Suggestion[]): WordOption[] {
  const current = wordOf(token);
  const alternatives = (token.doubt?.alternatives ?? []).map(other => ({
    word: wordOf(withChanges(token, current, other)),
    source: '분석기',
  }));
  const listed = suggestions.map(({ source, lemma, reading, meaningKo, jlpt }) => ({
    word: withChanges(token, current, {
      lemma,
      lemmaReading: reading || current.lemmaReading,
      meaningKo: meaningKo ?? current.meaningKo,
      jlpt:
        jlpt ??
        suggestions.find(other => other.reading === reading && other.jlpt)?.jlpt ??
        current.jlpt,
    }),
    source,
  }));
  const present = token.meaningKo ? [{ word: current, source: '지금' }] : [];
  const others = [...alternatives, ...listed].filter(({ word }) => !isEqual(word, current));
  const options = others.length > 0 ? [...present, ...others] : [];
  return uniqWith(options, (a, b) => isEqual(a.word, b.word)).slice(0, MOST_OPTIONS);
}
