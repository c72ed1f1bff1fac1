import { DEFAULT_SETTINGS, isTimeZone, localDateOf } from '@hansojeol/study';
import { clockRead } from '../slices/status';
import { diskOf, type Thunk } from '../thunk';
import { persist } from './record';
import { changeSetting } from './settings';

/** Brings today's date and the time zone up to date. */
export const readClock = (): Thunk => (dispatch, getState, services) => {
  const zone = services.clock.timeZone();
  const timeZone = isTimeZone(zone) ? zone : DEFAULT_SETTINGS.timezone;
  dispatch(clockRead({ date: localDateOf(services.clock.now(), timeZone), timeZone }));

  // Only a change on this phone counts, or two phones in different zones would take turns.
  const { rows } = diskOf(getState(), services);
  if (!getState().account.session || rows.reportedZone() === timeZone) return;
  if (dispatch(changeSetting('timezone', timeZone))) {
    dispatch(persist(() => rows.saveReportedZone(timeZone)));
  }
};
