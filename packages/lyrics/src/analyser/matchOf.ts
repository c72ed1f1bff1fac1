import { lookUp, type Lexicon, type Match, type PartOfSpeech } from '../lexicon';
import { describe, POTENTIAL_VERB, type Morpheme } from './morpheme';

const NOUNS: PartOfSpeech[] = ['noun', 'suru-noun', 'na-adjective', 'pronoun'];

/** A morpheme's description in the lexicon's terms. The first row that matches counts. */
const PARTS_OF_SPEECH: [RegExp, PartOfSpeech[]][] = [
  [/^[のんン] 名詞,非自立/, ['particle']],
  [/^もん 名詞,非自立/, ['final-particle']],
  [/ 助動詞.* [な無]い$/, ['i-adjective']],
  [/ 助詞,接続助詞/, ['conjunctive-particle', 'particle']],
  [/ 助詞,終助詞/, ['final-particle', 'particle']],
  [/ 助詞/, ['particle', 'final-particle', 'conjunctive-particle']],
  [/助動詞|^みたい 名詞/, ['auxiliary', 'final-particle']],
  [/ 動詞.* [五四]段/, ['godan']],
  [/ 動詞.* 一段/, ['ichidan']],
  [/ 動詞/, ['irregular-verb']],
  [/ 形容詞/, ['i-adjective']],
  [/ 副詞/, ['adverb']],
  [/ 連体詞/, ['adnominal']],
  [/ 接続詞/, ['conjunction', 'adverb']],
  [/ 接頭詞/, ['prefix']],
  [/ 名詞,接尾,助数詞/, ['counter', 'suffix', 'noun']],
  [/ 名詞,接尾/, ['suffix', ...NOUNS]],
  [/ 名詞,代名詞/, ['pronoun', 'noun']],
  [/ 名詞,数/, ['numeral', 'noun']],
  [/ 名詞,固有名詞/, ['name']],
  [/ 名詞,サ変/, ['suru-noun', ...NOUNS]],
  [/ 名詞.*形容動詞/, ['na-adjective', ...NOUNS]],
  [/ 名詞/, NOUNS],
];

/** Remembers an answer for each morpheme and lexicon, because the same morphemes recur. */
export function perMorpheme<Answer, Rest extends unknown[]>(
  answer: (lexicon: Lexicon, morpheme: Morpheme, ...rest: Rest) => Answer,
): typeof answer {
  const byLexicon = new WeakMap<Lexicon, WeakMap<Morpheme, { value: Answer }>>();
  return (lexicon, morpheme, ...rest) => {
    let answers = byLexicon.get(lexicon);
    if (!answers) byLexicon.set(lexicon, (answers = new WeakMap()));
    let known = answers.get(morpheme);
    if (!known) answers.set(morpheme, (known = { value: answer(lexicon, morpheme, ...rest) }));
    return known.value;
  };
}

/** The lexicon's answer for a morpheme. */
export const matchOf = perMorpheme((lexicon, morpheme): Match | undefined => {
  const { spelling, base, baseReading, tag, conjugation } = morpheme;
  const isDerived =
    conjugation === POTENTIAL_VERB || (tag === '動詞,非自立' && /^[切き]れる$/.test(base));
  // なら and で are forms of だ with meanings of their own.
  const entry =
    morpheme.entry ??
    (tag === '助動詞' && lexicon.spelled(spelling).find(({ pos }) => pos === 'auxiliary'));
  if (entry) return { entry, others: [], forms: [] };
  const description = describe(morpheme);
  const pos = PARTS_OF_SPEECH.find(([pattern]) => pattern.test(description))?.[1] ?? [
    'interjection',
  ];
  return lookUp(lexicon, { spelling: base, reading: baseReading, pos, isDerived });
});
