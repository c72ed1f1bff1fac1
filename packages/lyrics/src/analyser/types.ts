import type { LyricLine, Token } from '@hansojeol/study';
import type { SourceLine } from '../files';
import type { LexiconEntry } from '../lexicon';

/** Why an editor should look at a word, and what else it might be. */
export interface Doubt {
  /**
   * guessed: no dictionary has the reading. heteronym: the spelling has several readings.
   * homophone: the kana spell several words. inline: the brackets may be backing vocals.
   */
  kind: 'guessed' | 'heteronym' | 'homophone' | 'inline';
  alternatives: Partial<Token>[];
}

export interface AnalysedToken extends Token {
  doubt?: Doubt;
}

export interface AnalysedLine extends LyricLine {
  tokens: AnalysedToken[];
}

export interface Analyser {
  /** `entries` are the editor's own, and win over the shipped ones. */
  analyse(lines: SourceLine[], options?: { entries?: LexiconEntry[] }): AnalysedLine[];
  /** The likely readings of a title or name, best first. What is not Japanese stays as it is. */
  readingsOf(text: string): string[];
}
