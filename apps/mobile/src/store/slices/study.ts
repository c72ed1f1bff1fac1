import { applyEvent, type Row, type SyncResponse } from '@hansojeol/study';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { unionBy } from 'es-toolkit/array';
import { List } from 'immutable';
import type { Queued, Rejected } from '../disk/queueDisk';
import { learnerOpened } from './account';
import { NO_ROWS, withRows, type SharedTables } from './sharedTables';

interface StudyState {
  /** What the server has said. */
  confirmed: SharedTables;
  outbox: List<Queued>;
  /** What screens show: the outbox folded over the confirmed rows. */
  tables: SharedTables;
  /** The newest event, kept from the server for as long as it can be undone. */
  held: Queued | null;
  rejected: Rejected[];
}

export const eventQueued = createAction<Queued & { isHeld: boolean }>('study/eventQueued');
export const holdReleased = createAction('study/holdReleased');
export const heldEventDeleted = createAction('study/heldEventDeleted');
export const rowsConfirmed = createAction<Row[]>('study/rowsConfirmed');
export const responseReceived = createAction<SyncResponse>('study/responseReceived');
export const rejectionCleared = createAction<string>('study/rejectionCleared');

const apply = (tables: SharedTables, { event }: Queued) =>
  withRows(tables, applyEvent(tables, event));

const folded = (confirmed: SharedTables, outbox: List<Queued>) => ({
  confirmed,
  outbox,
  tables: outbox.reduce(apply, confirmed),
});

function afterResponse(state: StudyState, response: SyncResponse): StudyState {
  const refused = response.rejected.flatMap(({ id, reason }) => {
    const queued = state.outbox.find(({ event }) => event.id === id);
    return queued ? { id, reason, text: JSON.stringify(queued.event) } : [];
  });
  const answered = new Set([...response.accepted, ...refused.map(({ id }) => id)]);
  const outbox = state.outbox.filter(({ event }) => !answered.has(event.id));
  return {
    ...folded(withRows(state.confirmed, response.rows), outbox),
    held: state.held,
    rejected: unionBy(state.rejected, refused, ({ id }) => id),
  };
}

const initialState: StudyState = { ...folded(NO_ROWS, List()), held: null, rejected: [] };

export function studyReducer(state = initialState, action: UnknownAction): StudyState {
  if (learnerOpened.match(action)) {
    const { rows, outbox, rejected } = action.payload.stored;
    return { ...folded(withRows(NO_ROWS, rows), List(outbox)), held: null, rejected };
  }
  if (eventQueued.match(action)) {
    const { isHeld, ...queued } = action.payload;
    const held = isHeld ? queued : null;
    return {
      ...state,
      outbox: state.outbox.push(queued),
      tables: apply(state.tables, queued),
      held,
    };
  }
  if (holdReleased.match(action) && state.held) return { ...state, held: null };
  if (heldEventDeleted.match(action) && state.held) {
    return { ...state, ...folded(state.confirmed, state.outbox.pop()), held: null };
  }
  if (rowsConfirmed.match(action)) {
    return { ...state, ...folded(withRows(state.confirmed, action.payload), state.outbox) };
  }
  if (responseReceived.match(action)) return afterResponse(state, action.payload);
  if (rejectionCleared.match(action)) {
    return { ...state, rejected: state.rejected.filter(({ id }) => id !== action.payload) };
  }
  return state;
}
