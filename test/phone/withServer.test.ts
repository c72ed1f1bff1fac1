import { cardId } from '@hansojeol/study';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { httpBackend } from '../../apps/mobile/src/api/httpBackend';
import { deleteAccount, signIn, signOut } from '../../apps/mobile/src/store/actions/account';
import { readClock } from '../../apps/mobile/src/store/actions/clock';
import { addToSetList } from '../../apps/mobile/src/store/actions/setList';
import { signCard } from '../../apps/mobile/src/store/actions/signatures';
import { cachedSong, checkpoint, fetchSong } from '../../apps/mobile/src/store/actions/songs';
import { selectUnsentCount } from '../../apps/mobile/src/store/selectors/account';
import { selectItems, selectStreak } from '../../apps/mobile/src/store/selectors/words';
import { refreshSongs } from '../../apps/mobile/src/store/sync/refreshSongs';
import { takeDown } from '../../apps/server/src/catalog/publish';
import { rowsOfKinds } from '../../apps/server/src/study/rows';
import { reviewLog } from '../support/database';
import { startTestServer } from '../support/server';
import { TEN_WORD_LINES } from '../support/songs';
import { phoneOn } from './phone';

let server, song;
beforeAll(async () => {
  server = await startTestServer();
  song = await server.publish();
});
afterAll(() => server.stop());

async function signedInPhone(email) {
  const session = await server.signIn(email);
  return Object.assign(phoneOn(httpBackend(server.url), session), { session, user: session.user });
}

async function withQueuedReview() {
  const phone = await signedInPhone();
  phone.mark(song, '夢');
  phone.grade('夢');
  return phone;
}

const everythingOn = phone => JSON.stringify(Object.values(phone.device.storage.contents()));
const daysOnServer = async ({ user }) =>
  (await rowsOfKinds(server.db, user.id, ['day'])).map(({ id }) => id).sort();

describe('accounts', () => {
  test('a queued review waits through sign-out, and never reaches another account', async () => {
    const phone = await withQueuedReview();
    phone.dispatch(signOut());
    const other = await server.signIn();
    phone.dispatch(signIn(other));
    await phone.sync();
    expect(phone.select(selectItems)).toEqual([]);
    expect(await reviewLog(server.db, other.user.id)).toEqual([]);

    phone.dispatch(signIn(await server.signIn(phone.user.email)));
    await phone.sync();
    expect(await reviewLog(server.db, phone.user.id)).toHaveLength(1);
  });

  test('an answer that arrives after a change of account is not shown to the new one', async () => {
    const phone = await withQueuedReview();
    const other = await server.signIn();
    const syncing = phone.sync();
    phone.dispatch(signIn(other));
    await syncing;
    expect(phone.select(selectItems)).toEqual([]);
  });

  test('with an expired token study goes on, and syncs after signing in again', async () => {
    const phone = await withQueuedReview();
    await server.call('DELETE /v1/auth/session', phone.session);
    await phone.sync();
    expect(phone.state.account.isExpired).toBe(true);
    phone.grade('夢');

    phone.dispatch(signIn(await server.signIn(phone.user.email)));
    await phone.sync();
    expect(await reviewLog(server.db, phone.user.id)).toHaveLength(2);
  });

  test('deleting the account on one phone makes the other wipe itself', async () => {
    const other = await withQueuedReview();
    await other.sync();
    other.grade('夢');
    await (await signedInPhone(other.user.email)).dispatch(deleteAccount());
    await other.sync();
    expect(other.state.account.session).toBeNull();
    expect(everythingOn(other)).toMatch(/^[[\]{},]+$/);
  });
});

