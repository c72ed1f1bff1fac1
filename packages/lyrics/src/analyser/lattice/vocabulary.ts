import {
  addChild,
  createTrie,
  findChild,
  getKey,
  getValue,
  NO_NODE,
  ROOT_NODE,
  setValue,
  type Trie,
} from '../../dictionary/trie';
import type { Candidate } from '../morpheme';

/** Somewhere that morphemes come from. */
export interface Source {
  /** Whether any spelling starts like this. */
  hasPrefix(prefix: string): boolean;
  spelled(spelling: string): Candidate[];
}

/** A candidate that can be on the cheapest path, in a linked list of those with its spelling. */
export interface Contender extends Candidate {
  /** All candidates with the spelling, cheapest first. */
  rivals: Candidate[];
  next: Contender | undefined;
}

/** A trie that grows as text is read, so that each spelling is looked up and priced once. */
export interface Vocabulary {
  source: Source;
  /** A node's value is `DEAD_END` or its index in `contenders`, which is 0 if it has none. */
  trie: Trie;
  contenders: (Contender | undefined)[];
}

/** Marks a prefix with which no spelling starts. */
const DEAD_END = -1;

const MAX_NODE_COUNT = 250_000;

export const createVocabulary = (source: Source): Vocabulary => ({
  source,
  trie: createTrie(),
  contenders: [undefined],
});

/** Keeps a long-lived process from slowly loading the whole of every dictionary. */
export function clearIfFull(vocabulary: Vocabulary): void {
  if (vocabulary.trie.nodeCount > MAX_NODE_COUNT)
    Object.assign(vocabulary, createVocabulary(vocabulary.source));
}

/** Whether a cheaper contender has the same classes in every context. */
function isDominated({ left, right }: Candidate, first: Contender | undefined): boolean {
  for (let other = first; other; other = other.next)
    if (other.left === left && other.right === right && !other.surcharge) return true;
  return false;
}

const compareCosts = (a: Candidate, b: Candidate) => a.cost - b.cost;

function linkContenders(rivals: Candidate[]): Contender | undefined {
  let first: Contender | undefined;
  let last: Contender | undefined;
  for (const candidate of rivals) {
    if (isDominated(candidate, first)) continue;
    const { morpheme, left, right, cost, surcharge } = candidate;
    const contender = { morpheme, left, right, cost, surcharge, rivals, next: undefined };
    if (last) last.next = contender;
    first ??= contender;
    last = contender;
  }
  return first;
}

function addPrefix({ source, trie, contenders }: Vocabulary, parent: number, unit: number): number {
  const node = addChild(trie, parent, unit);
  const prefix = getKey(trie, node);
  if (!source.hasPrefix(prefix)) {
    setValue(trie, node, DEAD_END);
    return node;
  }
  const candidates = source.spelled(prefix);
  if (candidates.length) {
    setValue(trie, node, contenders.length);
    contenders.push(linkContenders(candidates.toSorted(compareCosts)));
  }
  return node;
}

/** The node of the prefix that is one `unit` longer, or `NO_NODE` if no spelling starts with it. */
export function extendPrefix(vocabulary: Vocabulary, parent: number, unit: number): number {
  const cached = findChild(vocabulary.trie, parent, unit);
  const node = cached === NO_NODE ? addPrefix(vocabulary, parent, unit) : cached;
  return getValue(vocabulary.trie, node) === DEAD_END ? NO_NODE : node;
}

/** Looks up and prices every spelling in `text` that is not cached yet. */
export function cacheSpellings(vocabulary: Vocabulary, text: string): void {
  for (let start = 0; start < text.length; start++) {
    let node = ROOT_NODE;
    for (let end = start; node !== NO_NODE && end < text.length; end++)
      node = extendPrefix(vocabulary, node, text.charCodeAt(end));
  }
}

export const getFirstContender = ({ trie, contenders }: Vocabulary, node: number) =>
  contenders[getValue(trie, node)];
