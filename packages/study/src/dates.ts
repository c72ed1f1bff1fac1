import { memoize } from 'es-toolkit/function';

/** A calendar date, `YYYY-MM-DD`. Two of them compare correctly as strings. */
export type LocalDate = string;

const DAY_MS = 86_400_000;

// Arithmetic runs on UTC midnights, where every day is 24 hours long.
const dateAt = (utcMs: number): LocalDate => new Date(utcMs).toISOString().slice(0, 10);

export function isLocalDate(text: string): boolean {
  const ms = /^[12]\d{3}-\d{2}-\d{2}$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(ms) && dateAt(ms) === text;
}

export const addDays = (date: LocalDate, days: number) => dateAt(Date.parse(date) + days * DAY_MS);

export const daysBetween = (from: LocalDate, to: LocalDate) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** `weekday` is 0 on Sunday. */
export function partsOf(date: LocalDate) {
  const utc = new Date(date);
  return {
    year: utc.getUTCFullYear(),
    month: utc.getUTCMonth() + 1,
    day: utc.getUTCDate(),
    weekday: utc.getUTCDay(),
  };
}

export function startOfMonth(date: LocalDate, monthsLater = 0): LocalDate {
  const { year, month } = partsOf(date);
  return dateAt(Date.UTC(year, month - 1 + monthsLater, 1));
}

export const endOfMonth = (date: LocalDate) => addDays(startOfMonth(date, 1), -1);

// Building a formatter is slow on Hermes, and only numeric en-US splits cleanly on iOS.
const formatterFor = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
  { getCacheKey: timeZone => timeZone.toLowerCase() },
);

export function localDateOf(instant: number, timeZone: string): LocalDate {
  const [month, day, year] = formatterFor(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(formatterFor(name));
  } catch {
    return false;
  }
}
