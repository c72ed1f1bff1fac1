import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../device/services';
import { learnerDisk } from './disk/learnerDisk';
import type { RootState } from './store';

export type Thunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

/** The storage of whoever is using the app now. */
export const diskOf = (state: RootState, services: Services) =>
  learnerDisk(services, state.account.session?.user.id);
