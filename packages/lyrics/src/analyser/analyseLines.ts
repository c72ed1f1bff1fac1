import type { Dictionary } from '../dictionary';
import type { Lexicon } from '../lexicon';
import type { Ipadic } from './lattice/ipadic';
import { segmentLine } from './lattice/segment';
import { cacheSpellings, clearIfFull, type Vocabulary } from './lattice/vocabulary';
import type { Context, Piece } from './morpheme';
import { applyInlineReadings } from './readings/applyInlineReadings';
import { chooseReadings } from './readings/chooseReadings';
import { groupWords } from './tokens/groupWords';
import { guessCompounds } from './compounds/guessCompounds';
import { guessUnknown } from './readings/guessUnknown';
import { joinCompounds } from './compounds/joinCompounds';
import { joinForeignWords } from './compounds/joinForeignWords';
import { joinNumbers } from './compounds/joinNumbers';
import { normalise, type NormalisedLine } from './normalise';
import { reinterpret } from './readings/reinterpret';
import { splitCompounds } from './compounds/splitCompounds';
import type { Step } from './step';
import { createToken } from './tokens/createToken';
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

interface LineState {
  source: string;
  line: NormalisedLine;
  context: Context;
  pieces: Piece[];
}

/** One step covers all lines before the next starts, so its code and tables stay in the CPU cache. */
function applyStep(step: Step, states: LineState[]): void {
  for (const state of states) state.pieces = step(state.pieces, state.context);
}

/** Each line's morphemes, with their readings settled. */
export function readLines(sources: string[], resources: Resources): LineState[] {
  const { ipadic, vocabularies, lexicon, dictionary } = resources;
  const states = sources.map((source): LineState => {
    const line = normalise(source);
    const context = { text: line.text, lexicon, dictionary };
    return { source, line, context, pieces: [] };
  });
  for (const vocabulary of vocabularies) {
    clearIfFull(vocabulary);
    for (const { line } of states) cacheSpellings(vocabulary, line.text);
  }
  for (const state of states) state.pieces = segmentLine(state.line.text, vocabularies, ipadic);
  for (const step of STEPS) applyStep(step, states);
  for (const state of states)
    state.pieces = applyInlineReadings(state.pieces, state.line.inlineReadings, state.line.text);
  return states;
}

/** The tokens of each distinct line in `sources`. */
export function analyseLines(
  sources: string[],
  resources: Resources,
): Map<string, AnalysedToken[]> {
  const states = readLines([...new Set(sources)], resources);
  applyStep(splitCompounds, states);
  return new Map(
    states.map(({ source, line, context, pieces }) => [
      source,
      groupWords(pieces, context.lexicon).map(word => createToken(word, source, line, context)),
    ]),
  );
}
