import type { Clock } from '../../device/services';
import { readClock } from '../actions/clock';
import type { AppStore } from '../store';
import { stopAll, watch, type Stop } from './watch';

const MINUTE_MS = 60_000;

/** Reads the clock as each minute begins, midnight among them, and on returning to the app. */
export function keepTime(store: AppStore, clock: Clock): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick() {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (clock.now() % MINUTE_MS));
    store.dispatch(readClock());
  }
  tick();
  return stopAll(
    watch(store, ({ status }) => [status.isForeground], tick),
    () => clearTimeout(timer),
  );
}
