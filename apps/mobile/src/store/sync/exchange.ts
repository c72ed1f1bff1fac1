import { SYNC_LIMITS } from '@hansojeol/study';
import type { Queued } from '../disk/queueDisk';
import { clockCompared } from '../slices/status';
import { responseReceived } from '../slices/study';
import type { RootState } from '../store';
import { diskOf, type Thunk } from '../thunk';
import type { Caller } from './caller';

const CLOCK_TOLERANCE_MS = 10 * 60_000;

// A UTF-16 unit takes at most three bytes in UTF-8.
const MOST_CHARACTERS = SYNC_LIMITS.bytes / 4;

export const hasEventsToSend = ({ study }: RootState) => study.outbox.size > (study.held ? 1 : 0);

function nextBatch({ study: { outbox, held } }: RootState): Queued[] {
  let characters = 0;
  const fits = (queued: Queued, index: number) => {
    characters += JSON.stringify(queued.event).length;
    return queued !== held && (index === 0 || characters <= MOST_CHARACTERS);
  };
  return outbox.take(SYNC_LIMITS.events).takeWhile(fits).toArray();
}

/** One round trip: the oldest events out, changed rows in. Resolves to whether more rows wait. */
export const exchange =
  (caller: Caller): Thunk<Promise<boolean>> =>
  async (dispatch, getState, services) => {
    const disk = diskOf(getState(), services);
    disk.finishInbox();
    const batch = nextBatch(getState());
    const request = {
      cursor: disk.rows.position().cursor,
      events: batch.map(({ event }) => event),
    };
    const response = await services.backend.sync(caller.token, request);
    if (caller.hasLeft()) return false;

    // This one write is the commit: whatever interrupts the rest, the inbox finishes it.
    disk.rows.saveInbox(response);
    dispatch(responseReceived(response));
    disk.settle(response, batch);
    const skew = Math.abs(response.serverTime - services.clock.now());
    dispatch(clockCompared(skew < CLOCK_TOLERANCE_MS));
    return response.more;
  };
