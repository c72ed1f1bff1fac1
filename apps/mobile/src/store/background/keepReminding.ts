import { sumBy } from 'es-toolkit/math';
import { debounce, noop } from 'es-toolkit/function';
import type { DueOn, ReminderService } from '../../device/reminders';
import { selectIsGuest, selectSettings } from '../selectors/account';
import { selectDueItems, selectForecast, selectTodaysStudy } from '../selectors/words';
import type { AppStore } from '../store';
import { stopAll, watch, type Stop } from './watch';

// Planning reads every word, so it waits for a pause in the tapping.
const PAUSE_MS = 1500;

export const dueOnFrom =
  (store: AppStore): DueOn =>
  date =>
    sumBy(selectForecast(store.getState()), day => (day.date <= date ? day.count : 0));

/** Plans the reminders again after any change, and at once on leaving or entering the app. */
export function keepReminding(store: AppStore, reminders: ReminderService): Stop {
  function plan() {
    const state = store.getState();
    const { reminderEnabled, reminderTime } = selectSettings(state);
    const planning =
      reminderEnabled && !selectIsGuest(state)
        ? reminders.schedule(
            reminderTime,
            selectTodaysStudy(state) ? 0 : selectDueItems(state).length,
          )
        : reminders.cancel();
    // The next change or return plans again.
    planning.catch(noop);
  }

  const planSoon = debounce(plan, PAUSE_MS);
  planSoon();
  return stopAll(
    watch(store, ({ study, status }) => [study.tables, status.today, status.timeZone], planSoon),
    watch(store, ({ status, account }) => [status.isForeground, account.session], plan),
    planSoon.cancel,
  );
}
