import type { Song } from '@hansojeol/study';
import type { Backend } from './backend';
import { httpClient } from './httpClient';

interface Songs {
  songs: Song[];
}

interface Revisions {
  revisions: Record<string, number>;
}

export function httpBackend(serverUrl: string): Backend {
  const origin = serverUrl.replace(/\/$/, '');
  const call = httpClient(origin);

  return {
    urlOf: path => origin + path,

    searchSongs: async (q, signal) =>
      (await call<Songs>('get', '/v1/songs', { params: { q }, signal })).songs,
    newSongs: async () => (await call<Songs>('get', '/v1/new-songs')).songs,
    song: (id, signal) => call('get', `/v1/songs/${id}`, { signal }),
    songRevisions: async ids =>
      (await call<Revisions>('post', '/v1/songs/revisions', { data: { ids } })).revisions,
    releases: (params, signal) => call('get', '/v1/karaoke', { params, signal }),

    signInMethods: () => call('get', '/v1/auth/methods'),
    sendCode: data => call('post', '/v1/auth/code', { data }),
    signInWithCode: (recipient, code) =>
      call('post', '/v1/auth/session', { data: { ...recipient, code } }),
    signInWithKakao: accessToken => call('post', '/v1/auth/kakao', { data: { accessToken } }),
    signOut: token => call('delete', '/v1/auth/session', { token }),
    deleteAccount: token => call('delete', '/v1/me', { token }),

    sync: (token, data) => call('post', '/v1/sync', { token, data }),
    uploadSignature: (token, cardId, png) =>
      call('put', `/v1/cards/${cardId}/signature`, { token, data: { png } }),

    requestedSongs: async token => (await call<Songs>('get', '/v1/song-requests', { token })).songs,
    setRequested: (token, songId, isRequested) =>
      call(isRequested ? 'put' : 'delete', `/v1/song-requests/${songId}`, { token }),
    reportWord: (token, data) => call('post', '/v1/word-reports', { token, data }),
  };
}
