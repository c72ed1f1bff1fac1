import { randomUUID } from 'node:crypto';
import { applyEvent, parseEvent, putRow, Refusal, tablesOf } from '@hansojeol/study';
import { Unreachable } from '../../apps/mobile/src/api/backend';
import { songDetail } from '../support/songs';

export const RIGHT_CODE = '424242';

export const sessionFor = (email = 'fan@learners.test') => ({
  token: randomUUID(),
  user: { id: randomUUID(), email, phone: null, method: 'email', createdAt: '2027-01-01' },
});

/** The backend's calls in memory. Set `failure` to 'timeout' or 500 to make every call fail. */
export function memoryBackend() {
  const analysed = songDetail({
    title: '朝の駅',
    videoId: 'sample00001',
    kanji: { 約: '맺을 약' },
  });
  const unanalysed = songDetail({ title: '朝の海', hasAnalysis: false, lines: [] });
  const tables = tablesOf([]);
  const requested = new Set();
  const backend = {
    failure: null,
    analysed,
    unanalysed,
    songs: [analysed, unanalysed],
    events: [],
    reports: [],
    urlOf: path => `https://server.test${path}`,
  };

  function accept(event) {
    if (backend.events.some(({ id }) => id === event.id)) return;
    backend.events.push(parseEvent(event));
    for (const row of applyEvent(tables, event)) putRow(tables, row);
  }

  const calls = {
    searchSongs: query => backend.songs.filter(({ title }) => title.includes(query)),
    newSongs: () => [],
    song: id => backend.songs.find(song => song.id === id),
    songRevisions: () =>
      Object.fromEntries(backend.songs.map(({ id, revision }) => [id, revision])),
    releases: () => ({ releases: [], next: null, earlier: null, later: null }),
    signInMethods: () => ({ email: true, phone: false, kakao: true }),
    sendCode() {},
    signInWithCode({ email }, code) {
      if (code !== RIGHT_CODE) throw new Refusal('wrong_credentials', '코드가 맞지 않아요.');
      return sessionFor(email);
    },
    signInWithKakao: () => sessionFor(null),
    signOut() {},
    deleteAccount() {},
    sync(_, { events }) {
      events.forEach(accept);
      const rows = Object.entries(tables).flatMap(([kind, table]) =>
        [...table].map(([id, value]) => ({ kind, id, value })),
      );
      return {
        accepted: events.map(({ id }) => id),
        rejected: [],
        rows,
        cursor: 0,
        more: false,
        serverTime: Date.now(),
      };
    },
    uploadSignature: () => ({ shareSlug: 'slug', signatureUrl: '/signature.png' }),
    requestedSongs: () => backend.songs.filter(({ id }) => requested.has(id)),
    setRequested: (_, id, isRequested) => void requested[isRequested ? 'add' : 'delete'](id),
    reportWord: (_, report) => void backend.reports.push(report),
  };

  for (const [name, call] of Object.entries(calls)) {
    backend[name] = async (...parameters) => {
      if (backend.failure === 'timeout') throw new Unreachable();
      if (backend.failure === 500) throw new Refusal('internal', '서버에 문제가 생겼어요.');
      return call(...parameters);
    };
  }
  return backend;
}
