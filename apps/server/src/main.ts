import { once } from 'es-toolkit';
import { kakaoApi } from './accounts/kakao';
import { smtpMailer } from './accounts/mail';
import { smsGateway } from './accounts/sms';
import { createApp } from './app';
import { createImageWorkers } from './cards/imageWorkers';
import { runCommand } from './command';
import { connect, type Database } from './database/connect';
import { requireMigrated } from './database/migrations';
import { startSweeper } from './database/sweeper';
import { builtDesk } from './editor/desk/desk';
import { listen } from './http/listen';
import { createLog } from './log';
import { packagePath } from './packagePath';
import { operatorOf } from './pages/operator';
import type { Services } from './services';
import { readSettings, type Settings } from './settings';

// Well inside the app's own time-out, so that a silent database is answered with a 503.
const DATABASE_PATIENCE_MS = 5000;
const DESK_CONNECTIONS = 4;
// Container runtimes kill a process ten seconds after asking it to stop.
const SHUTDOWN_MS = 9500;

const log = createLog();

function servicesFrom(settings: Settings, db: Database): Services {
  const { SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN, KAKAO_APP_ID, KAKAO_ADMIN_KEY } = settings;
  return {
    db,
    desk: builtDesk(),
    imageWorkers: createImageWorkers({ file: packagePath('dist', 'imageWorker.js') }),
    log,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    sms: SMS_GATEWAY_URL ? smsGateway(SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN) : undefined,
    kakao: KAKAO_APP_ID ? kakaoApi({ appId: KAKAO_APP_ID, adminKey: KAKAO_ADMIN_KEY }) : undefined,
    now: Date.now,
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    authSecret: settings.AUTH_SECRET,
    trustedProxies: settings.TRUSTED_PROXIES,
    operator: operatorOf(settings),
  };
}

/** Node's own report of a crash would print the error whole, query parameters included. */
function crash(err: unknown) {
  log.fatal({ err }, 'crashed');
  process.exit(1);
}

await runCommand(async () => {
  const settings = readSettings();
  const db = await connect(settings.DATABASE_URL, {
    connections: settings.DATABASE_CONNECTIONS,
    patienceMs: DATABASE_PATIENCE_MS,
  });
  await requireMigrated(db);
  const deskDb = await connect(settings.DATABASE_URL, { connections: DESK_CONNECTIONS });
  const services = servicesFrom(settings, db);
  const app = createApp(services, { ...services, db: deskDb });
  const server = await listen(app, settings.HOST, settings.PORT);
  const stopSweeper = startSweeper(services);
  services.imageWorkers.start();

  const stop = once(async () => {
    log.info('stopping');
    setTimeout(crash, SHUTDOWN_MS, new Error('Stopping took too long.')).unref();
    await Promise.all([server.close(), stopSweeper()]);
    await Promise.all([services.desk.worker.stop(), services.imageWorkers.stop()]);
    await Promise.all([db.$client.end(), deskDb.$client.end()]);
    log.info('stopped');
  });
  process.on('SIGINT', stop).on('SIGTERM', stop).on('uncaughtException', crash);

  log.info({ port: server.port }, 'listening');
  if (services.publicUrl.startsWith('https:') && services.trustedProxies === 0) {
    log.warn('TRUSTED_PROXIES is 0, so all clients of the HTTPS proxy share one rate limit');
  }
});
