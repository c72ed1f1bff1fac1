import {
  addDays,
  endOfMonth,
  isLocalDate,
  KARAOKE_TIME_ZONE,
  localDateOf,
  type LocalDate,
} from '@hansojeol/study';
import { memoize, uniq } from 'es-toolkit';
import { quoted, RowFault } from './rowFault';
import type { Cell } from './sheet';

export interface ListedDate {
  releaseDate: LocalDate;
  /** As much of the date as the list itself gives: 2026-11-18, 2026-11 or nothing. */
  listedDate: string;
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAME = new RegExp(`(${MONTHS.join('|')})[a-z]*`);
const WEEKDAY =
  /\(\p{L}+\)|[월화수목금토일]요일|.曜日|(?<=[.일] )[월화수목금토일]$|\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/gu;
const TIME = /(?:t|오전|오후| ) ?\d{1,2}:\d\d.*/;
const ZONED = /^\d{4}-\d\d-\d\d[t ][\d:.]+(?:z|[+-]\d\d:?\d\d)$/;
const UNDATED = /^[-0. ]*$/;
const EXCEL_DAY_ZERO = '1899-12-30';
const LONGEST_DATE = 60;

const spellingOf = (cell: Cell) =>
  cell instanceof Date
    ? (cell.toJSON()?.slice(0, 10) ?? '?')
    : cell.slice(0, LONGEST_DATE).normalize('NFKC').toLowerCase();

/** Excel turns a typed 2026-11 into the first of the month. */
export const asMonth = (cell: Cell) => spellingOf(cell).replace(/^(\d{4}-\d\d)-01$/, '$1');

const fullYear = (year: string) => (year.length === 2 ? (year < '80' ? '20' : '19') + year : year);

const joined = (year = '', ...rest: string[]) =>
  [fullYear(year), ...rest.map(part => part.padStart(2, '0'))].join('-');

const isValidDate = (listed: string) =>
  /^(?:19|20)/.test(listed) && (isLocalDate(listed) || isLocalDate(`${listed}-01`));

/** What a spelling may mean, by the convention that it would follow. Not all are real dates. */
type Readings = Record<string, string>;

function withMonthName(month: string, [first = '', second]: string[]): Readings {
  if (!second) return { named: joined(first, month) };
  return {
    named: first.length === 4 ? joined(first, month, second) : joined(second, month, first),
  };
}

function unseparated(digits: string): Readings {
  const parts =
    /^((?:19|20)\d\d)(0[1-9]|1[0-2])(\d\d)?$/.exec(digits) ?? /^(\d\d)(\d\d)(\d\d)$/.exec(digits);
  return parts ? { ymd: joined(...parts.slice(1).filter(Boolean)) } : {};
}

function readingsOf(spelling: string, given?: LocalDate): Readings {
  const instant = ZONED.test(spelling) ? Date.parse(spelling.toUpperCase()) : NaN;
  if (instant) return { ymd: localDateOf(instant, KARAOKE_TIME_ZONE) };
  const text = spelling.replace(WEEKDAY, '').replace(TIME, '').trim();
  // A date cell that lost its format shows Excel's count of days.
  if (/^[34]\d{4}(?:\.\d+)?$/.test(text)) return { ymd: addDays(EXCEL_DAY_ZERO, parseInt(text)) };

  const numbers = text.match(/\d+/g) ?? [];
  const monthName = MONTH_NAME.exec(text)?.[1];
  if (monthName) return withMonthName(String(MONTHS.indexOf(monthName) + 1), numbers);
  if (/(?![년월일年月日])\p{L}/u.test(text) || numbers.length > 3) return {};

  const [a = '', b, c] = numbers;
  if (!b) return unseparated(a);
  if (c?.length === 4) return { mdy: joined(c, a, b), dmy: joined(c, b, a) };
  if (c) return { ymd: joined(a, b, c), ...(text.includes('/') && { mdy: joined(c, a, b) }) };
  // Excel takes 2026.10 for a number and drops its zero.
  if (/^\d{4}\.1$/.test(text)) return { unpadded: joined(a, '1'), padded: joined(a, '10') };
  if (/^\d{4}\.0?\d$/.test(text)) return { [b.length > 1 ? 'padded' : 'unpadded']: joined(a, b) };
  if (a.length === 4 || Number(a) > 12 || /[년年]/.test(text)) return { ymd: joined(a, b) };
  return given ? { ymd: nearest(given, a, b) } : {};
}

/** Excel shows a date typed without its year as 12월 28일, and saves it so. */
function nearest(given: LocalDate, month: string, day: string): string {
  const earliest = addDays(given, -300);
  const inYear = (later: number) => joined(String(parseInt(earliest) + later), month, day);
  return inYear(inYear(0) < earliest ? 1 : 0);
}

/** The given day, or the nearest to it in the month that the chain names. */
function dayWithin(month: string, given: LocalDate): LocalDate {
  if (given.startsWith(month)) return given;
  return given < month ? `${month}-01` : endOfMonth(`${month}-01`);
}

export const isDateCell = (cell: Cell, given?: LocalDate) =>
  Object.values(readingsOf(spellingOf(cell), given)).some(isValidDate);

/** Reads the cells of one column, whose other dates tell whether 5/7/2026 is in May. */
export function createDateReader(column: Cell[], given?: LocalDate): (cell: Cell) => ListedDate {
  const realReadings = memoize((spelling: string) =>
    Object.entries(readingsOf(spelling, given)).filter(([, listed]) => isValidDate(listed)),
  );
  const certain = uniq(column.map(spellingOf))
    .map(spelling => realReadings(spelling))
    .filter(readings => readings.length === 1);
  const proven = new Set(certain.flat().map(([convention]) => convention));
  // A merged range holds its value in the first cell only.
  const emptyCellCause = column.some(Boolean)
    ? '날짜 칸이 비어 있으니 병합한 칸이면 행마다 채우고, 아니면'
    : '날짜가 없으니';

  function listedDateOf(spelling: string): string {
    const readings = realReadings(spelling);
    const likely = readings.filter(
      ([convention, listed]) => proven.has(convention) || given?.startsWith(listed),
    );
    const [listed, other] = uniq((likely.length > 0 ? likely : readings).map(([, date]) => date));
    if (!listed) {
      throw new RowFault(`날짜(${quoted(spelling)})를 읽을 수 없으니 2026-05-07처럼 써 주세요.`);
    }
    if (other) {
      throw new RowFault(
        `날짜(${quoted(spelling)})가 ${listed}인지 ${other}인지 알 수 없으니 둘 중 하나로 써 주세요.`,
      );
    }
    return listed;
  }

  return cell => {
    const spelling = spellingOf(cell);
    const listedDate = UNDATED.test(spelling) ? '' : listedDateOf(spelling);
    if (listedDate.length === 'YYYY-MM-DD'.length) return { listedDate, releaseDate: listedDate };
    if (given) return { listedDate, releaseDate: dayWithin(listedDate, given) };
    const cause = listedDate ? `날짜(${quoted(spelling)})에 며칠인지가 없으니` : emptyCellCause;
    throw new RowFault(`${cause} 기준 날짜(--date)를 정해 주세요.`);
  };
}
