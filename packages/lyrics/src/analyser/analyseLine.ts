import type { Dictionary } from '../dictionary';
import type { Lexicon } from '../lexicon';
import type { Ipadic } from './lattice/ipadic';
import { segment } from './lattice/segment';
import type { Vocabulary } from './lattice/vocabulary';
import type { Context } from './morpheme';
import { applyInlineReadings } from './steps/applyInlineReadings';
import { chooseReadings } from './steps/chooseReadings';
import { groupWords } from './steps/groupWords';
import { guessCompounds } from './steps/guessCompounds';
import { guessUnknown } from './steps/guessUnknown';
import { joinCompounds } from './steps/joinCompounds';
import { joinForeignWords } from './steps/joinForeignWords';
import { joinNumbers } from './steps/joinNumbers';
import { normalise } from './steps/normalise';
import { reinterpret } from './steps/reinterpret';
import { splitCompounds } from './steps/splitCompounds';
import { toToken } from './steps/toToken';
import type { AnalysedToken } from './types';

export interface Resources {
  ipadic: Ipadic;
  vocabularies: Vocabulary[];
  lexicon: Lexicon;
  dictionary: Dictionary;
}

const STEPS = [
  joinNumbers,
  joinCompounds,
  joinForeignWords,
  reinterpret,
  chooseReadings,
  guessCompounds,
  guessUnknown,
];

/** A line's morphemes, each with its reading settled. */
export function readLine(source: string, { ipadic, vocabularies, lexicon, dictionary }: Resources) {
  const line = normalise(source);
  const context: Context = { text: line.text, lexicon, dictionary };
  const read = STEPS.reduce(
    (pieces, step) => step(pieces, context),
    segment(line.text, vocabularies, ipadic),
  );
  return { line, context, pieces: applyInlineReadings(read, line.inlineReadings, line.text) };
}

export function analyseLine(source: string, resources: Resources): AnalysedToken[] {
  const { line, context, pieces } = readLine(source, resources);
  return groupWords(splitCompounds(pieces, context)).map(word =>
    toToken(word, source, line, context),
  );
}
