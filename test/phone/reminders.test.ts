import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { localReminders } from '../../apps/mobile/src/device/localReminders';
import { signOut } from '../../apps/mobile/src/store/actions/account';
import { changeSetting } from '../../apps/mobile/src/store/actions/settings';
import { dueOnFrom, keepReminding } from '../../apps/mobile/src/store/background/keepReminding';
import { foregroundChanged } from '../../apps/mobile/src/store/slices/status';
import { memoryBackend, sessionFor } from '../fakes/backend';
import { phoneOn } from './phone';

let phone, centre;

/** One word was marked yesterday; it is now noon on the 10th, and reminders come at 20:00. */
beforeEach(() => {
  vi.useFakeTimers({ now: new Date(2027, 2, 9, 12) });
  const backend = memoryBackend();
  phone = phoneOn(backend, sessionFor());
  phone.device.zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  phone.restart();
  phone.mark(backend.analysed, '夢');
  phone.dispatch(changeSetting('reminderEnabled', true));
  vi.setSystemTime(new Date(2027, 2, 10, 12));
  phone.restart();

  centre = { allowed: 'granted' };
  const notifier = {
    permission: async () => centre.allowed,
    replacePending: async (pending, isExact) => Object.assign(centre, { pending, isExact }),
  };
  keepReminding(
    phone.store,
    localReminders(notifier, phone.device.services.clock, dueOnFrom(phone.store)),
  );
});
afterEach(() => vi.useRealTimers());

async function nextReminders(count) {
  await vi.runAllTimersAsync();
  return centre.pending.slice(0, count).map(({ at }) => new Date(at));
}

const evenings = (...days) => days.map(day => new Date(2027, 2, day, 20));

test('three days without opening the app bring three reminders', async () => {
  expect(await nextReminders(3)).toEqual(evenings(10, 11, 12));
  expect(centre.pending).toHaveLength(30);
});

test('finishing today silences tonight but not tomorrow', async () => {
  phone.grade('夢');
  expect(await nextReminders(1)).toEqual(evenings(11));
});

test('days with nothing due are skipped', async () => {
  phone.grade('夢');
  phone.grade('夢');
  expect(await nextReminders(1)).toEqual(evenings(13));
});

test('a time that has passed starts tomorrow', async () => {
  phone.dispatch(changeSetting('reminderTime', '07:30'));
  expect(await nextReminders(1)).toEqual([new Date(2027, 2, 11, 7, 30)]);
});

test('nothing is planned while permission is denied, and it is checked again on return', async () => {
  centre.allowed = 'denied';
  phone.dispatch(foregroundChanged(false));
  expect(await nextReminders(1)).toEqual([]);
  centre.allowed = 'inexact';
  phone.dispatch(foregroundChanged(true));
  expect([await nextReminders(1), centre.isExact]).toEqual([evenings(10), false]);
});

test.each([
  ['switching off', () => changeSetting('reminderEnabled', false)],
  ['signing out', signOut],
])('%s cancels them all', async (_, action) => {
  await nextReminders(1);
  phone.dispatch(action());
  expect(await nextReminders(1)).toEqual([]);
});
