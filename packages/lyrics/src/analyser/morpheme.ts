import type { Dictionary } from '../dictionary';
import type { Lexicon, LexiconEntry } from '../lexicon';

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
  /** Managed by `memoizePerMorpheme`. */
  cache?: { owner: Morpheme; lexiconId: symbol; results: unknown[] };
}

/** A morpheme with its price, and the classes by which IPADIC prices its neighbours. */
export interface Candidate {
  morpheme: Morpheme;
  left: number;
  right: number;
  cost: number;
  /** A further cost, unless the sticky `exception` matches at the morpheme's end offset. */
  surcharge?: { cost: number; exception: RegExp };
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
export const POTENTIAL_VERB = '一段・可能';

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
  cache: undefined,
});

export const candidateOf = (morpheme: Morpheme, kind: number, cost: number): Candidate => ({
  morpheme,
  left: kind,
  right: kind,
  cost,
  surcharge: undefined,
});

export const is = (piece: Piece | undefined, tag: RegExp) =>
  !!piece && tag.test(piece.morpheme.tag);

/** What rule tables match: 読め 動詞,自立 五段・マ行 命令ｅ 読む. */
export const describe = ({ spelling, tag, conjugation, form, base }: Morpheme) =>
  `${spelling} ${tag} ${conjugation} ${form} ${base}`;

/** Sets every field, so that all pieces share one hidden class. */
export const createPiece = (
  morpheme: Morpheme,
  start: number,
  end: number,
  rivals: Candidate[] = [],
  readBy?: Piece['readBy'],
): Piece => ({ morpheme, start, end, rivals, readBy, sung: undefined });

export const replaceMorpheme = (
  { start, end, rivals }: Piece,
  morpheme: Morpheme,
  readBy?: Piece['readBy'],
) => createPiece(morpheme, start, end, rivals, readBy);

/** One piece in the place of several. */
export const spanning = (pieces: Piece[], morpheme: Morpheme): Piece =>
  createPiece(morpheme, pieces[0]?.start ?? 0, pieces.at(-1)?.end ?? 0);

export const spellingOf = (pieces: Piece[]) =>
  pieces.reduce((text, piece) => text + piece.morpheme.spelling, '');
export const readingOf = (pieces: Piece[]) =>
  pieces.reduce((text, piece) => text + piece.morpheme.reading, '');
