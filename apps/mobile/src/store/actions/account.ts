import type { Session } from '@hansojeol/study';
import { noop } from 'es-toolkit/function';
import { isRefusal } from '../../api/backend';
import { sessionDisk } from '../disk/sessionDisk';
import type { Thunk } from '../thunk';
import { readClock } from './clock';
import { closeLearner, openLearner } from './learner';
import { persist } from './record';

export const signIn =
  (session: Session): Thunk =>
  (dispatch, getState, services) => {
    const previous = getState().account.session;
    if (previous && previous.user.id !== session.user.id) {
      dispatch(closeLearner({ keepUnsent: true }));
    }
    dispatch(persist(() => sessionDisk(services).save(session)));
    dispatch(openLearner(session));
    dispatch(readClock());
  };

/** Works offline too: a token that cannot be revoked now is gone from the phone and expires. */
export const signOut =
  (): Thunk =>
  (dispatch, getState, { backend }) => {
    const { session } = getState().account;
    dispatch(closeLearner({ keepUnsent: true }));
    if (session) backend.signOut(session.token).catch(noop);
  };

export const deleteAccount =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { backend }) => {
    const { session } = getState().account;
    if (!session) return;
    await backend.deleteAccount(session.token).catch((error: unknown) => {
      if (!isRefusal(error, 'account_deleted')) throw error;
    });
    if (getState().account.session?.user.id === session.user.id) {
      dispatch(closeLearner({ keepUnsent: false }));
    }
  };
