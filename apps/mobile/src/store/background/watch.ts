import { shallowEqual } from 'react-redux';
import type { AppStore, RootState } from '../store';

export type Stop = () => void;

/** Runs the effect whenever one of the selected values changes. */
export function watch(
  store: AppStore,
  select: (state: RootState) => unknown[],
  effect: (state: RootState) => void,
): Stop {
  let seen = select(store.getState());
  return store.subscribe(() => {
    const previous = seen;
    seen = select(store.getState());
    if (!shallowEqual(previous, seen)) effect(store.getState());
  });
}

export const stopAll =
  (...stops: Stop[]): Stop =>
  () =>
    stops.forEach(stop => stop());
