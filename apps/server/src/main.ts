import { kakaoApi } from './accounts/kakao';
import { smtpMailer } from './accounts/mail';
import { smsGateway } from './accounts/sms';
import { createApp } from './app';
import { runCommand } from './command';
import { connect } from './database/connect';
import { builtDesk } from './editor/desk/desk';
import { listen } from './http/listen';
import { createLog } from './log';
import { readSettings } from './settings';

await runCommand(async () => {
  const settings = readSettings();
  const { SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN, KAKAO_APP_ID, KAKAO_ADMIN_KEY } = settings;
  const log = createLog();
  const db = await connect(settings.DATABASE_URL);
  const desk = builtDesk();
  const app = createApp({
    db,
    desk,
    log,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    sms: SMS_GATEWAY_URL ? smsGateway(SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN) : undefined,
    kakao: KAKAO_APP_ID ? kakaoApi({ appId: KAKAO_APP_ID, adminKey: KAKAO_ADMIN_KEY }) : undefined,
    now: Date.now,
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    authSecret: settings.AUTH_SECRET,
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  const server = await listen(app, settings.HOST, settings.PORT);
  log.info({ port: server.port }, 'listening');

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await server.close();
      await desk.worker.stop();
      await db.$client.end();
      log.info('stopped');
    });
  }
});
