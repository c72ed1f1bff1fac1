import { Refusal } from '@hansojeol/study';
import { isEqual, noop } from 'es-toolkit';
import type { Autosave, Draft } from '../../../drafts/wire';
import { rebase, typedPartOf } from './rebase';

const SAVE_DELAY_MS = 600;
const RETRY_DELAY_MS = 4000;

export interface DraftServer {
  load(): Promise<Draft>;
  save(autosave: Autosave): Promise<{ revision: number }>;
}

export interface DraftState {
  draft: Draft;
  isSaved: boolean;
  /** Why saving has stopped. */
  failure?: Error;
}

export const isConflict = (error: unknown) => error instanceof Refusal && error.code === 'conflict';

const isGone = (error: unknown) => error instanceof Refusal && error.code === 'not_found';

/** One open draft. Its calls go one at a time, since each needs the revision that the last left. */
export function createDraftSession(opened: Draft, server: DraftServer) {
  let stored = opened;
  let state: DraftState = { draft: opened, isSaved: true };
  let queue: Promise<unknown> = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const listeners = new Set<() => void>();

  function show(draft: Draft, failure?: Error) {
    state = { draft, failure, isSaved: isEqual(typedPartOf(draft), typedPartOf(stored)) };
    for (const listener of listeners) listener();
  }

  function inTurn<Result>(work: () => Promise<Result>) {
    const result = queue.then(work);
    queue = result.catch(noop);
    return result;
  }

  function saveAfter(delayMs: number) {
    timer ??= setTimeout(() => {
      timer = undefined;
      inTurn(save).catch(noop);
    }, delayMs);
  }

  async function save() {
    if (state.isSaved) return;
    const sent = state.draft;
    const { revision } = await server
      .save({ revision: stored.revision, ...typedPartOf(sent) })
      .catch((error: Error) => {
        show(state.draft, error);
        if (!isConflict(error) && !isGone(error)) saveAfter(RETRY_DELAY_MS);
        throw error;
      });
    stored = { ...sent, revision };
    show(state.draft);
  }

  function adopt(latest: Draft, mine = state.draft) {
    const merged = rebase(stored, mine, latest);
    stored = latest;
    show(merged);
    return merged;
  }

  /** Makes a call about the draft, once everything typed so far is saved. */
  const call = <Result>(request: (revision: number) => Promise<Result>) =>
    inTurn(async () => {
      await save();
      return request(stored.revision).catch(async (error: Error) => {
        // A clash of titles is a conflict too, but not one that reloading would settle.
        const isStale = isConflict(error) && (await server.load()).revision !== stored.revision;
        if (isStale) show(state.draft, error);
        throw error;
      });
    });

  return {
    call,
    state: () => state,
    revision: () => stored.revision,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Shows the edit at once, and saves it shortly. */
    edit(change: (draft: Draft) => Partial<Draft>) {
      show({ ...state.draft, ...change(state.draft) }, state.failure);
      saveAfter(SAVE_DELAY_MS);
    },
    /** A change that the server makes, and answers with the whole draft. */
    change: (request: (revision: number) => Promise<Draft>) =>
      call(async revision => adopt(await request(revision))),
    /** Settles a conflict by taking the latest draft, with or without what is unsaved here. */
    reload: ({ keepMine }: { keepMine: boolean }) =>
      inTurn(async () => {
        adopt(await server.load(), keepMine ? state.draft : stored);
        await save();
      }),
  };
}

export type DraftSession = ReturnType<typeof createDraftSession>;

/** What every step of the workspace is given. */
export interface StepProps {
  draft: Draft;
  session: DraftSession;
}
