import { randomUUID } from 'node:crypto';
import {
  applyEvent,
  cardsAtCheckpoint,
  createEvent,
  factsOf,
  markAction,
  putRow,
  reviewAction,
  reviewItemOf,
  SYNC_LIMITS,
  tablesOf,
  type LocalDate,
  type ReviewGrade,
  type SongDetail,
  type StudyAction,
  type StudyEvent,
} from '@hansojeol/study';
import { chunk } from 'es-toolkit';
import type { Services } from '../apps/server/src/services';
import { sync } from '../apps/server/src/study/sync';

/** Writes a learner's past as real events, by the real rules. Set `date` to move through time. */
export class History {
  readonly tables = tablesOf([]);
  readonly events: StudyEvent[] = [];
  date: LocalDate;

  constructor(date: LocalDate) {
    this.date = date;
  }

  record(action: StudyAction) {
    const now = Date.parse(`${this.date}T00:00+09:00`) + this.events.length;
    const event = createEvent(this.tables, action, { id: randomUUID(), now, date: this.date });
    for (const row of applyEvent(this.tables, event)) putRow(this.tables, row);
    this.events.push(event);
    return this;
  }

  mark(song: SongDetail, ...lemmas: string[]) {
    if (!this.tables.song.has(song.id)) this.record({ type: 'song', song: factsOf(song) });
    const places = song.lines.flatMap(({ tokens }, lineIndex) =>
      tokens.map(token => ({ lineIndex, token })),
    );
    for (const lemma of lemmas) {
      const place = places.find(({ token }) => token.lemma === lemma);
      if (!place) throw new Error(`${lemma} is not in ${song.title}.`);
      this.record(markAction(this.tables, song, place));
    }
    return this;
  }

  item(lemma: string) {
    const word = this.tables.word.get(lemma);
    return word ? reviewItemOf(this.tables, word) : null;
  }

  review(lemma: string, grade: ReviewGrade) {
    const item = this.item(lemma);
    if (!item) throw new Error(`${lemma} is not marked.`);
    return this.record(reviewAction(item, grade));
  }

  checkpoint(songId: string) {
    for (const card of cardsAtCheckpoint(this.tables, songId)) {
      this.record({ type: 'award', ...card });
    }
    return this;
  }

  async upload(services: Pick<Services, 'db' | 'now'>, userId: string) {
    let cursor = 0;
    for (const events of chunk(this.events, SYNC_LIMITS.events)) {
      const response = await sync(services, userId, { cursor, events });
      if (response.rejected[0]) throw new Error(response.rejected[0].reason);
      cursor = response.cursor;
    }
  }
}
