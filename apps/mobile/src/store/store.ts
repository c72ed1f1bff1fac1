import { combineReducers, configureStore } from '@reduxjs/toolkit';
import type { Services } from '../device/services';
import { readClock } from './actions/clock';
import { openLearner } from './actions/learner';
import { sessionDisk } from './disk/sessionDisk';
import { accountSlice } from './slices/account';
import { cardsSlice } from './slices/cards';
import { filtersSlice } from './slices/filters';
import { statusSlice } from './slices/status';
import { studyReducer } from './slices/study';

const reducer = combineReducers({
  account: accountSlice.reducer,
  cards: cardsSlice.reducer,
  filters: filtersSlice.reducer,
  status: statusSlice.reducer,
  study: studyReducer,
});

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createStore>;

/** Reads the phone's storage at once, so that the first screen is already the right one. */
export function createStore(services: Services) {
  const store = configureStore({
    reducer,
    // Both checks would walk every row on every action, and the rows are immutable maps anyway.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }),
  });
  store.dispatch(openLearner(sessionDisk(services).load()));
  store.dispatch(readClock());
  return store;
}
