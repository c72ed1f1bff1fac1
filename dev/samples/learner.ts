import {
  addDays,
  dueItems,
  reviewItems,
  type LocalDate,
  type ReviewGrade,
  type SongDetail,
} from '@hansojeol/study';
import { History } from '../history';

const DAYS = 45;
const DAYS_OFF = [13, 20, 21, 33];
const DAYS_BETWEEN_SONGS = 8;
const GRADES: ReviewGrade[] = [
  'good',
  'good',
  'easy',
  'good',
  'hard',
  'good',
  'good',
  'again',
  'good',
];

/** By song, the levels that the learner did not know; the spread earns cards of every grade. */
const UNKNOWN_LEVELS = [
  ['N1', 'N2', 'N3'],
  ['N1', 'N2'],
  ['N1', 'N2'],
  ['N1', 'N2', 'N3'],
  ['N1'],
  ['N1', 'N2', 'N3', 'N4'],
];

/** Some weeks of study up to yesterday, so that every screen has something to show. */
export function sampleHistory(songs: SongDetail[], today: LocalDate): History {
  const history = new History(addDays(today, -DAYS));
  history.record({ type: 'setting', name: 'displayName', value: '샘플 학습자' });

  for (let day = 0; day < DAYS; day++) {
    if (DAYS_OFF.includes(day)) continue;
    history.date = addDays(today, day - DAYS);

    const index = day / DAYS_BETWEEN_SONGS;
    const [song, levels] = [songs[index], UNKNOWN_LEVELS[index]];
    if (song && levels) {
      const unknown = song.lines
        .flatMap(line => line.tokens)
        .filter(token => !token.isParticle && levels.includes(token.jlpt));
      history.mark(song, ...new Set(unknown.map(token => token.lemma)));
      if (index % 2 === 0) history.record({ type: 'setlist', songId: song.id, position: index });
      else history.record({ type: 'searches', remember: [song.title], forget: [] });
    }

    for (const { lemma } of dueItems(reviewItems(history.tables), {
      date: history.date,
      clockAgrees: true,
    })) {
      history.review(lemma, GRADES[history.events.length % GRADES.length] ?? 'good');
    }
    for (const songId of history.tables.study.keys()) history.checkpoint(songId);
  }
  return history;
}
