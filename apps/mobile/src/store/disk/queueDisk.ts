import { rowsTouchedBy, type StudyEvent } from '@hansojeol/study';
import type { KeyValueStore } from '../../device/storage';
import { idsUnder, readJson, writeJson } from './json';

export interface Queued {
  seq: number;
  event: StudyEvent;
}

/** An event that could not be used, kept as the text it was stored as. */
export interface Rejected {
  id: string;
  reason: string;
  text: string;
}

export interface SavedSignature {
  file: string;
  /** The server's address for this file, once it is uploaded. */
  uploadedAs?: string | null;
  /** Why the server would not take it. */
  refusal?: string;
}

export function eventIn(text: string): StudyEvent | undefined {
  try {
    const event = JSON.parse(text) as StudyEvent;
    return typeof event.id === 'string' && rowsTouchedBy(event) ? event : undefined;
  } catch {
    return undefined;
  }
}

/** What exists only on this phone until the server confirms it. */
export function queueDisk(store: KeyValueStore) {
  function reject(seq: number, id: string, reason: string) {
    const text = store.getString(`out/${seq}`);
    if (text !== undefined) writeJson(store, `rejected/${id}`, { id, reason, text });
    store.remove(`out/${seq}`);
  }

  return {
    /** Oldest first. A damaged entry is set aside, so that it blocks nothing. */
    loadOutbox(now: number): Queued[] {
      const order = idsUnder(store, 'out/')
        .map(Number)
        .sort((a, b) => a - b);
      return order.flatMap(seq => {
        const event = eventIn(store.getString(`out/${seq}`) ?? '');
        if (!event) reject(seq, `damaged-${now}-${seq}`, '저장된 기록이 손상됐어요.');
        return event ? { seq, event } : [];
      });
    },
    enqueue: ({ seq, event }: Queued) => writeJson(store, `out/${seq}`, event),
    dequeue: (seq: number) => store.remove(`out/${seq}`),

    reject,
    loadRejected: () =>
      idsUnder(store, 'rejected/').flatMap(id => readJson<Rejected>(store, `rejected/${id}`) ?? []),
    forgetRejected: (id: string) => store.remove(`rejected/${id}`),

    /** By card id. */
    loadSignatures(): Record<string, SavedSignature> {
      const entries = idsUnder(store, 'signature/').flatMap(cardId => {
        const signature = readJson<SavedSignature>(store, `signature/${cardId}`);
        return signature ? [[cardId, signature] as const] : [];
      });
      return Object.fromEntries(entries);
    },
    saveSignature(cardId: string, signature: SavedSignature | null) {
      if (signature) writeJson(store, `signature/${cardId}`, signature);
      else store.remove(`signature/${cardId}`);
    },

    clear: () => store.clearAll(),
  };
}
