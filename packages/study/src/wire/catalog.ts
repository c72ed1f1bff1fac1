import { string } from 'yup';
import { isStorable } from './fields';

/** Easiest first. */
export const JLPT_LEVELS = ['N5', 'N4', 'N3', 'N2', 'N1', 'none'] as const;
export type Jlpt = (typeof JLPT_LEVELS)[number];

export const GENRES = ['jpop', 'anime', 'vocaloid', 'other'] as const;
export type Genre = (typeof GENRES)[number];

export const CHAINS = ['tj', 'ky'] as const;
export type Chain = (typeof CHAINS)[number];

export type Script = 'hiragana' | 'katakana' | 'kanji' | 'mixed';

/** In UTF-16 units. A published song stays inside these, so any of its words can be marked. */
export const SONG_LIMITS = {
  lines: 400,
  lineLength: 500,
  translationLength: 1000,
  readingLength: 2000,
  meaningLength: 200,
  nameLength: 300,
  lemmas: 3000,
};

/** `rt` is the reading printed over `ruby`; kana has none. */
export interface FuriganaSegment {
  ruby: string;
  rt?: string;
}

export interface Token {
  surface: string;
  /** The headword that a learner studies, in NFC. */
  lemma: string;
  /** How the surface is sung. */
  reading: string;
  /** How the headword is read in a dictionary. */
  lemmaReading: string;
  meaningKo: string;
  jlpt: Jlpt;
  script: Script;
  /** UTF-16 offsets into the line, end exclusive. */
  charStart: number;
  charEnd: number;
  isParticle: boolean;
  furigana: FuriganaSegment[];
  /** The steps from lemma to surface, in Korean: 가능, 부정, 과거. */
  forms: string[];
}

/** Text between tokens (punctuation, spaces, English) is shown but cannot be tapped. */
export interface LyricLine {
  text: string;
  translationKo: string;
  hangul: string;
  startMs: number | null;
  endMs: number | null;
  tokens: Token[];
}

export interface KaraokeNumber {
  chain: Chain;
  chainSongNo: string;
}

export interface Song {
  id: string;
  title: string;
  artist: string;
  artistId: string;
  /** A path on the server. */
  artworkUrl: string | null;
  videoId: string | null;
  genre: Genre;
  hasAnalysis: boolean;
  externalTrackId: string | null;
  karaoke: KaraokeNumber[];
  /** Rises whenever anything in the song's detail changes. */
  revision: number;
}

export interface SongDetail extends Song {
  lines: LyricLine[];
  /** Korean 훈음 of the kanji in the song's lemmas: 約 → 맺을 약. */
  kanji: Record<string, string>;
}

export const MAX_QUERY_LENGTH = 100;

/** For a query that is already trimmed. Its length counts code points. */
export const querySchema = string()
  .strict()
  .required('검색어를 입력해 주세요.')
  .test(
    'length',
    `검색어는 ${MAX_QUERY_LENGTH}자까지 입력할 수 있어요.`,
    query => [...query].length <= MAX_QUERY_LENGTH,
  )
  .test('storable', '검색할 수 없는 문자가 들어 있어요.', isStorable);

/** How many songs one revision check may name. */
export const MAX_REVISION_CHECK = 1000;
