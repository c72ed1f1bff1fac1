import {
  applyEvent,
  parseEvent,
  putRow,
  Refusal,
  rowsTouchedBy,
  tablesOf,
  type Row,
  type RowKey,
  type StudyEvent,
  type SyncRequest,
  type SyncResponse,
} from '@hansojeol/study';
import { uniqBy } from 'es-toolkit';
import { shareNewCards } from '../cards/shares';
import type { Services } from '../services';
import { appendEvents } from './events';
import { rowsByKey, rowsChangedAfter, saveRows, withLearner } from './rows';
import { withoutWithdrawnLines } from './sourceLines';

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
    // A cursor that this database never gave out starts its phone over.
    const cursor = request.cursor > rowVersion ? 0 : request.cursor;
    const [fresh, touched, missed] = await Promise.all([
      appendEvents(tx, userId, await withoutWithdrawnLines(tx, events)),
      rowsByKey(tx, userId, latest(events.flatMap(rowsTouchedBy))),
      cursor < rowVersion ? rowsChangedAfter(tx, userId, cursor) : [],
    ]);
    const folded = rowsChangedBy(fresh, touched);
    const changed = [...folded, ...(await shareNewCards(tx, userId, folded))];
    await saveRows(tx, userId, changed);

    const reached = missed.at(-1)?.version ?? rowVersion;
    const more = reached < rowVersion;
    return {
      accepted: events.map(event => event.id),
      rejected,
      rows: latest([...missed.map(({ row }) => row), ...touched, ...changed]),
      cursor: more ? reached : rowVersion + changed.length,
      more,
      serverTime: now(),
    };
  });
}
