import { debounce, noop } from 'es-toolkit/function';
import { syncNow } from '../actions/sync';
import { selectSetListOrder } from '../selectors/setList';
import { holdReleased } from '../slices/study';
import type { AppStore, RootState } from '../store';
import { refreshSongs } from '../sync/refreshSongs';
import { nextSignature } from '../sync/uploadSignature';
import { stopAll, watch, type Stop } from './watch';

const UNDO_WINDOW_MS = 10_000;
const DEBOUNCE_MS = 400;
const RETRY_MS = { first: 2000, longest: 120_000 };

const REVIEW_BATCH_SIZE = 25;

/** During a review the latest grade is always held, so the earlier ones wait for a full batch. */
function shouldSync(state: RootState) {
  const { held, outbox } = state.study;
  if (held) return outbox.size > REVIEW_BATCH_SIZE;
  return outbox.size > 0 || nextSignature(state) !== undefined;
}

/** Decides when to sync: after a change, on connecting or returning, and again after a failure. */
export function keepSynced(store: AppStore): Stop {
  const { dispatch, getState } = store;
  const sync = () => void (getState().status.isOnline && dispatch(syncNow()));
  const release = () => dispatch(holdReleased());
  const syncSoon = debounce(sync, DEBOUNCE_MS);
  const releaseLater = debounce(release, UNDO_WINDOW_MS);
  // A failure here changes nothing, and the next connection tries again.
  const refreshSoon = debounce(() => dispatch(refreshSongs()).catch(noop), DEBOUNCE_MS);

  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  function afterSync() {
    const outcome = getState().status.sync;
    clearTimeout(retry);
    if (outcome === 'running') return;
    if (outcome === 'idle') {
      if (failures > 0) refreshSoon();
      failures = 0;
      return;
    }
    // The jitter keeps every phone from returning at once after an outage.
    const wait = Math.min(RETRY_MS.first * 2 ** failures++, RETRY_MS.longest);
    retry = setTimeout(sync, wait * (0.5 + Math.random() / 2));
  }

  function catchUp() {
    const { isOnline, isForeground } = getState().status;
    if (isOnline || !isForeground) release();
    sync();
    if (isOnline && isForeground) refreshSoon();
  }

  const stop = stopAll(
    watch(store, ({ status }) => [status.sync], afterSync),
    watch(
      store,
      ({ status, account }) => [status.isOnline, status.isForeground, account.session],
      catchUp,
    ),
    watch(store, ({ study }) => [study.held], releaseLater),
    watch(store, state => [selectSetListOrder(state)], refreshSoon),
    watch(
      store,
      ({ study, cards }) => [study.outbox, study.held, cards.signatures],
      state => shouldSync(state) && syncSoon(),
    ),
    syncSoon.cancel,
    releaseLater.cancel,
    refreshSoon.cancel,
    () => clearTimeout(retry),
  );
  catchUp();
  return stop;
}
