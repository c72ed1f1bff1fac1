export const REVIEW_GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type ReviewGrade = (typeof REVIEW_GRADES)[number];

export interface Schedule {
  intervalDays: number;
  /** An integer, because 2.5 - 0.2 + 0.15 in floating point loses a day later on. */
  easeHundredths: number;
  repetitions: number;
  lapses: number;
}

export const NEW_SCHEDULE: Schedule = {
  intervalDays: 0,
  easeHundredths: 250,
  repetitions: 0,
  lapses: 0,
};

export const MIN_EASE = 130;
export const MAX_INTERVAL_DAYS = 365;
export const KNOWN_INTERVAL_DAYS = 21;

const EASE_STEP: Record<ReviewGrade, number> = { again: -20, hard: -15, good: 0, easy: 15 };
const FIRST_GOOD_INTERVALS = [1, 3];
const HARD_HUNDREDTHS = 120;
const EASY_HUNDREDTHS = 130;

const scale = (days: number, hundredths: number) => Math.round((days * hundredths) / 100);

const goodInterval = ({ intervalDays, easeHundredths, repetitions }: Schedule) =>
  FIRST_GOOD_INTERVALS[repetitions] ?? scale(intervalDays, easeHundredths);

const OUTCOME: Record<ReviewGrade, (before: Schedule) => Partial<Schedule>> = {
  again: before => ({ intervalDays: 1, repetitions: 0, lapses: before.lapses + 1 }),
  hard: before => ({ intervalDays: Math.max(1, scale(before.intervalDays, HARD_HUNDREDTHS)) }),
  good: before => ({ intervalDays: goodInterval(before), repetitions: before.repetitions + 1 }),
  easy: before => ({
    intervalDays: scale(goodInterval(before), EASY_HUNDREDTHS),
    repetitions: before.repetitions + 1,
  }),
};

export function nextSchedule(before: Schedule, grade: ReviewGrade): Schedule {
  const { intervalDays, repetitions, lapses } = { ...before, ...OUTCOME[grade](before) };
  return {
    intervalDays: Math.min(intervalDays, MAX_INTERVAL_DAYS),
    easeHundredths: Math.max(before.easeHundredths + EASE_STEP[grade], MIN_EASE),
    repetitions,
    lapses,
  };
}

export function stageOf({ intervalDays, repetitions }: Schedule) {
  if (intervalDays >= KNOWN_INTERVAL_DAYS) return 'known';
  return repetitions === 0 ? 'learning' : 'review';
}
