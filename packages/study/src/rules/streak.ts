import { addDays, daysBetween, type LocalDate } from '../dates';
import type { Tables } from '../sync/rows';

/** A day has a row only once a word was marked or reviewed on it. */
export const isStudied = (tables: Pick<Tables, 'day'>, date: LocalDate) =>
  tables.day.get(date) !== undefined;

/** The current streak ends today, or yesterday while today is still open. */
export function streakOf(tables: Pick<Tables, 'day'>, today: LocalDate) {
  const dates = [...tables.day.values()]
    .map(day => day.date)
    .filter(date => date <= today)
    .sort();
  let run = 0;
  let best = 0;
  let previous: LocalDate | undefined;
  for (const date of dates) {
    run = previous && daysBetween(previous, date) === 1 ? run + 1 : 1;
    best = Math.max(best, run);
    previous = date;
  }
  return { current: previous && previous >= addDays(today, -1) ? run : 0, best };
}
