import { minBy } from 'es-toolkit';
import { GAP, uninflected, type Candidate, type Piece } from '../morpheme';
import { CLASS, type Ipadic } from './ipadic';
import { OMITTED, respellingsOf, type Respelling } from './respellings';
import { PAUSE, unlistedAt } from './unlisted';
import type { Prefix, Vocabulary } from './vocabulary';

/** The cheapest way to read the line up to the end of one candidate. */
interface Path {
  candidate: Candidate;
  rivals: Candidate[];
  end: number;
  cost: number;
  previous: Path | undefined;
}

const edge = (kind: number, cost: number): Candidate => ({
  morpheme: uninflected('', '', GAP),
  left: kind,
  right: kind,
  cost,
});
const LINE_START: Path = {
  candidate: edge(CLASS.edge, 0),
  rivals: [],
  end: 0,
  cost: 0,
  previous: undefined,
};
const LINE_ENDS = PAUSE.map(([kind, cost]) => edge(kind, cost));

/** No neighbour makes up for being this much dearer than the best path to the same place. */
const BEAM = 14_000;

/** A respelled word never bites into a loanword: なドリンク holds no など. */
const INTO_KATAKANA = /^[ぁ-ゖ]+[ァ-ヴ][ァ-ヴー]+$/;

function piecesOf(last: Path | undefined): Piece[] {
  const pieces: Piece[] = [];
  for (let path = last; path?.previous; path = path.previous) {
    const { candidate, rivals, end, previous } = path;
    pieces.push({ morpheme: candidate.morpheme, start: previous.end, end, rivals });
  }
  return pieces.reverse();
}

/** Cuts a line into its likeliest morphemes and gaps, by Viterbi search with IPADIC's costs. */
export function segment(line: string, vocabularies: Vocabulary[], { connection }: Ipadic): Piece[] {
  const respellings = respellingsOf(line);
  const endingAt: Path[][] = [[LINE_START]];

  function cheapest(
    paths: Path[],
    candidate: Candidate,
    rivals: Candidate[],
    end: number,
    extraCost: number,
  ): Path {
    let [cost, previous] = [Infinity, LINE_START];
    for (const path of paths) {
      const through = path.cost + connection(path.candidate.right, candidate.left);
      if (through < cost) {
        cost = through;
        previous = path;
      }
    }
    return { candidate, rivals, end, cost: cost + candidate.cost + extraCost, previous };
  }

  function addWords(
    paths: Path[],
    start: number,
    vocabulary: Vocabulary,
    { text, cost, only }: Respelling,
  ) {
    let prefix: Prefix | null = vocabulary.start();
    let applies = text === line;
    for (let at = start; prefix && at < line.length; at++) {
      const character = text.charAt(at);
      applies ||= character !== line[at];
      if (character !== OMITTED || at === start || line[at] === OMITTED)
        prefix = vocabulary.extend(prefix, character);
      if (!prefix?.candidates.length || !applies) continue;
      if (text !== line && INTO_KATAKANA.test(line.slice(start, at + 2))) continue;
      for (const candidate of prefix.candidates) {
        if (only && !only.test(candidate.morpheme.tag)) continue;
        const { surcharge } = candidate;
        const extra =
          surcharge && !surcharge.exceptBefore.test(text.slice(at + 1)) ? surcharge.cost : 0;
        (endingAt[at + 1] ??= []).push(
          cheapest(paths, candidate, prefix.candidates, at + 1, cost + extra),
        );
      }
    }
  }

  for (let start = 0; start < line.length; start++) {
    const arrived = endingAt[start];
    if (!arrived) continue;
    const limit = arrived.reduce((least, { cost }) => Math.min(least, cost), Infinity) + BEAM;
    const paths = arrived.filter(({ cost }) => cost <= limit);
    for (const vocabulary of vocabularies) {
      for (const respelling of respellings) addWords(paths, start, vocabulary, respelling);
    }
    for (const candidate of unlistedAt(line, start)) {
      const end = start + candidate.morpheme.spelling.length;
      (endingAt[end] ??= []).push(cheapest(paths, candidate, [], end, 0));
    }
  }

  const whole = LINE_ENDS.map(end =>
    cheapest(endingAt[line.length] ?? [], end, [], line.length, 0),
  );
  return piecesOf(minBy(whole, ({ cost }) => cost)?.previous);
}
