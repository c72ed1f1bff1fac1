import { NO_NODE, ROOT_NODE } from '../../dictionary/trie';
import { isCommonKanjiUnit, isHiraganaUnit } from '../../japanese';
import {
  candidateOf,
  createPiece,
  GAP,
  uninflected,
  type Candidate,
  type Piece,
} from '../morpheme';
import { CLASS, CLASS_COUNT, type Ipadic } from './ipadic';
import { OMITTED, listRespellings, type Respelling } from './respellings';
import { PAUSE, listUnlisted } from './unlisted';
import { extendPrefix, getFirstContender, type Vocabulary } from './vocabulary';

/** The cheapest way to read the line up to the end of one candidate. */
interface Path extends Pick<Candidate, 'morpheme' | 'right' | 'cost'> {
  rivals: Candidate[];
  end: number;
  previous: Path | undefined;
  /** The path that was added before this one with the same `end`. */
  sibling: Path | undefined;
}

const EDGE = uninflected('', '', GAP);
const LINE_START: Path = {
  morpheme: EDGE,
  right: CLASS.edge,
  rivals: [],
  end: 0,
  cost: 0,
  previous: undefined,
  sibling: undefined,
};
const LINE_ENDS = PAUSE.map(([kind, cost]) => candidateOf(EDGE, kind, cost));

const OMITTED_UNIT = OMITTED.charCodeAt(0);

/** No neighbour makes up for being this much dearer than the best path to the same place. */
const BEAM = 11_000;

/** A respelled word never bites into a loanword: なドリンク holds no など. */
const INTO_KATAKANA = /^[ぁ-ゖ]+[ァ-ヴ][ァ-ヴー]+$/;

function listPieces(last: Path | undefined): Piece[] {
  const pieces: Piece[] = [];
  for (let path = last; path?.previous; path = path.previous) {
    const { morpheme, rivals, end, previous } = path;
    pieces.push(createPiece(morpheme, previous.end, end, rivals));
  }
  return pieces.reverse();
}

/** Above any path's cost. `Infinity` would make V8 allocate every cost as a heap number. */
const MAX_COST = 2 ** 29;

/** Per offset of a line, the linked list of the paths that end there and their minimum cost. */
interface Lattice {
  line: string;
  lastPaths: (Path | undefined)[];
  minCosts: number[];
  connectionCosts: Int16Array;
}

function addPath(
  { lastPaths, minCosts, connectionCosts }: Lattice,
  { morpheme, left, right, cost: wordCost }: Candidate,
  rivals: Candidate[],
  start: number,
  end: number,
  extraCost: number,
) {
  let arrivalCost = MAX_COST;
  let previous = LINE_START;
  for (let path = lastPaths[start]; path; path = path.sibling) {
    const pathCost = path.cost + (connectionCosts[path.right * CLASS_COUNT + left] ?? 0);
    // On a tie, the path that was added first wins.
    if (pathCost <= arrivalCost) {
      arrivalCost = pathCost;
      previous = path;
    }
  }
  const cost = arrivalCost + wordCost + extraCost;
  const minCost = minCosts[end] ?? MAX_COST;
  if (cost > minCost + BEAM) return;
  if (cost < minCost) minCosts[end] = cost;
  lastPaths[end] = { morpheme, right, rivals, end, cost, previous, sibling: lastPaths[end] };
}

/** Unlinks the paths above `maxCost`, and returns the head of the remaining list. */
function prunePaths(path: Path | undefined, maxCost: number): Path | undefined {
  if (!path) return undefined;
  path.sibling = prunePaths(path.sibling, maxCost);
  return path.cost <= maxCost ? path : path.sibling;
}

/** An integer, which is `MAX_COST` where the candidate is ruled out. */
function getSurcharge({ surcharge }: Candidate, text: string, end: number): number {
  if (!surcharge) return 0;
  surcharge.exception.lastIndex = end;
  return surcharge.exception.test(text) ? 0 : Math.min(surcharge.cost, MAX_COST) | 0;
}

function addWords(
  lattice: Lattice,
  start: number,
  vocabulary: Vocabulary,
  { text, cost, only }: Respelling,
) {
  // A stretched vowel belongs to the word before it: 手ぇ + 出す.
  if (text.charCodeAt(start) === OMITTED_UNIT) return;
  const { line } = lattice;
  let node = ROOT_NODE;
  // A respelling adds only the words that it changes.
  let applies = !cost;
  for (let end = start + 1; node !== NO_NODE && end <= line.length; end++) {
    const unit = text.charCodeAt(end - 1);
    const isChanged = unit !== line.charCodeAt(end - 1);
    applies ||= isChanged;
    if (!isChanged || unit !== OMITTED_UNIT) node = extendPrefix(vocabulary, node, unit);
    let contender = applies ? getFirstContender(vocabulary, node) : undefined;
    if (contender && cost && INTO_KATAKANA.test(line.slice(start, end + 1))) continue;
    for (; contender; contender = contender.next) {
      if (only && !only.test(contender.morpheme.tag)) continue;
      const surcharge = getSurcharge(contender, text, end);
      if (surcharge < MAX_COST)
        addPath(lattice, contender, contender.rivals, start, end, cost + surcharge);
    }
  }
}

function findCheapestPath(last: Path | undefined): Path | undefined {
  let cheapest = last;
  for (let path = last; path; path = path.sibling)
    if (cheapest && path.cost <= cheapest.cost) cheapest = path;
  return cheapest;
}

/** Cuts a line into its likeliest morphemes and gaps, by Viterbi search with IPADIC's costs. */
export function segmentLine(
  line: string,
  vocabularies: Vocabulary[],
  { connectionCosts }: Ipadic,
): Piece[] {
  const respellings = listRespellings(line);
  const lastPaths: Lattice['lastPaths'] = new Array(line.length + 2);
  const minCosts: Lattice['minCosts'] = new Array(line.length + 2);
  const lattice: Lattice = { line, lastPaths, minCosts, connectionCosts };
  lastPaths[0] = LINE_START;
  minCosts[0] = 0;

  for (let start = 0; start < line.length; start++) {
    const minCost = minCosts[start];
    if (minCost === undefined) continue;
    lastPaths[start] = prunePaths(lastPaths[start], minCost + BEAM);
    for (const vocabulary of vocabularies) {
      for (const respelling of respellings) addWords(lattice, start, vocabulary, respelling);
    }
    const isRead = (minCosts[start + 1] ?? MAX_COST) < minCost + BEAM;
    const unit = line.charCodeAt(start);
    // A kanji or hiragana that some listed word reads needs no fallback.
    if (isRead && (isHiraganaUnit(unit) || isCommonKanjiUnit(unit))) continue;
    for (const candidate of listUnlisted(line, start))
      addPath(lattice, candidate, [], start, start + candidate.morpheme.spelling.length, 0);
  }

  for (const candidate of LINE_ENDS)
    addPath(lattice, candidate, [], line.length, line.length + 1, 0);
  return listPieces(findCheapestPath(lastPaths[line.length + 1])?.previous);
}
