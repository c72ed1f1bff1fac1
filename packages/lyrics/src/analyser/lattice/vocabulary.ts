import type { Candidate } from '../morpheme';

/** Somewhere that morphemes come from. */
export interface Source {
  /** Whether any spelling starts like this. */
  hasPrefix(prefix: string): boolean;
  spelled(spelling: string): Candidate[];
}

/** The start of a spelling, and the morphemes that are spelled exactly so. */
export interface Prefix {
  text: string;
  /** Cheapest first. */
  candidates: Candidate[];
  /** The cheapest of each class, since no other can be on the cheapest path. */
  contenders: Candidate[];
  /** By the next UTF-16 unit. */
  longer: Map<number, Prefix | null> | undefined;
}

export interface Vocabulary {
  start(): Prefix;
  extend(prefix: Prefix, unit: number): Prefix | null;
}

/** Keeps a long-lived process from slowly loading the whole of every dictionary. */
const MOST_PREFIXES = 300_000;

function createPrefix(text: string, candidates: Candidate[]): Prefix {
  if (candidates.length < 2) return { text, candidates, contenders: candidates, longer: undefined };
  const contenders: Candidate[] = [];
  for (const candidate of candidates.sort((a, b) => a.cost - b.cost)) {
    const isDominated = contenders.some(
      ({ left, right, surcharge }) =>
        left === candidate.left && right === candidate.right && !surcharge,
    );
    if (!isDominated) contenders.push(candidate);
  }
  return { text, candidates, contenders, longer: undefined };
}

/** A trie that grows as text is read, so that each spelling is looked up and priced once. */
export function createVocabulary(source: Source): Vocabulary {
  const root = createPrefix('', []);
  let size = 0;
  return {
    start() {
      if (size > MOST_PREFIXES) [root.longer, size] = [undefined, 0];
      return root;
    },
    extend(prefix, unit) {
      let next = prefix.longer?.get(unit);
      if (next === undefined) {
        const text = prefix.text + String.fromCharCode(unit);
        next = source.hasPrefix(text) ? createPrefix(text, source.spelled(text)) : null;
        (prefix.longer ??= new Map()).set(unit, next);
        size++;
      }
      return next;
    },
  };
}
