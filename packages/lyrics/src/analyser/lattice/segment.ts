import { minBy } from 'es-toolkit';
import {
  candidateOf,
  createPiece,
  GAP,
  uninflected,
  type Candidate,
  type Piece,
} from '../morpheme';
import { CLASS, type Ipadic } from './ipadic';
import { OMITTED, listRespellings, type Respelling } from './respellings';
import { PAUSE, unlistedAt } from './unlisted';
import type { Prefix, Vocabulary } from './vocabulary';

/** The cheapest way to read the line up to the end of one candidate. */
interface Path extends Pick<Candidate, 'morpheme' | 'right' | 'cost'> {
  rivals: Candidate[];
  end: number;
  previous: Path | undefined;
}

const EDGE = uninflected('', '', GAP);
const LINE_START: Path = {
  morpheme: EDGE,
  right: CLASS.edge,
  rivals: [],
  end: 0,
  cost: 0,
  previous: undefined,
};
const LINE_ENDS = PAUSE.map(([kind, cost]) => candidateOf(EDGE, kind, cost));

/** No neighbour makes up for being this much dearer than the best path to the same place. */
const BEAM = 11_000;

/** A respelled word never bites into a loanword: なドリンク holds no など. */
const INTO_KATAKANA = /^[ぁ-ゖ]+[ァ-ヴ][ァ-ヴー]+$/;

function piecesOf(last: Path | undefined): Piece[] {
  const pieces: Piece[] = [];
  for (let path = last; path?.previous; path = path.previous) {
    const { morpheme, rivals, end, previous } = path;
    pieces.push(createPiece(morpheme, previous.end, end, rivals));
  }
  return pieces.reverse();
}

/** The paths that end at each offset of a line, and the cost of the cheapest there. */
interface Lattice {
  line: string;
  endingAt: Path[][];
  leastAt: number[];
  connection: Ipadic['connection'];
}

function addPath(
  lattice: Lattice,
  paths: Path[],
  candidate: Candidate,
  rivals: Candidate[],
  end: number,
  extraCost: number,
) {
  let arrival = Infinity;
  let previous = LINE_START;
  for (const path of paths) {
    const through = path.cost + lattice.connection(path.right, candidate.left);
    if (through < arrival) {
      arrival = through;
      previous = path;
    }
  }
  const cost = arrival + candidate.cost + extraCost;
  const least = Math.min(lattice.leastAt[end] ?? cost, cost);
  lattice.leastAt[end] = least;
  if (cost <= least + BEAM)
    lattice.endingAt[end]?.push({
      morpheme: candidate.morpheme,
      right: candidate.right,
      rivals,
      end,
      cost,
      previous,
    });
}

function getSurcharge({ surcharge }: Candidate, text: string, end: number): number {
  if (!surcharge) return 0;
  surcharge.exception.lastIndex = end;
  return surcharge.exception.test(text) ? 0 : surcharge.cost;
}

function addWords(
  lattice: Lattice,
  paths: Path[],
  start: number,
  vocabulary: Vocabulary,
  { text, cost, only }: Respelling,
) {
  // A stretched vowel belongs to the word before it: 手ぇ + 出す.
  if (text[start] === OMITTED) return;
  const { line } = lattice;
  let prefix: Prefix | null = vocabulary.start();
  // A respelling adds only the words that it changes.
  let applies = !cost;
  for (let end = start + 1; prefix && end <= line.length; end++) {
    const unit = text.charCodeAt(end - 1);
    const isChanged = unit !== line.charCodeAt(end - 1);
    applies ||= isChanged;
    const isOmitted = isChanged && text[end - 1] === OMITTED;
    if (!isOmitted) prefix = vocabulary.extend(prefix, unit);
    if (!prefix?.contenders.length || !applies) continue;
    if (cost && INTO_KATAKANA.test(line.slice(start, end + 1))) continue;
    for (const candidate of prefix.contenders) {
      if (only && !only.test(candidate.morpheme.tag)) continue;
      const extra = getSurcharge(candidate, text, end);
      if (extra < Infinity)
        addPath(lattice, paths, candidate, prefix.candidates, end, cost + extra);
    }
  }
}

/** Cuts a line into its likeliest morphemes and gaps, by Viterbi search with IPADIC's costs. */
export function segment(line: string, vocabularies: Vocabulary[], { connection }: Ipadic): Piece[] {
  const respellings = listRespellings(line);
  const lattice: Lattice = { line, endingAt: [[LINE_START]], leastAt: [0], connection };
  const { endingAt, leastAt } = lattice;
  while (endingAt.length < line.length + 2) endingAt.push([]);

  for (let start = 0; start < line.length; start++) {
    const least = leastAt[start];
    if (least === undefined) continue;
    const paths = endingAt[start]?.filter(({ cost }) => cost <= least + BEAM) ?? [];
    for (const vocabulary of vocabularies) {
      for (const respelling of respellings) addWords(lattice, paths, start, vocabulary, respelling);
    }
    const isRead = (leastAt[start + 1] ?? Infinity) < least + BEAM;
    for (const candidate of unlistedAt(line, start, isRead)) {
      addPath(lattice, paths, candidate, [], start + candidate.morpheme.spelling.length, 0);
    }
  }

  for (const end of LINE_ENDS)
    addPath(lattice, endingAt[line.length] ?? [], end, [], line.length + 1, 0);
  return piecesOf(minBy(endingAt.at(-1) ?? [], ({ cost }) => cost)?.previous);
}
