import type { LocalDate } from '../dates';
import { editsOf } from './edits';
import { EVENT_VERSION, type StudyAction, type StudyEvent } from './events';
import type { Row, RowKey, Tables } from './rows';

/** Stamps an action later than everything it overwrites, even if the clock has gone back. */
export function createEvent(
  tables: Tables,
  action: StudyAction,
  { id, now, date }: { id: string; now: number; date: LocalDate },
): StudyEvent {
  const overwritten = editsOf(action, date).flatMap(edit => edit.overwrites(tables));
  const at = Math.max(now, ...overwritten.map(stamp => (stamp ? stamp.at + 1 : 0)));
  return { ...action, v: EVENT_VERSION, id, at, date };
}

export const rowsTouchedBy = (event: StudyEvent): RowKey[] =>
  editsOf(event, event.date).map(({ kind, id }) => ({ kind, id }));

/** The touched rows as they stand after the event. Apply each event exactly once: days count. */
export const applyEvent = (tables: Tables, event: StudyEvent): Row[] =>
  editsOf(event, event.date).map(edit => edit.apply(tables, { at: event.at, by: event.id }));
