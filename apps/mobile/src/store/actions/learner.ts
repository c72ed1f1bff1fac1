import type { Session } from '@hansojeol/study';
import { learnerDisk } from '../disk/learnerDisk';
import { sessionDisk } from '../disk/sessionDisk';
import { songDisk } from '../disk/songDisk';
import { learnerOpened } from '../slices/account';
import { diskOf, type Thunk } from '../thunk';
import { replaceSignature } from './signatures';

export const openLearner =
  (session: Session | null): Thunk =>
  (dispatch, _, services) => {
    dispatch(learnerOpened({ session, stored: learnerDisk(services, session?.user.id).load() }));
  };

/** Leaves the phone to a guest. What is unsent either waits for this learner or goes too. */
export const closeLearner =
  ({ keepUnsent }: { keepUnsent: boolean }): Thunk =>
  (dispatch, getState, services) => {
    const { queue, rows } = diskOf(getState(), services);
    for (const [cardId, { uploadedAs }] of Object.entries(getState().cards.signatures)) {
      if (uploadedAs || !keepUnsent) dispatch(replaceSignature(cardId, null));
    }
    if (!keepUnsent) queue.clear();
    rows.clear();
    songDisk(services).clear();
    sessionDisk(services).clear();
    dispatch(openLearner(null));
  };

/** Forgets all that the server can send again. The outbox is untouched. */
export const dropDownloads = (): Thunk => (dispatch, getState, services) => {
  const { session } = getState().account;
  diskOf(getState(), services).rows.clear();
  songDisk(services).clear();
  // A new session object makes a sync that is under way discard its answer.
  dispatch(openLearner(session && { ...session }));
};
