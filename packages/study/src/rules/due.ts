import { addDays, type LocalDate } from '../dates';
import type { ReviewItem } from './words';

export interface Today {
  date: LocalDate;
  /** False while the phone's clock is known to disagree with the server's. */
  clockAgrees: boolean;
}

// Time zones explain up to two days. Anything further ahead was studied on a wrong clock.
const PLAUSIBLE_DAYS_AHEAD = 2;

/** When each word is next asked: today if it is overdue, and never while it is suspended. */
function nextReviewDate(today: Today): (item: ReviewItem) => LocalDate | null {
  const horizon = addDays(today.date, PLAUSIBLE_DAYS_AHEAD);
  return ({ state, dueDate, scheduledOn }) => {
    if (state === 'suspended') return null;
    const misdated = today.clockAgrees && scheduledOn > horizon;
    return misdated || dueDate < today.date ? today.date : dueDate;
  };
}

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

export const byUrgency = (a: ReviewItem, b: ReviewItem) =>
  compare(a.dueDate, b.dueDate) ||
  b.schedule.lapses - a.schedule.lapses ||
  a.markedAt - b.markedAt ||
  compare(a.lemma, b.lemma);

/** Everything due, in no order and whatever the daily goal. */
export function dueItems(items: ReviewItem[], today: Today): ReviewItem[] {
  const dateOf = nextReviewDate(today);
  return items.filter(item => dateOf(item) === today.date);
}

/** The due words in order, with no more new ones than today still allows. */
export function deckOf(due: ReviewItem[], newWordAllowance: number): ReviewItem[] {
  let newWords = 0;
  return [...due]
    .sort(byUrgency)
    .filter(item => item.lastReviewedAt !== null || ++newWords <= newWordAllowance);
}

/** How many words come up on each of the next days, starting today. */
export function forecast(items: ReviewItem[], today: Today, days: number) {
  const dateOf = nextReviewDate(today);
  const counts = new Map<LocalDate | null, number>();
  for (const item of items) {
    const date = dateOf(item);
    counts.set(date, (counts.get(date) ?? 0) + 1);
  }
  return Array.from({ length: days }, (_, offset) => {
    const date = addDays(today.date, offset);
    return { date, count: counts.get(date) ?? 0 };
  });
}
