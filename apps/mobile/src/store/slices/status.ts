import type { Today } from '@hansojeol/study';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { learnerOpened } from './account';

interface StatusState {
  isOnline: boolean;
  isForeground: boolean;
  sync: 'idle' | 'running' | 'unreachable' | 'failed';
  today: Today;
  timeZone: string;
  /** Counts the actions that a full phone could not store. */
  failedSaves: number;
}

const initialState: StatusState = {
  isOnline: true,
  isForeground: true,
  sync: 'idle',
  today: { date: '', clockAgrees: true },
  timeZone: 'UTC',
  failedSaves: 0,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    syncChanged(state, { payload }: PayloadAction<StatusState['sync']>) {
      state.sync = payload;
    },
    clockRead(state, { payload }: PayloadAction<{ date: string; timeZone: string }>) {
      state.today.date = payload.date;
      state.timeZone = payload.timeZone;
    },
    clockCompared(state, { payload }: PayloadAction<boolean>) {
      state.today.clockAgrees = payload;
    },
    saveFailed(state) {
      state.failedSaves += 1;
    },
  },
  extraReducers: builder =>
    builder.addCase(learnerOpened, state => {
      state.sync = 'idle';
    }),
});

export const {
  networkChanged,
  foregroundChanged,
  syncChanged,
  clockRead,
  clockCompared,
  saveFailed,
} = statusSlice.actions;
