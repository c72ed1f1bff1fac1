import { tablesOf, type Row, type RowKind, type RowValues } from '@hansojeol/study';
import { groupBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { Map } from 'immutable';

/** Tables that share structure with their past, so one grade copies no 10,000-word object. */
export type SharedTables = { [Kind in RowKind]: Map<string, RowValues[Kind]> };

export const NO_ROWS = mapValues(tablesOf([]), () => Map()) as SharedTables;

/** Rows of a kind that only a newer server knows are left out. */
export function withRows(tables: SharedTables, rows: Row[]): SharedTables {
  const byKind: Partial<Record<RowKind, Row[]>> = groupBy(rows, row => row.kind);
  return mapValues(tables, (table: Map<string, unknown>, kind) => {
    const changed = byKind[kind];
    return changed
      ? table.withMutations(map => changed.forEach(row => map.set(row.id, row.value)))
      : table;
  }) as SharedTables;
}
