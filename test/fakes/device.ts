import { memoryStorage } from '../../dev/memoryStorage';

/** A ReminderService that records its calls. */
function recordingReminders() {
  const reminders = {
    calls: [],
    allowed: 'granted',
    permission: async () => reminders.allowed,
    onOpened(listener) {
      reminders.tap = listener;
      return () => {};
    },
  };
  for (const name of ['requestPermission', 'schedule', 'cancel', 'openSettings']) {
    reminders[name] = async (...parameters) => {
      reminders.calls.push([name, ...parameters]);
      return reminders.allowed;
    };
  }
  return reminders;
}

/** A phone for tests to set: its time, its zone, and how many more writes its storage survives. */
export function fakeDevice(backend, stored) {
  const files = new Map();
  const device = {
    aheadMs: 0,
    zone: 'Asia/Seoul',
    isFull: false,
    writesLeft: Infinity,
    files,
    shared: [],
    reminders: recordingReminders(),
  };

  device.storage = memoryStorage(stored, (_, value) => {
    if (device.writesLeft-- <= 0) throw new Error('The app has died.');
    if (device.isFull && value !== undefined) throw new Error('No space is left.');
  });
  device.setTime = iso => void (device.aheadMs = Date.parse(iso) - Date.now());

  const share = async (...what) => void device.shared.push(what);
  device.services = {
    backend,
    clock: { now: () => Date.now() + device.aheadMs, timeZone: () => device.zone },
    openStorage: device.storage.open,
    imageFiles: {
      write: async (name, png) => void files.set(name, png),
      read: async name => files.get(name) ?? null,
      remove: async name => void files.delete(name),
      uriOf: name => `file:///${name}`,
    },
    watchNetwork(listener) {
      device.setOnline = listener;
      listener(true);
      return () => {};
    },
    createReminders: () => device.reminders,
    sharing: { copy: share, shareFile: share, shareStory: share },
    VideoPlayer({ ref, onEvent }) {
      device.player = { commands: device.player?.commands ?? [], emit: onEvent };
      ref.current = { send: command => device.player.commands.push(command) };
      return null;
    },
    TimePicker: () => null,
    applyTheme() {},
    hideSplash() {},
  };
  return device;
}
