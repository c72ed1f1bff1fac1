import type { Session } from '@hansojeol/study';
import { isRefusal, Unreachable } from '../../api/backend';
import { sessionExpired } from '../slices/account';
import { syncChanged } from '../slices/status';
import type { Caller } from '../sync/caller';
import { exchange, hasEventsToSend } from '../sync/exchange';
import { nextSignature, uploadSignature } from '../sync/uploadSignature';
import type { Thunk } from '../thunk';
import { closeLearner } from './learner';

const drain =
  (caller: Caller): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    while (!caller.hasLeft()) {
      const hasMoreRows = await dispatch(exchange(caller));
      if (caller.hasLeft() || hasMoreRows || hasEventsToSend(getState())) continue;
      const signature = nextSignature(getState());
      if (!signature) return void dispatch(syncChanged('idle'));
      await dispatch(uploadSignature(caller, signature));
    }
  };

const recover =
  (error: unknown): Thunk =>
  dispatch => {
    // Only this answer wipes a phone. A plain 401 keeps everything for the next sign-in.
    if (isRefusal(error, 'account_deleted')) return dispatch(closeLearner({ keepUnsent: false }));
    if (isRefusal(error, 'unauthenticated')) dispatch(sessionExpired());
    dispatch(syncChanged(error instanceof Unreachable ? 'unreachable' : 'failed'));
  };

const underWay = new WeakMap<Session, Promise<void>>();

/** Syncs until nothing is left, one request at a time. Never rejects: see `status.sync`. */
export const syncNow = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { session, isExpired } = getState().account;
  if (!session || isExpired) return;
  if (!underWay.has(session)) {
    const caller = { token: session.token, hasLeft: () => getState().account.session !== session };
    const running = dispatch(drain(caller))
      .catch((error: unknown) => (caller.hasLeft() ? undefined : dispatch(recover(error))))
      .finally(() => underWay.delete(session));
    underWay.set(session, running);
    dispatch(syncChanged('running'));
  }
  await underWay.get(session);
};
