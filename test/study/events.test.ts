import { applyEvent, parseEvent, putRow, Refusal, tablesOf } from '@hansojeol/study';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { History } from '../../dev/history';
import { songDetail } from '../support/songs';

const song = songDetail();

const everyKind = date =>
  new History(date)
    .mark(song, '夢', '涙')
    .review('夢', 'good')
    .checkpoint(song.id)
    .record({ type: 'unmark', lemma: '夢', songIds: [song.id] })
    .mark(song, '夢')
    .record({ type: 'study', songId: song.id, status: 'stopped' })
    .record({ type: 'setting', name: 'dailyGoal', value: 5 })
    .record({ type: 'searches', remember: ['夜'], forget: ['朝'] })
    .record({ type: 'setlist', songId: song.id, position: 1.5 })
    .record({ type: 'offset', songId: song.id, offsetMs: -500 }).events;

function fold(events) {
  const tables = tablesOf([]);
  for (const event of events) applyEvent(tables, event).forEach(row => putRow(tables, row));
  return tables;
}

test('every kind of event survives the wire', () => {
  const events = everyKind('2027-03-10');
  expect(JSON.parse(JSON.stringify(events)).map(parseEvent)).toEqual(events);
});

test('events give the same rows in any order, equal timestamps included', () => {
  const events = ['2027-03-10', '2027-03-10', '2027-03-11'].flatMap(everyKind);
  const orders = fc.shuffledSubarray(events, { minLength: events.length });
  const commutes = fc.property(orders, order => void expect(fold(order)).toEqual(fold(events)));
  fc.assert(commutes, { seed: 1 });
});

test('a review still wins after the clock has gone back', () => {
  const history = new History('2027-03-10').mark(song, '夢').review('夢', 'good');
  history.date = '2026-03-10';
  expect(history.review('夢', 'again').item('夢').schedule.lapses).toBe(1);
});

test.each([
  ['dailyGoal', 0],
  ['dailyGoal', '20'],
  ['reminderTime', '24:00'],
  ['timezone', 'Mars/Olympus'],
  ['displayName', 'a\0b'],
  ['displayName', '\ud83c'],
  ['constructor', 1],
])('the setting %s cannot be %j', (name, value) => {
  const valid = everyKind('2027-03-10').find(event => event.type === 'setting');
  expect(() => parseEvent({ ...valid, name, value })).toThrow(Refusal);
});

test('an event with any field replaced is accepted or refused, and nothing else', () => {
  const fields = everyKind('2027-03-10').flatMap(event =>
    [...Object.keys(event), 'constructor'].map(key => ({ event, key })),
  );
  const junk = fc.oneof(fc.jsonValue(), fc.constant(undefined));
  const neverCrashes = fc.property(fc.constantFrom(...fields), junk, ({ event, key }, value) => {
    try {
      fold([parseEvent({ ...event, [key]: value })]);
    } catch (error) {
      expect(error).toBeInstanceOf(Refusal);
    }
  });
  fc.assert(neverCrashes, { seed: 1, numRuns: 3000 });
});
