import type { Dictionary } from '../dictionary';
import type { Lexicon } from '../lexicon';
import type { Ipadic } from './lattice/ipadic';
import { segment } from './lattice/segment';
import type { Vocabulary } from './lattice/vocabulary';
import type { Context } from './morpheme';
import { applyInlineReadings } from './readings/applyInlineReadings';
import { chooseReadings } from './readings/chooseReadings';
import { groupWords } from './tokens/groupWords';
import { guessCompounds } from './compounds/guessCompounds';
import { guessUnknown } from './readings/guessUnknown';
import { joinCompounds } from './compounds/joinCompounds';
import { joinForeignWords } from './compounds/joinForeignWords';
import { joinNumbers } from './compounds/joinNumbers';
import { normalise } from './normalise';
import { reinterpret } from './readings/reinterpret';
import { splitCompounds } from './compounds/splitCompounds';
import { toToken } from './tokens/toToken';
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
