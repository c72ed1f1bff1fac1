import type { LyricLine } from '@hansojeol/study';
import { uniqBy } from 'es-toolkit';

export interface MissingWord {
  lemma: string;
  lemmaReading: string;
  /** How it is first written, and in which line, counted from 1. */
  surface: string;
  line: number;
}

/** The words that still need a meaning, each once, in the order they are sung. */
export function missingWords(lines: LyricLine[]): MissingWord[] {
  const missing = lines.flatMap(({ tokens }, index) =>
    tokens
      .filter(({ meaningKo }) => !meaningKo)
      .map(({ lemma, lemmaReading, surface }) => ({
        lemma,
        lemmaReading,
        surface,
        line: index + 1,
      })),
  );
  return uniqBy(missing, ({ lemma }) => lemma);
}
