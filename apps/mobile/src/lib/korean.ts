import { daysBetween, partsOf, type Jlpt, type LocalDate } from '@hansojeol/study';
import { clockTimeOf, twoDigits } from './clockTime';

export const WEEKDAYS = ['일', '월', '화', '수', '목', '금', '토'];

export function dateText(date: LocalDate) {
  const { month, day, weekday } = partsOf(date);
  return `${month}월 ${day}일 (${WEEKDAYS[weekday]})`;
}

export const recentDateText = (date: LocalDate, today: LocalDate) =>
  ['오늘', '어제'][daysBetween(date, today)] ?? dateText(date);

export function monthText(date: LocalDate) {
  const { year, month } = partsOf(date);
  return `${year}년 ${month}월`;
}

export const fullDateText = (date: LocalDate) => `${monthText(date)} ${partsOf(date).day}일`;

export const daysAheadText = (days: number) =>
  ['오늘', '내일'][Math.max(0, days)] ?? `${days}일 뒤`;

export function timeText(time: string) {
  const { hour, minute } = clockTimeOf(time);
  return `${hour < 12 ? '오전' : '오후'} ${hour % 12 || 12}:${twoDigits(minute)}`;
}

export const levelText = (level: Jlpt) => (level === 'none' ? '급수 외' : level);

export const percentText = (percent: number | null) => (percent === null ? '–' : `${percent}%`);

export const phoneText = (canonical: string) =>
  canonical.replace(/^\+82(\d{2})(\d+)(\d{4})$/, '0$1-$2-$3');
