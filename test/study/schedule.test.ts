import { addDays, NEW_SCHEDULE, nextSchedule, REVIEW_GRADES, stageOf } from '@hansojeol/study';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { vectors } from '../fixtures/schedule-vectors.json';

test.each(vectors)('vector $id: $note', ({ start, grades, reviewDates, intervals, expected }) => {
  let schedule = start;
  const seen = grades.map(grade => (schedule = nextSchedule(schedule, grade)).intervalDays);
  expect(seen).toEqual(intervals);
  const dueDate = addDays(reviewDates.at(-1), schedule.intervalDays);
  expect({ ...schedule, state: stageOf(schedule), dueDate }).toEqual(expected);
});

test('after any history, a better grade never gives a shorter interval', () => {
  const histories = fc.array(fc.constantFrom(...REVIEW_GRADES), { maxLength: 30 });
  const isOrdered = fc.property(histories, grades => {
    const schedule = grades.reduce(nextSchedule, NEW_SCHEDULE);
    const intervals = REVIEW_GRADES.map(grade => nextSchedule(schedule, grade).intervalDays);
    expect(intervals).toEqual(intervals.toSorted((a, b) => a - b));
    expect(intervals.at(-1)).toBeLessThanOrEqual(365);
    expect(schedule.easeHundredths).toBeGreaterThanOrEqual(130);
  });
  fc.assert(isOrdered, { seed: 1, numRuns: 500 });
});
