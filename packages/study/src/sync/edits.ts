import { addDays, type LocalDate } from '../dates';
import { cardId } from '../rules/grades';
import type { StudyAction } from './events';
import { write, type Register, type Stamp } from './register';
import {
  snapshotId,
  type Link,
  type Progress,
  type Row,
  type RowKey,
  type RowKind,
  type RowValues,
  type SongStudy,
  type StudyDay,
  type Tables,
} from './rows';

/** One event's effect on one row. Edits commute, so arrival order never matters. */
export interface Edit extends RowKey {
  overwrites(tables: Tables): (Stamp | undefined)[];
  apply(tables: Tables, stamp: Stamp): Row;
}

function edit<Kind extends RowKind>(
  kind: Kind,
  id: string,
  next: (current: RowValues[Kind] | undefined, stamp: Stamp) => RowValues[Kind],
  registers: (current: RowValues[Kind]) => (Stamp | undefined)[] = () => [],
): Edit {
  return {
    kind,
    id,
    overwrites(tables) {
      const current = tables[kind].get(id);
      return current ? registers(current) : [];
    },
    apply: (tables, stamp) => ({ kind, id, value: next(tables[kind].get(id), stamp) }) as Row,
  };
}

type RegisterKind = { [K in RowKind]: RowValues[K] extends Stamp ? K : never }[RowKind];

const set = <Kind extends RegisterKind>(kind: Kind, id: string, value: RowValues[Kind]['value']) =>
  edit(
    kind,
    id,
    (current: Register<unknown> | undefined, stamp) =>
      write(current, value, stamp) as RowValues[Kind],
    current => [current],
  );

interface WordChange {
  songIds?: string[];
  link?: Link | null;
  progress?: Progress | null;
}

const changeWord = (lemma: string, { songIds = [], link = null, progress }: WordChange) =>
  edit(
    'word',
    lemma,
    (word, stamp) => {
      const next = { ...word, lemma, links: { ...word?.links } };
      for (const songId of songIds) next.links[songId] = write(next.links[songId], link, stamp);
      if (progress !== undefined) next.progress = write(next.progress, progress, stamp);
      return next;
    },
    word => [
      ...songIds.map(songId => word.links[songId]),
      progress === undefined ? undefined : word.progress,
    ],
  );

const setStatus = (songId: string, status: SongStudy['status']['value']) =>
  edit(
    'study',
    songId,
    (study, stamp) => ({
      songId,
      startedAt: Math.min(study?.startedAt ?? Infinity, stamp.at),
      status: write(study?.status, status, stamp),
    }),
    study => [study.status],
  );

const countDay = (date: LocalDate, added: Partial<StudyDay>) =>
  edit('day', date, day => ({
    date,
    reviewsDone: (day?.reviewsDone ?? 0) + (added.reviewsDone ?? 0),
    firstReviews: (day?.firstReviews ?? 0) + (added.firstReviews ?? 0),
    wordsAdded: (day?.wordsAdded ?? 0) + (added.wordsAdded ?? 0),
  }));

// Two phones may earn the same card; the earlier award stands.
const keepCard = ({ kind, refId, grade }: StudyAction<'award'>, date: LocalDate) =>
  edit('card', cardId({ kind, refId, grade }), (card, { at }) =>
    card && (card.earnedAt < at || (card.earnedAt === at && card.earnedOn <= date))
      ? card
      : { kind, refId, grade, earnedAt: at, earnedOn: date },
  );

/** At most one edit per row. */
export function editsOf(action: StudyAction, date: LocalDate): Edit[] {
  switch (action.type) {
    case 'song':
      return [set('song', action.song.id, action.song)];
    case 'mark':
      return [
        // A first mark writes no schedule, or a stale phone's mark would reset real progress.
        changeWord(action.lemma, {
          songIds: [action.songId],
          link: { markedOn: date, jlpt: action.snapshot.jlpt },
          progress: action.startsOver ? null : undefined,
        }),
        set('snapshot', snapshotId(action.songId, action.lemma), action.snapshot),
        setStatus(action.songId, 'active'),
        countDay(date, { wordsAdded: 1 }),
      ];
    case 'unmark':
      return [changeWord(action.lemma, { songIds: action.songIds, link: null })];
    case 'review': {
      const dueDate = addDays(date, action.schedule.intervalDays);
      return [
        changeWord(action.lemma, { progress: { ...action.schedule, reviewedOn: date, dueDate } }),
        countDay(date, { reviewsDone: 1, firstReviews: Number(action.isFirst) }),
      ];
    }
    case 'study':
      return [setStatus(action.songId, action.status)];
    case 'award':
      return [keepCard(action, date)];
    case 'setting':
      return [set('setting', action.name, action.value)];
    case 'searches':
      return [...new Set([...action.remember, ...action.forget])].map(query =>
        set('search', query, action.remember.includes(query)),
      );
    case 'setlist':
      return [set('setlist', action.songId, action.position)];
    case 'offset':
      return [set('offset', action.songId, action.offsetMs)];
  }
}
