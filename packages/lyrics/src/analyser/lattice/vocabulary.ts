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
  candidates: Candidate[];
  longer?: Map<string, Prefix | null>;
}

export interface Vocabulary {
  start(): Prefix;
  extend(prefix: Prefix, character: string): Prefix | null;
}

/** Keeps a long-lived process from slowly loading the whole of every dictionary. */
const MOST_PREFIXES = 300_000;

/** A trie that grows as text is read, so that each spelling is looked up and priced once. */
export function createVocabulary(source: Source): Vocabulary {
  const root: Prefix = { text: '', candidates: [] };
  let size = 0;
  return {
    start() {
      if (size > MOST_PREFIXES) [root.longer, size] = [undefined, 0];
      return root;
    },
    extend(prefix, character) {
      let next = prefix.longer?.get(character);
      if (next === undefined) {
        const text = prefix.text + character;
        next = source.hasPrefix(text)
          ? {
              text,
              candidates: source.spelled(text).sort((a, b) => a.cost - b.cost),
              longer: undefined,
            }
          : null;
        (prefix.longer ??= new Map()).set(character, next);
        size++;
      }
      return next;
    },
  };
}
