import { settingsOf } from '@hansojeol/study';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { table } from './table';

export const selectIsGuest = (state: RootState) => state.account.session === null;

export const selectSettings = createSelector([table('setting')], settingsOf);

export const selectUnsentSignatures = createSelector(
  [(state: RootState) => state.cards.signatures],
  signatures =>
    Object.entries(signatures).filter(([, { uploadedAs, refusal }]) => !uploadedAs && !refusal),
);

export const selectUnsentCount = (state: RootState) =>
  state.study.outbox.size + selectUnsentSignatures(state).length;
