import type { Session, WordPlace } from '@hansojeol/study';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Stored } from '../disk/learnerDisk';

/** The app now belongs to this learner, or to a guest. Nothing of the previous one may remain. */
export const learnerOpened = createAction<{ session: Session | null; stored: Stored }>(
  'learnerOpened',
);

interface AccountState {
  session: Session | null;
  /** The server no longer takes the token. Study goes on, and waits in the outbox. */
  isExpired: boolean;
  /** A guest's mark, applied once they have signed in. */
  pendingMark: { songId: string; place: WordPlace } | null;
}

const initialState: AccountState = { session: null, isExpired: false, pendingMark: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    sessionExpired(state) {
      state.isExpired = true;
    },
    pendingMarkSet(state, { payload }: PayloadAction<AccountState['pendingMark']>) {
      state.pendingMark = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(learnerOpened, (state, { payload }) => {
      state.session = payload.session;
      state.isExpired = false;
    }),
});

export const { sessionExpired, pendingMarkSet } = accountSlice.actions;
