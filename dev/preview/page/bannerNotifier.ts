import { faces, palettes } from '@hansojeol/design/tokens';
import type { Notifier, Reminder } from '../../../apps/mobile/src/device/localReminders';
import type { ReminderPermission } from '../../../apps/mobile/src/device/reminders';

const BANNER = `position: fixed; inset: 8px 8px auto; padding: 14px 16px; border: 0; border-radius: 16px;
  background: ${palettes.dark.quiet}; color: ${palettes.dark.ink}; font: 14px ${faces.korean.medium}; text-align: left`;

/** Set `localStorage.notifications` to `denied` or `inexact` to see those states. */
const permission = async () =>
  (localStorage.getItem('notifications') ?? 'granted') as ReminderPermission;

/** Shows each reminder as a banner on the page when its time comes. */
export function bannerNotifier(): Notifier {
  const taps = new EventTarget();
  let pending: Reminder[] = [];

  function show({ title, body }: Reminder) {
    const banner = document.body.appendChild(document.createElement('button'));
    banner.style.cssText = BANNER;
    banner.textContent = `${title} · ${body}`;
    banner.onclick = () => {
      banner.remove();
      taps.dispatchEvent(new Event('tap'));
    };
  }

  setInterval(() => {
    const now = Date.now();
    pending.filter(({ at }) => at <= now).forEach(show);
    pending = pending.filter(({ at }) => at > now);
  }, 500);

  return {
    permission,
    requestPermission: permission,
    openSettings: async () => localStorage.removeItem('notifications'),
    replacePending: async reminders => void (pending = reminders),
    onOpened(listener) {
      taps.addEventListener('tap', listener);
      return () => taps.removeEventListener('tap', listener);
    },
  };
}
