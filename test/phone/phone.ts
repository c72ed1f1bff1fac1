import { signIn } from '../../apps/mobile/src/store/actions/account';
import { syncNow } from '../../apps/mobile/src/store/actions/sync';
import { gradeWord, markWord } from '../../apps/mobile/src/store/actions/words';
import { holdReleased } from '../../apps/mobile/src/store/slices/study';
import { createStore } from '../../apps/mobile/src/store/store';
import { fakeDevice } from '../fakes/device';
import { placeOf } from '../support/songs';

export const plain = tables =>
  Object.fromEntries(
    Object.entries(tables).map(([kind, table]) => [kind, Object.fromEntries(table)]),
  );

/** The app's real store on a fake device, with no screens and no timers. */
export function phoneOn(backend, session, stored) {
  const device = fakeDevice(backend, stored);
  const phone = {
    device,
    restart() {
      device.writesLeft = Infinity;
      phone.store = createStore(device.services);
    },
    dispatch: action => phone.store.dispatch(action),
    select: selector => selector(phone.store.getState()),
    get state() {
      return phone.store.getState();
    },
    mark: (song, ...lemmas) =>
      lemmas.every(lemma => phone.dispatch(markWord(song, placeOf(song, lemma)))),
    grade: (lemma, grade = 'good') => phone.dispatch(gradeWord(lemma, grade)),
    sync() {
      phone.dispatch(holdReleased());
      return phone.dispatch(syncNow());
    },
  };
  phone.restart();
  if (session) phone.dispatch(signIn({ ...session }));
  return phone;
}
