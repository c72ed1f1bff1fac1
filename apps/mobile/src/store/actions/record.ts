import {
  applyEvent,
  createEvent,
  localDateOf,
  type StudyAction,
  type StudyEvent,
} from '@hansojeol/study';
import { attempt } from 'es-toolkit/util';
import { v7 as uuid } from 'uuid';
import { eventIn } from '../disk/queueDisk';
import { songDisk } from '../disk/songDisk';
import { saveFailed } from '../slices/status';
import { eventQueued, heldEventDeleted, rejectionCleared, rowsConfirmed } from '../slices/study';
import { diskOf, type Thunk } from '../thunk';

/** Whether the write went through. On a full phone, cached lyrics give way to it. */
export const persist =
  (write: () => void): Thunk<boolean> =>
  (dispatch, _, services) => {
    const succeeds = () => attempt(write)[0] === null;
    if (succeeds()) return true;
    songDisk(services).clear();
    if (succeeds()) return true;
    dispatch(saveFailed());
    return false;
  };

const enqueue =
  (event: StudyEvent, isHeld: boolean): Thunk<boolean> =>
  (dispatch, getState, services) => {
    const queued = { seq: (getState().study.outbox.last()?.seq ?? 0) + 1, event };
    const isSaved = dispatch(persist(() => diskOf(getState(), services).queue.enqueue(queued)));
    if (isSaved) dispatch(eventQueued({ ...queued, isHeld }));
    return isSaved;
  };

// No server will ever confirm a guest's settings and searches, so they become rows at once.
const keepLocally =
  (event: StudyEvent): Thunk<boolean> =>
  (dispatch, getState, services) => {
    const rows = applyEvent(getState().study.tables, event);
    const isSaved = dispatch(persist(() => diskOf(getState(), services).rows.save(rows)));
    if (isSaved) dispatch(rowsConfirmed(rows));
    return isSaved;
  };

/** Stores one event and only then shows it. Returns whether it could be stored. */
export const record =
  (action: StudyAction, { canUndo = false } = {}): Thunk<boolean> =>
  (dispatch, getState, { clock }) => {
    const { account, status, study } = getState();
    const now = clock.now();
    const date = localDateOf(now, status.timeZone);
    const event = createEvent(study.tables, action, { id: uuid(), now, date });
    return dispatch(account.session ? enqueue(event, canUndo) : keepLocally(event));
  };

/** Deletes the held event. One that may have reached the server is never undone. */
export const undo = (): Thunk<boolean> => (dispatch, getState, services) => {
  const { held } = getState().study;
  if (!held) return false;
  diskOf(getState(), services).queue.dequeue(held.seq);
  dispatch(heldEventDeleted());
  return true;
};

/** Queues the rejected events again. Damaged ones, which can never be read, are dropped. */
export const retryRejected = (): Thunk => (dispatch, getState, services) => {
  for (const { id, text } of getState().study.rejected) {
    const event = eventIn(text);
    if (event && !dispatch(enqueue(event, false))) return;
    diskOf(getState(), services).queue.forgetRejected(id);
    dispatch(rejectionCleared(id));
  }
};
