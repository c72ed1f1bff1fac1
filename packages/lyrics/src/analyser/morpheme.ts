import { memoize } from 'es-toolkit';
import type { Dictionary } from '../dictionary';
import { lookUp, type Lexicon, type LexiconEntry, type Match, type PartOfSpeech } from '../lexicon';

/** The smallest unit that IPADIC knows: a word, a stem or an ending. */
export interface Morpheme {
  /** As a dictionary would write it: ずっと for ずーっと. */
  spelling: string;
  /** In hiragana. Empty while unknown. */
  reading: string;
  base: string;
  baseReading: string;
  /** IPADIC's part of speech, as in 名詞,接尾,助数詞. */
  tag: string;
  conjugation: string;
  form: string;
  /** Set once it is certain which entry this is. */
  entry?: LexiconEntry;
}

/** A morpheme with its price, and the classes by which IPADIC prices its neighbours. */
export interface Candidate {
  morpheme: Morpheme;
  left: number;
  right: number;
  cost: number;
}

/** A morpheme at its place in the normalised line. */
export interface Piece {
  morpheme: Morpheme;
  start: number;
  end: number;
  /** Everything that has the same spelling, cheapest first. */
  rivals: Candidate[];
  /** What settled the reading, where it was not simply the likeliest. */
  readBy?: 'context' | 'author' | 'guess';
  /** An author's reading that is not the word's own. */
  sung?: string;
}

/** What the steps know about a line. */
export interface Context {
  text: string;
  lexicon: Lexicon;
  dictionary: Dictionary;
}

export const GAP = '記号';
export const NOUN = '名詞,一般';
export const NUMERAL = '名詞,数';
export const UNKNOWN = '名詞,未知';

export const uninflected = (
  spelling: string,
  reading: string,
  tag: string,
  entry?: LexiconEntry,
): Morpheme => ({
  spelling,
  reading,
  base: spelling,
  baseReading: reading,
  tag,
  conjugation: '',
  form: '',
  entry,
});

export const is = (piece: Piece | undefined, tag: RegExp) =>
  !!piece && tag.test(piece.morpheme.tag);

/** One piece in the place of several. */
export const spanning = (pieces: Piece[], morpheme: Morpheme): Piece => ({
  morpheme,
  start: pieces[0]?.start ?? 0,
  end: pieces.at(-1)?.end ?? 0,
  rivals: [],
});

export const spellingOf = (pieces: Piece[]) =>
  pieces.reduce((text, piece) => text + piece.morpheme.spelling, '');
export const readingOf = (pieces: Piece[]) =>
  pieces.reduce((text, piece) => text + piece.morpheme.reading, '');

const NOUNS: PartOfSpeech[] = ['noun', 'suru-noun', 'na-adjective', 'pronoun'];

/** IPADIC's tag and conjugation in the lexicon's terms. The first row that matches counts. */
const PARTS_OF_SPEECH: [RegExp, PartOfSpeech[]][] = [
  [/^助詞,接続助詞/, ['conjunctive-particle', 'particle']],
  [/^助詞,終助詞/, ['final-particle', 'particle']],
  [/^助詞/, ['particle', 'final-particle', 'conjunctive-particle']],
  [/助動詞/, ['auxiliary', 'final-particle']],
  [/^動詞.* [五四]段/, ['godan']],
  [/^動詞.* 一段/, ['ichidan']],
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

const partsOfSpeech = memoize(
  (kind: string): PartOfSpeech[] =>
    PARTS_OF_SPEECH.find(([pattern]) => pattern.test(kind))?.[1] ?? ['interjection'],
);

const matches = new WeakMap<Lexicon, WeakMap<Morpheme, Match | undefined>>();

/** The lexicon's answer for a morpheme, remembered because the same ones recur. */
export function matchOf(lexicon: Lexicon, morpheme: Morpheme): Match | undefined {
  const { entry, base, baseReading, tag, conjugation } = morpheme;
  if (entry) return { entry, others: [], forms: [] };
  const known = matches.get(lexicon) ?? new WeakMap<Morpheme, Match | undefined>();
  if (!known.has(morpheme)) {
    const pos = partsOfSpeech(`${tag} ${conjugation}`);
    known.set(morpheme, lookUp(lexicon, { spelling: base, reading: baseReading, pos }));
    matches.set(lexicon, known);
  }
  return known.get(morpheme);
}
