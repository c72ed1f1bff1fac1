import { cardId } from '@hansojeol/study';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SavedSignature } from '../disk/queueDisk';
import { learnerOpened } from './account';
import { eventQueued } from './study';

interface CardsState {
  /** Ids of the cards just earned on this phone, waiting for their celebration. */
  uncelebrated: string[];
  /** By card id. */
  signatures: Record<string, SavedSignature>;
}

const initialState: CardsState = { uncelebrated: [], signatures: {} };

export const cardsSlice = createSlice({
  name: 'cards',
  initialState,
  reducers: {
    celebrationStarted(state) {
      state.uncelebrated = [];
    },
    signaturesChanged(state, { payload }: PayloadAction<CardsState['signatures']>) {
      state.signatures = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(learnerOpened, (_, { payload }) => ({
        uncelebrated: [],
        signatures: payload.stored.signatures,
      }))
      .addCase(eventQueued, (state, { payload: { event } }) => {
        if (event.type === 'award') state.uncelebrated.push(cardId(event));
      }),
});

export const { celebrationStarted, signaturesChanged } = cardsSlice.actions;
