import { pino } from 'pino';
import { smtpMailer } from '../apps/server/src/accounts/mail';
import { createApp } from '../apps/server/src/app';
import { createImageWorkers } from '../apps/server/src/cards/imageWorkers';
import { listen } from '../apps/server/src/http/listen';
import type { Services } from '../apps/server/src/services';
import { deskFromSource } from './desk';
import { openInbox, type Message } from './inbox';
import { getSourceEntry } from './sourceEntry';

const SENDER = 'hello@hansojeol.test';

interface Options extends Partial<Services> {
  db: Services['db'];
  port?: number;
  /** Gets every mail and text message that the server sends. */
  onMessage?: (message: Message) => void;
}

/** The real server on loopback, with a local inbox in place of the mail server and SMS gateway. */
export async function startLocalServer({ port = 0, onMessage = () => {}, ...given }: Options) {
  const inbox = await openInbox(onMessage);
  // The app needs its own address, which is known only once the port is open.
  const server = await listen({ fetch: (...call) => app.fetch(...call) }, '127.0.0.1', port);
  const url = `http://127.0.0.1:${server.port}`;
  const services: Services = {
    mailer: smtpMailer(inbox.url, `한소절 <${SENDER}>`),
    sms: { send: async message => onMessage(message) },
    desk: deskFromSource(),
    imageWorkers: createImageWorkers(getSourceEntry('src/cards/worker/main.ts')),
    log: pino({ level: 'error' }),
    now: Date.now,
    publicUrl: url,
    authSecret: 'a secret that only ever guards local data',
    trustedProxies: 0,
    operator: { email: SENDER },
    ...given,
  };
  const app: ReturnType<typeof createApp> = createApp(services);
  const stop = () =>
    Promise.all([
      server.close(),
      inbox.close(),
      services.desk.worker.stop(),
      services.imageWorkers.stop(),
    ]);
  return { url, services, stop };
}
