import type { Row, RowKind, RowValues, SyncResponse } from '@hansojeol/study';
import type { KeyValueStore } from '../../device/storage';
import { readJson, writeJson } from './json';

/** How far this phone has read. `more` is true until the server has sent its last page. */
export type Position = Pick<SyncResponse, 'cursor' | 'more'>;

const INITIAL_POSITION: Position = { cursor: 0, more: true };

/** The server's rows as last seen. All of it can be fetched again. */
export function rowsDisk(store: KeyValueStore) {
  function read<Kind extends RowKind>(kind: Kind, id: string) {
    const key = `${kind}/${id}`;
    const value = readJson<RowValues[Kind]>(store, key);
    // Without a cursor, the next sync brings every row again, this damaged one included.
    if (!value && store.getString(key) !== undefined) store.remove('cursor');
    return value;
  }

  return {
    read,
    /** Every row but the snapshots, which are most of the bytes and are read on demand. */
    load(): Row[] {
      const rows: Row[] = [];
      for (const key of store.getAllKeys()) {
        const slash = key.indexOf('/');
        const [kind, id] = [key.slice(0, slash) as RowKind, key.slice(slash + 1)];
        const value = slash > 0 && kind !== 'snapshot' && read(kind, id);
        if (value) rows.push({ kind, id, value } as Row);
      }
      return rows;
    },
    save(rows: Row[]) {
      for (const { kind, id, value } of rows) writeJson(store, `${kind}/${id}`, value);
    },

    position: () => readJson<Position>(store, 'cursor') ?? INITIAL_POSITION,
    savePosition: ({ cursor, more }: Position) => writeJson(store, 'cursor', { cursor, more }),

    inbox: () => readJson<SyncResponse>(store, 'inbox'),
    saveInbox: (response: SyncResponse) => writeJson(store, 'inbox', response),
    clearInbox: () => store.remove('inbox'),

    /** The zone that this phone last told the account about. */
    reportedZone: () => store.getString('zone'),
    saveReportedZone: (zone: string) => store.set('zone', zone),

    clear: () => store.clearAll(),
  };
}
