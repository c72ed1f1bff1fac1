import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createQueryClient } from './api/queryClient';
import type { Services } from './device/services';
import { dueOnFrom, keepReminding } from './store/background/keepReminding';
import { keepSynced } from './store/background/keepSynced';
import { keepTime } from './store/background/keepTime';
import { stopAll } from './store/background/watch';
import { foregroundChanged, networkChanged } from './store/slices/status';
import { createStore } from './store/store';

/** What lives as long as the app: its store, its caches and its background work. */
export function createRuntime(services: Services) {
  const store = createStore(services);
  const reminders = services.createReminders(dueOnFrom(store));
  const queryClient = createQueryClient();

  function start() {
    const appState = AppState.addEventListener('change', state => {
      focusManager.setFocused(state === 'active');
      store.dispatch(foregroundChanged(state === 'active'));
    });
    return stopAll(
      () => appState.remove(),
      services.watchNetwork(isOnline => {
        onlineManager.setOnline(isOnline);
        store.dispatch(networkChanged(isOnline));
      }),
      keepTime(store, services.clock),
      keepSynced(store),
      keepReminding(store, reminders),
      () => queryClient.clear(),
    );
  }

  return { store, queryClient, start, services: { ...services, reminders } };
}
