import { addDays, endOfMonth, isLocalDate, localDateOf, startOfMonth } from '@hansojeol/study';
import { expect, test } from 'vitest';

test.each([
  ['2027-03-10T14:59:59Z', 'Asia/Seoul', '2027-03-10'],
  ['2027-03-10T15:00:00Z', 'Asia/Seoul', '2027-03-11'],
  ['2027-03-15T06:59:00Z', 'America/Los_Angeles', '2027-03-14'],
  ['2027-03-15T07:00:00Z', 'America/Los_Angeles', '2027-03-15'],
])('%s in %s is %s', (instant, zone, date) => {
  expect(localDateOf(Date.parse(instant), zone)).toBe(date);
});

test('days and months roll over', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(startOfMonth('2027-01-31', -1)).toBe('2026-12-01');
  expect(endOfMonth('2028-02-03')).toBe('2028-02-29');
});

test.each(['2027-02-30', '2027-13-01', '27-01-01', '0000-01-01', ''])('"%s" is no date', text => {
  expect(isLocalDate(text)).toBe(false);
});
