import {
  applyEvent,
  parseEvent,
  putRow,
  Refusal,
  rowsTouchedBy,
  SYNC_LIMITS,
  tablesOf,
  type Row,
  type RowKey,
  type StudyEvent,
  type SyncRequest,
  type SyncResponse,
} from '@hansojeol/study';
import { uniqBy } from 'es-toolkit';
import { shareNewCards } from '../cards/shares';
import type { Queries } from '../database/connect';
import type { Services } from '../services';
import { rowsByKey, rowsChangedAfter, saveRows, withLearner } from './rows';
import { withoutWithdrawnLines } from './sourceLines';
import { studyEvents } from './tables';

/** The last of each row, where several share a key. */
const latest = <Keyed extends RowKey>(rows: Keyed[]) => [
  ...new Map(rows.map(row => [`${row.kind}/${row.id}`, row])).values(),
];

function sortOut(batch: SyncRequest['events']) {
  const events: StudyEvent[] = [];
  const rejected: SyncResponse['rejected'] = [];
  for (const candidate of uniqBy(batch, event => event.id)) {
    try {
      events.push(parseEvent(candidate));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      rejected.push({ id: candidate.id, reason: error.message });
    }
  }
  return { events, rejected };
}

/** Stores the events and returns those seen for the first time. */
async function append(tx: Queries, userId: string, events: StudyEvent[]) {
  if (events.length === 0) return [];
  const inserted = await tx
    .insert(studyEvents)
    .values(events.map(event => ({ userId, id: event.id, event })))
    .onConflictDoNothing()
    .returning({ id: studyEvents.id });
  const freshIds = new Set(inserted.map(({ id }) => id));
  return events.filter(event => freshIds.has(event.id));
}

function rowsChangedBy(events: StudyEvent[], before: Row[]): Row[] {
  const tables = tablesOf(before);
  const changes = events.flatMap(event => {
    const rows = applyEvent(tables, event);
    for (const row of rows) putRow(tables, row);
    return rows;
  });
  return latest(changes);
}

export function sync(
  { db, now }: Pick<Services, 'db' | 'now'>,
  userId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const { events, rejected } = sortOut(request.events);
  return withLearner(db, userId, async (tx, rowVersion) => {
    const fresh = await append(tx, userId, await withoutWithdrawnLines(tx, events));
    const touched = await rowsByKey(tx, userId, latest(events.flatMap(rowsTouchedBy)));
    const folded = rowsChangedBy(fresh, touched);
    const changed = [...folded, ...(await shareNewCards(tx, userId, folded))];
    await saveRows(tx, userId, changed);

    // A cursor from the future means that the database was restored: start that phone over.
    const cursor = request.cursor > rowVersion ? 0 : request.cursor;
    const missed =
      cursor < rowVersion ? await rowsChangedAfter(tx, userId, cursor, SYNC_LIMITS.rows) : [];
    const newest = rowVersion + changed.length;
    const reached = missed.at(-1)?.version ?? newest;
    return {
      accepted: events.map(event => event.id),
      rejected,
      rows: latest([...touched, ...changed, ...missed.map(({ row }) => row)]),
      cursor: reached,
      more: reached < newest,
      serverTime: now(),
    };
  });
}
