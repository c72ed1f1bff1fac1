import type { SyncResponse } from '@hansojeol/study';
import type { Services } from '../../device/services';
import { queueDisk, type Queued } from './queueDisk';
import { rowsDisk } from './rowsDisk';

/** One learner's storage. A guest has one too, for settings and recent searches. */
export function learnerDisk(
  { openStorage, clock }: Pick<Services, 'openStorage' | 'clock'>,
  userId = 'guest',
) {
  // MMKV may discard a whole damaged file, so the queue has a file of its own.
  const queue = queueDisk(openStorage(`queue.v1.${userId}`));
  const rows = rowsDisk(openStorage(`rows.v1.${userId}`));

  /** Unpacks the inbox. Safe to repeat after a crash or a full disk interrupted it. */
  function settle(response: SyncResponse, outbox: Iterable<Queued>) {
    rows.save(response.rows);
    const accepted = new Set(response.accepted);
    for (const { seq, event } of outbox) {
      const rejection = response.rejected.find(({ id }) => id === event.id);
      if (rejection) queue.reject(seq, event.id, rejection.reason);
      else if (accepted.has(event.id)) queue.dequeue(seq);
    }
    rows.savePosition(response);
    rows.clearInbox();
  }

  return {
    queue,
    rows,
    settle,

    finishInbox() {
      const leftover = rows.inbox();
      if (leftover) settle(leftover, queue.loadOutbox(clock.now()));
    },

    /** Reads through a leftover inbox without unpacking it, so that a full phone still opens. */
    load() {
      const inbox = rows.inbox();
      const answered = new Set(inbox?.accepted);
      return {
        rows: [...rows.load(), ...(inbox?.rows ?? [])],
        outbox: queue.loadOutbox(clock.now()).filter(({ event }) => !answered.has(event.id)),
        rejected: queue.loadRejected(),
        signatures: queue.loadSignatures(),
      };
    },
  };
}

export type Stored = ReturnType<ReturnType<typeof learnerDisk>['load']>;
