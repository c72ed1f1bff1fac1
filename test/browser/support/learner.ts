import { addDays, localDateOf } from '@hansojeol/study';
import { History } from '../../../dev/history';

export const daysAgo = days => addDays(localDateOf(Date.now(), 'Asia/Seoul'), -days);

/** A new account whose past, starting yesterday, is whatever `write` puts in the history. */
export async function learnerWith(server, write) {
  const session = await server.signIn();
  const history = new History(daysAgo(1));
  write(history);
  await history.upload(server.services, session.user.id);
  return session;
}

export const dueOnServer = async (server, session) =>
  (await server.call('GET /v1/me', session)).body.dueCount;
