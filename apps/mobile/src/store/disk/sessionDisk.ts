import type { Session } from '@hansojeol/study';
import type { Services } from '../../device/services';
import { readJson, writeJson } from './json';

export function sessionDisk({ openStorage }: Pick<Services, 'openStorage'>) {
  const store = openStorage('session.v1');
  return {
    load(): Session | null {
      const session = readJson<Partial<Session>>(store, 'session');
      return session?.token && session.user ? (session as Session) : null;
    },
    save: (session: Session) => writeJson(store, 'session', session),
    clear: () => store.clearAll(),
  };
}
