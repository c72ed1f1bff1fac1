import { randomUUID } from 'node:crypto';
import { openSession } from '../../apps/server/src/accounts/sessions';
import { identityOf } from '../../apps/server/src/accounts/users';
import { publishSong } from '../../apps/server/src/catalog/publish';
import { songDetail } from '../../apps/server/src/catalog/songs';
import { createLog } from '../../apps/server/src/log';
import { scratchDatabase } from '../../dev/databases';
import { codeIn } from '../../dev/inbox';
import { startLocalServer } from '../../dev/localServer';
import { TEN_WORD_LINES } from './songs';

/** For tests that need no readings, and so need not load the dictionaries. */
export const noAnalysis = { readingsOf: async names => names.map(() => []) };

export const uniqueEmail = () => `${randomUUID().slice(0, 8)}@learners.test`;

/** The real server over HTTP, on a database of its own. */
export async function startTestServer(given = {}) {
  const { db, url: databaseUrl, drop } = await scratchDatabase();
  const messages = [];
  const logLines = [];
  const clock = { aheadMs: 0 };
  const { url, services, stop } = await startLocalServer({
    db,
    onMessage: message => messages.push(message),
    log: createLog({ write: line => logLines.push(line) }),
    now: () => Date.now() + clock.aheadMs,
    ...given,
  });

  /** `call('POST /v1/sync', { token, json })` */
  async function call(route, { token, json, body = JSON.stringify(json), headers } = {}) {
    const [method, path] = route.split(/ (.*)/);
    const response = await fetch(url + path, {
      method,
      body,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const isJson = response.headers.get('Content-Type')?.includes('json') && response.body;
    const answer = await (isJson ? response.json() : response.text());
    return { status: response.status, headers: response.headers, body: answer };
  }

  async function publish({ lines = TEN_WORD_LINES, ...record } = {}) {
    const { songId } = await publishSong(db, noAnalysis, {
      record: { title: `歌 ${randomUUID().slice(0, 8)}`, artist: 'テスト楽団', ...record },
      lines,
    });
    return songDetail(db, songId);
  }

  return {
    url,
    databaseUrl,
    db,
    services,
    clock,
    messages,
    logLines,
    call,
    publish,
    codeFor: to => codeIn(messages.findLast(message => message.to === to)),
    signIn: (email = uniqueEmail()) => openSession(services, identityOf({ email })),
    stop: () => stop().then(drop),
  };
}
