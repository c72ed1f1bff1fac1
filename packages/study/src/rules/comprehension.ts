import type { Tables, Word } from '../sync/rows';
import type { LyricLine } from '../wire/catalog';
import { CARD_GRADES, GRADE_THRESHOLDS, gradeAt, type CardGrade } from './grades';
import { KNOWN_INTERVAL_DAYS } from './schedule';
import { isMarked } from './words';

export interface Comprehension {
  total: number;
  understood: number;
  /** Whole percent, rounded down; null when no word of the song counts. */
  percent: number | null;
  /** Words on their way to being known, each weighted by its interval. It earns no grade. */
  growingPercent: number;
  grade: CardGrade | null;
  next: { grade: CardGrade; wordsNeeded: number } | null;
}

export function eligibleLemmas(lines: Pick<LyricLine, 'tokens'>[]): string[] {
  const counted = lines
    .flatMap(line => line.tokens)
    .filter(token => !token.isParticle && token.jlpt !== 'none');
  return [...new Set(counted.map(token => token.lemma))];
}

const intervalOf = (word: Word) => word.progress?.value?.intervalDays ?? 0;

/** Marked in any song and not yet known. Suspended words count, or stopping would give 100%. */
export const isBeingLearned = (word: Word | undefined): word is Word =>
  word !== undefined && intervalOf(word) < KNOWN_INTERVAL_DAYS && isMarked(word);

export function comprehensionOf(tables: Pick<Tables, 'word'>, lemmas: string[]): Comprehension {
  const total = lemmas.length;
  if (total === 0) {
    return { total, understood: 0, percent: null, growingPercent: 0, grade: null, next: null };
  }
  const learning = lemmas.map(lemma => tables.word.get(lemma)).filter(isBeingLearned);
  const understood = total - learning.length;
  // Multiplying first keeps the arithmetic exact: (1 - 8 / 10) * 100 falls just short of 20.
  const percent = Math.floor((100 * understood) / total);
  const growth = learning.reduce((days, word) => days + intervalOf(word), 0) / KNOWN_INTERVAL_DAYS;
  const nextGrade = CARD_GRADES.find(grade => percent < GRADE_THRESHOLDS[grade]);
  return {
    total,
    understood,
    percent,
    growingPercent: (100 * growth) / total,
    grade: gradeAt(percent),
    next: nextGrade
      ? {
          grade: nextGrade,
          wordsNeeded: Math.ceil((GRADE_THRESHOLDS[nextGrade] * total) / 100) - understood,
        }
      : null,
  };
}
