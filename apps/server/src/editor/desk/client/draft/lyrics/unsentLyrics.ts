import { useSyncExternalStore } from 'react';

// Lyrics are saved only when they are analysed. Until then they are kept here, by draft id, so
// that they survive navigation and the other steps can warn about them.
const unsentLyrics = new Map<string, string>();
const listeners = new Set<() => void>();

addEventListener('beforeunload', event => {
  if (unsentLyrics.size > 0) event.preventDefault();
});

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** An undefined `text` clears the entry. */
export function setUnsentLyrics(draftId: string, text: string | undefined) {
  if (text === undefined) unsentLyrics.delete(draftId);
  else unsentLyrics.set(draftId, text);
  for (const listener of listeners) listener();
}

export const useUnsentLyrics = (draftId: string) =>
  useSyncExternalStore(subscribe, () => unsentLyrics.get(draftId));
