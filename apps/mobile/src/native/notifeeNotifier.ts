import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { palettes } from '@hansojeol/design/tokens';
import { Linking, Platform } from 'react-native';
import type { Notifier } from '../device/localReminders';
import type { ReminderPermission } from '../device/reminders';

const CHANNEL = { id: 'review', name: '복습 알림', sound: 'default' };

async function permission(): Promise<ReminderPermission> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  if (await notifee.isChannelBlocked(CHANNEL.id)) return 'denied';
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
}

/** A tap can arrive before the navigator is listening, so it is kept until then. */
function taps(): Notifier['onOpened'] {
  let listener: (() => void) | undefined;
  let isWaiting = false;
  const tapped = () => (listener ? listener() : (isWaiting = true));
  const hear = async ({ type }: Event) => void (type === EventType.PRESS && tapped());
  notifee.onForegroundEvent(hear);
  notifee.onBackgroundEvent(hear);

  return next => {
    listener = next;
    if (isWaiting) next();
    isWaiting = false;
    // iOS reports the launching tap as an ordinary event.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then(launched => launched && tapped());
    }
    return () => void (listener = undefined);
  };
}

export const notifeeNotifier = (): Notifier => ({
  permission,
  requestPermission: () => notifee.requestPermission().then(permission),
  onOpened: taps(),

  async openSettings() {
    if ((await permission()) === 'inexact') return notifee.openAlarmPermissionSettings();
    // Android reports "denied" also when it has never asked, and then its own dialog is enough.
    await notifee.requestPermission();
    if ((await permission()) === 'denied') await Linking.openSettings();
  },

  async replacePending(reminders, isExact) {
    await notifee.cancelTriggerNotifications();
    if (reminders.length > 0) await notifee.createChannel(CHANNEL);
    // Without the alarm permission, Notifee drops an exact trigger and says nothing.
    const type = isExact
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    const android = {
      channelId: CHANNEL.id,
      sound: CHANNEL.sound,
      smallIcon: 'ic_notification',
      color: palettes.light.action,
      pressAction: { id: 'default' },
    };
    for (const { at, ...notification } of reminders) {
      // Notifee throws on a time that has just passed, which would lose the days after it.
      if (at <= Date.now()) continue;
      await notifee.createTriggerNotification(
        { ...notification, android, ios: { sound: 'default' } },
        { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: { type } },
      );
    }
  },
});
