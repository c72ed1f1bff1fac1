import type { RowKind } from '@hansojeol/study';
import type { RootState } from '../store';

export const table =
  <Kind extends RowKind>(kind: Kind) =>
  (state: RootState) =>
    state.study.tables[kind];
