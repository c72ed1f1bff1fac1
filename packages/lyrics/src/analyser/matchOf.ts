import { memoize } from 'es-toolkit/function/memoize';
import { lookUp, type Match, type PartOfSpeech } from '../lexicon';
import { memoizePerMorpheme } from './memoizePerMorpheme';
import { POTENTIAL_VERB, type Morpheme } from './morpheme';

const NOUNS: PartOfSpeech[] = ['noun', 'suru-noun', 'na-adjective', 'pronoun'];

/** IPADIC's tags in the lexicon's terms. The first row that matches counts. */
const PARTS_OF_SPEECH: [RegExp, PartOfSpeech[]][] = [
  [/^助詞,接続助詞/, ['conjunctive-particle', 'particle']],
  [/^助詞,終助詞/, ['final-particle', 'particle']],
  [/^助詞/, ['particle', 'final-particle', 'conjunctive-particle']],
  [/助動詞/, ['auxiliary', 'final-particle']],
  [/^動詞/, ['irregular-verb']],
  [/^形容詞/, ['i-adjective']],
  [/^副詞/, ['adverb']],
  [/^連体詞/, ['adnominal']],
  [/^接続詞/, ['conjunction', 'adverb']],
  [/^接頭詞/, ['prefix']],
  [/^名詞,接尾,助数詞/, ['counter', 'suffix', 'noun']],
  [/^名詞,接尾/, ['suffix', ...NOUNS]],
  [/^名詞,代名詞/, ['pronoun', 'noun']],
  [/^名詞,数/, ['numeral', 'noun']],
  [/^名詞,固有名詞/, ['name']],
  [/^名詞,サ変/, ['suru-noun', ...NOUNS]],
  [/^名詞.*形容動詞/, ['na-adjective', ...NOUNS]],
  [/^名詞/, NOUNS],
];

const convertTag = memoize(
  (tag: string): PartOfSpeech[] =>
    PARTS_OF_SPEECH.find(([pattern]) => pattern.test(tag))?.[1] ?? ['interjection'],
);

/** Words that IPADIC tags as dependent nouns and the lexicon lists as grammar. */
const GRAMMATICAL_NOUNS = new Map<string, PartOfSpeech[]>([
  ['の', ['particle']],
  ['ん', ['particle']],
  ['ン', ['particle']],
  ['もん', ['final-particle']],
]);

function getPartsOfSpeech({ spelling, base, tag, conjugation }: Morpheme): PartOfSpeech[] {
  if (tag.startsWith('動詞')) {
    if (conjugation.startsWith('一段')) return ['ichidan'];
    if (/^[五四]段/.test(conjugation)) return ['godan'];
  }
  if (spelling === 'みたい' && tag.startsWith('名詞')) return ['auxiliary'];
  if (tag === '助動詞' && (base === 'ない' || base === '無い')) return ['i-adjective'];
  return (tag.startsWith('名詞,非自立') && GRAMMATICAL_NOUNS.get(spelling)) || convertTag(tag);
}

/** The lexicon's answer for a morpheme. */
export const matchOf = memoizePerMorpheme((lexicon, morpheme): Match | undefined => {
  const { spelling, base, baseReading, tag, conjugation } = morpheme;
  const isDerived =
    conjugation === POTENTIAL_VERB || (tag === '動詞,非自立' && /^[切き]れる$/.test(base));
  // なら and で are forms of だ with meanings of their own.
  const entry =
    morpheme.entry ??
    (tag === '助動詞' && lexicon.spelled(spelling).find(({ pos }) => pos === 'auxiliary'));
  if (entry) return { entry, others: [], forms: [] };
  const pos = getPartsOfSpeech(morpheme);
  return lookUp(lexicon, { spelling: base, reading: baseReading, pos, isDerived });
});
