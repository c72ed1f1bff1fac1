import {
  comprehensionOf,
  deckOf,
  dueItems,
  eligibleLemmas,
  forecast,
  reviewItems,
  streakOf,
} from '@hansojeol/study';
import { describe, expect, test } from 'vitest';
import { History } from '../../dev/history';
import { line, songDetail, word } from '../support/songs';

const DAY = '2027-03-10';
const song = songDetail();
const other = songDetail();
const lemmas = eligibleLemmas(song.lines);

const on = (date, clockAgrees = true) => ({ date, clockAgrees });
const due = (history, today = on(history.date)) => dueItems(reviewItems(history.tables), today);
const names = items => items.map(item => item.lemma);
const cards = history =>
  [...history.tables.card.values()].map(card => `${card.kind} ${card.grade}`);
const stop = (history, { id }) => history.record({ type: 'study', songId: id, status: 'stopped' });
const master = (history, lemma) => [1, 2, 3, 4, 5].forEach(() => history.review(lemma, 'good'));

describe('marking', () => {
  test('a second song joins the item and leaves its schedule alone', () => {
    const history = new History(DAY).mark(song, '夢').review('夢', 'good').mark(other, '夢');
    expect(history.item('夢')).toMatchObject({
      songIds: [song.id, other.id],
      dueDate: '2027-03-11',
    });
  });

  test('a removed word starts over when it is marked again', () => {
    const history = new History(DAY).mark(song, '夢').review('夢', 'easy');
    history.record({ type: 'unmark', lemma: '夢', songIds: [song.id] });
    expect(history.item('夢')).toBeNull();
    expect(history.mark(song, '夢').item('夢')).toMatchObject({ state: 'learning', dueDate: DAY });
  });

  test('stopping a song suspends its own words; one shared with an active song stays due', () => {
    const history = stop(new History(DAY).mark(song, '夢', '涙').mark(other, '夢'), song);
    expect(due(history)).toMatchObject([{ lemma: '夢', sourceSongId: other.id }]);
    history.record({ type: 'study', songId: song.id, status: 'active' });
    expect(names(due(history))).toEqual(['夢', '涙']);
  });
});

describe('the due list', () => {
  test('goes by date, then lapses, then the order of marking', () => {
    const history = new History('2027-03-08').mark(song, '朝', '駅');
    history.review('朝', 'good').review('駅', 'again').date = DAY;
    history.mark(song, '涙', '夢');
    expect(names(deckOf(due(history), 20))).toEqual(['駅', '朝', '涙', '夢']);
  });

  test('the daily goal limits new words only', () => {
    const history = new History('2027-03-09').mark(song, '朝').review('朝', 'good');
    history.date = DAY;
    history.mark(song, '涙', '夢', '窓');
    expect(due(history)).toHaveLength(4);
    expect(names(deckOf(due(history), 1))).toEqual(['朝', '涙']);
  });

  test('a word reviewed on a fast clock is due once the clock is right', () => {
    const history = new History('2028-03-10').mark(song, '朝').review('朝', 'good');
    expect(due(history, on(DAY))).toHaveLength(1);
    expect(due(history, on(DAY, false))).toHaveLength(0);
  });

  test('the forecast counts overdue words today', () => {
    const history = new History('2027-03-01').mark(song, '朝', '駅');
    history.date = DAY;
    const days = forecast(reviewItems(history.review('駅', 'good').tables), on(DAY), 3);
    expect(days.map(day => day.count)).toEqual([1, 1, 0]);
  });
});

describe('comprehension', () => {
  test.each([
    [1, 90, 'gold'],
    [3, 70, 'silver'],
    [7, 30, 'bronze'],
    [8, 20, null],
  ])('%i of ten marked is %i percent, %s', (marked, percent, grade) => {
    const { tables } = new History(DAY).mark(song, ...lemmas.slice(0, marked));
    expect(comprehensionOf(tables, lemmas)).toMatchObject({ percent, grade });
  });

  test('particles and words without a level do not count', () => {
    expect(lemmas).not.toContain('の');
    const unlevelled = eligibleLemmas([line([word('東京', 'とうきょう', '도쿄', 'none')])]);
    expect(comprehensionOf(new History(DAY).tables, unlevelled).percent).toBeNull();
  });

  test('a word grows towards 21 days and only then counts', () => {
    const history = new History(DAY).mark(song, '夢', '涙').review('夢', 'good');
    expect(comprehensionOf(history.tables, lemmas)).toMatchObject({
      percent: 80,
      growingPercent: expect.closeTo(10 / 21),
      next: { grade: 'gold', wordsNeeded: 1 },
    });
    master(history, '夢');
    expect(comprehensionOf(history.tables, lemmas).percent).toBe(90);
  });

  test('stopping a song does not raise it', () => {
    const history = stop(new History(DAY).mark(song, '夢'), song);
    expect(comprehensionOf(history.tables, lemmas).percent).toBe(90);
  });
});

describe('cards', () => {
  test('a checkpoint awards the current grade, once', () => {
    const history = new History(DAY).mark(song, '朝', '駅', '窓');
    expect(cards(history.checkpoint(song.id).checkpoint(song.id))).toEqual(['song silver']);
    expect(history.events.filter(event => event.type === 'award')).toHaveLength(1);
  });

  test('a stopped song, or one with no marked word, earns nothing', () => {
    const history = stop(new History(DAY).mark(song, '朝').mark(other, '駅'), song);
    history.record({ type: 'unmark', lemma: '駅', songIds: [other.id] });
    expect(cards(history.checkpoint(song.id).checkpoint(other.id))).toEqual([]);
  });

  test('three songs by one artist earn the highest grade that all three hold', () => {
    const [gold, alsoGold, silver] = [1, 2, 3].map(() => songDetail({ artistId: song.artistId }));
    const history = new History(DAY).mark(gold, '朝').mark(alsoGold, '朝');
    stop(history.checkpoint(gold.id).checkpoint(alsoGold.id), gold);
    history.mark(silver, '駅', '窓').checkpoint(silver.id);
    expect(cards(history)).toEqual(['song gold', 'song gold', 'song silver', 'artist silver']);
  });
});

test.each([
  ['ends today', ['03-09', '03-10'], 2, 2],
  ['ends yesterday while today is open', ['03-08', '03-09'], 2, 2],
  ['breaks after a missed day', ['02-27', '02-28', '03-01', '03-08'], 0, 3],
  ['ignores the future', ['03-10', '03-11', '03-12'], 1, 1],
])('a streak %s', (_, days, current, best) => {
  const history = new History(DAY);
  for (const day of days) {
    history.date = `2027-${day}`;
    history.mark(song, '朝');
  }
  expect(streakOf(history.tables, DAY)).toEqual({ current, best });
});
