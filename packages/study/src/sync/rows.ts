import type { LocalDate } from '../dates';
import type { CardIdentity } from '../rules/grades';
import type { Schedule } from '../rules/schedule';
import type { Jlpt } from '../wire/catalog';
import type { Snapshot, SongFacts } from './events';
import type { Register } from './register';
import type { SettingName, Settings } from './settings';

/** "Don't know" on one word in one song. */
export interface Link {
  markedOn: LocalDate;
  jlpt: Jlpt;
}

export interface Progress extends Schedule {
  reviewedOn: LocalDate;
  dueDate: LocalDate;
}

export interface Word {
  lemma: string;
  /** By song id. A removed link stays as null, so that a late event cannot revive it. */
  links: Record<string, Register<Link | null>>;
  /** Absent or null while the word is new. */
  progress?: Register<Progress | null>;
}

export interface SongStudy {
  songId: string;
  startedAt: number;
  /** Its stamp is when the song was last marked in, restarted or stopped. */
  status: Register<'active' | 'stopped'>;
}

export interface StudyDay {
  date: LocalDate;
  reviewsDone: number;
  firstReviews: number;
  wordsAdded: number;
}

export interface Card extends CardIdentity {
  earnedAt: number;
  earnedOn: LocalDate;
}

/** Written by the server alone. */
export interface CardShare {
  shareSlug: string;
  signatureUrl: string | null;
}

export interface RowValues {
  /** By lemma. */
  word: Word;
  /** By `snapshotId`. */
  snapshot: Register<Snapshot>;
  /** By song id, as are the next three. */
  song: Register<SongFacts>;
  study: SongStudy;
  /** A song's place in the set list, or null once it is taken off. */
  setlist: Register<number | null>;
  offset: Register<number>;
  /** By date. */
  day: StudyDay;
  /** By `cardId`, as is the next. */
  card: Card;
  share: CardShare;
  /** By name. */
  setting: Register<Settings[SettingName]>;
  /** By query; false once it is deleted. */
  search: Register<boolean>;
}

export type RowKind = keyof RowValues;

export interface RowKey<Kind extends RowKind = RowKind> {
  kind: Kind;
  id: string;
}

export type Row<Kind extends RowKind = RowKind> = {
  [K in Kind]: RowKey<K> & { value: RowValues[K] };
}[Kind];

export interface Table<Value> {
  get(id: string): Value | undefined;
  values(): Iterable<Value>;
  entries(): Iterable<[string, Value]>;
}

/** One learner's rows. Every rule reads from this, on the phone and on the server. */
export type Tables = { [Kind in RowKind]: Table<RowValues[Kind]> };

export type MutableTables = { [Kind in RowKind]: Map<string, RowValues[Kind]> };

export const snapshotId = (songId: string, lemma: string) => `${songId}/${lemma}`;

export function putRow<Kind extends RowKind>(tables: MutableTables, row: Row<Kind>) {
  tables[row.kind].set(row.id, row.value);
}

export function tablesOf(rows: Iterable<Row>): MutableTables {
  const tables: MutableTables = {
    word: new Map(),
    snapshot: new Map(),
    song: new Map(),
    study: new Map(),
    setlist: new Map(),
    offset: new Map(),
    day: new Map(),
    card: new Map(),
    share: new Map(),
    setting: new Map(),
    search: new Map(),
  };
  for (const row of rows) putRow(tables, row);
  return tables;
}
