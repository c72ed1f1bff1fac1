import { JLPT_LEVELS, type Jlpt } from '@hansojeol/study';

export const PARTS_OF_SPEECH = [
  'noun',
  'suru-noun',
  'pronoun',
  'godan',
  'ichidan',
  'irregular-verb',
  'i-adjective',
  'na-adjective',
  'adverb',
  'adnominal',
  'conjunction',
  'interjection',
  'prefix',
  'suffix',
  'counter',
  'numeral',
  'expression',
  'name',
  'particle',
  'conjunctive-particle',
  'final-particle',
  'auxiliary',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export interface LexiconEntry {
  lemma: string;
  /** In hiragana. */
  reading: string;
  /** Other spellings with the same reading. */
  variants: string[];
  pos: PartOfSpeech;
  jlpt: Jlpt;
  meaningKo: string;
}

export const spellingsOf = (entry: LexiconEntry) => [entry.lemma, ...entry.variants];

export const hasSpelling = (entry: LexiconEntry, spelling: string) =>
  entry.lemma === spelling || entry.variants.includes(spelling);

export const isVerb = (pos: PartOfSpeech) =>
  pos === 'godan' || pos === 'ichidan' || pos === 'irregular-verb';

export const inflects = (pos: PartOfSpeech) => isVerb(pos) || pos === 'i-adjective';

export const isGrammar = (pos: PartOfSpeech) =>
  pos === 'particle' ||
  pos === 'conjunctive-particle' ||
  pos === 'final-particle' ||
  pos === 'auxiliary';

export const isAffix = (pos: PartOfSpeech) =>
  pos === 'prefix' || pos === 'suffix' || pos === 'counter';

/** 0 for N5, up to 5 for a word with no level. */
export const difficultyOf = (entry: LexiconEntry) => JLPT_LEVELS.indexOf(entry.jlpt);
