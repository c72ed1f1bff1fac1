import type { Logger } from 'pino';
import type { Kakao } from './accounts/kakao';
import type { Mailer } from './accounts/mail';
import type { SmsSender } from './accounts/sms';
import type { ImageWorkers } from './cards/imageWorkers';
import type { Database } from './database/connect';
import type { Desk } from './editor/desk/desk';
import type { Operator } from './pages/operator';

/** Everything outside the process that the server uses. An entry point builds and hands it in. */
export interface Services {
  db: Database;
  mailer: Mailer;
  /** A sign-in method is offered only where its service is configured. */
  sms?: SmsSender;
  kakao?: Kakao;
  desk: Desk;
  imageWorkers: ImageWorkers;
  log: Logger;
  now(): number;
  /** The origin that learners reach, without a trailing slash. */
  publicUrl: string;
  authSecret: string;
  /** How many proxies of ours stand between a client and this process. */
  trustedProxies: number;
  operator: Operator;
}