describe('time', () => {
  test('studying from 23:58 to 00:03 counts both days on phone and server', async () => {
    const phone = await signedInPhone();
    phone.device.setTime('2027-03-09T23:58+09:00');
    phone.mark(song, '夢', '涙');
    phone.grade('夢');
    phone.device.setTime('2027-03-10T00:03+09:00');
    phone.grade('涙');
    phone.dispatch(readClock());
    expect(phone.select(selectStreak).current).toBe(2);
    await phone.sync();
    expect(await daysOnServer(phone)).toEqual(['2027-03-09', '2027-03-10']);
  });

  test('moving from Seoul to Los Angeles moves no past day', async () => {
    const phone = await signedInPhone();
    const stayedHome = await signedInPhone(phone.user.email);
    phone.device.setTime('2037-03-10T08:00+09:00');
    phone.mark(song, '夢');
    phone.device.zone = 'America/Los_Angeles';
    phone.device.setTime('2037-03-11T20:00-07:00');
    phone.dispatch(readClock());
    phone.grade('夢');
    await phone.sync();
    await stayedHome.sync();
    stayedHome.restart();
    await stayedHome.sync();

    expect(phone.select(selectStreak).current).toBe(2);
    expect(await daysOnServer(phone)).toEqual(['2037-03-10', '2037-03-11']);
    expect((await server.call('GET /v1/me', phone.session)).body.timezone).toBe(
      'America/Los_Angeles',
    );
  });
});

describe('cached songs', () => {
  test('republishing refreshes the copy and keeps the schedule', async () => {
    const { id, title } = await server.publish();
    const phone = await signedInPhone();
    phone.mark(await phone.dispatch(fetchSong(id)), '夢');
    phone.grade('夢');
    const before = phone.select(selectItems);

    await server.publish({ title, lines: TEN_WORD_LINES.slice(0, 2) });
    await phone.dispatch(refreshSongs());
    expect(phone.dispatch(cachedSong(id)).lines).toHaveLength(2);
    expect(phone.state.study.tables.song.get(id).value.lemmas).toHaveLength(5);
    expect(phone.select(selectItems)).toEqual(before);
  });

  test('a take-down leaves no line on the phone, and the word stays', async () => {
    const { id } = await server.publish();
    const phone = await signedInPhone();
    phone.mark(await phone.dispatch(fetchSong(id)), '夢');
    await phone.sync();
    expect(everythingOn(phone)).toContain('夢の約束');

    await takeDown(server.db, id);
    await phone.dispatch(refreshSongs());
    await phone.sync();
    expect(everythingOn(phone)).not.toMatch(/夢の約束|꿈의 약속/);
    expect(phone.select(selectItems)).toMatchObject([{ lemma: '夢' }]);
    expect(phone.state.study.tables.song.get(id).value.lemmas).toHaveLength(10);
  });

  test('a set list made on one phone brings its lyrics to the other', async () => {
    const { lines, kanji, ...listed } = song;
    const phone = await signedInPhone();
    phone.dispatch(addToSetList(listed));
    await phone.sync();
    const other = await signedInPhone(phone.user.email);
    await other.sync();
    await other.dispatch(refreshSongs());
    expect(other.dispatch(cachedSong(song.id))).toMatchObject({ lines, kanji });
  });
});

describe('signatures', () => {
  const square = background =>
    sharp({ create: { width: 300, height: 300, channels: 4, background } })
      .extend({ left: 780, top: 780, background: '#0000' })
      .png()
      .toBuffer()
      .then(png => png.toString('base64'));

  async function withSignedCard() {
    const phone = await withQueuedReview();
    await phone.sync();
    phone.dispatch(checkpoint([song.id]));
    const id = cardId({ kind: 'song', refId: song.id, grade: 'gold' });
    await phone.dispatch(signCard(id, await square('white')));
    return { phone, id, uploaded: () => phone.state.study.tables.share.get(id).signatureUrl };
  }

  test('one made offline, on a card earned offline, is uploaded after a restart', async () => {
    const { phone, uploaded } = await withSignedCard();
    phone.restart();
    await phone.sync();
    expect(phone.select(selectUnsentCount)).toBe(0);
    expect((await fetch(server.url + uploaded())).status).toBe(200);
  });

  test('one that the server refuses blocks nothing, and the old one stays', async () => {
    const { phone, id, uploaded } = await withSignedCard();
    await phone.sync();
    const before = uploaded();
    await phone.dispatch(signCard(id, await square('#0000')));
    await phone.sync();
    expect(phone.state.cards.signatures[id].refusal).toMatch(/요\.$/);
    expect([uploaded(), phone.state.status.sync, phone.device.files.size]).toEqual([
      before,
      'idle',
      1,
    ]);
  });
});
