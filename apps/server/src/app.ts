import { Refusal } from '@hansojeol/study';
import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { accountRoutes } from './accounts/routes';
import { cardRoutes } from './cards/routes';
import { catalogRoutes } from './catalog/routes';
import { deskRoutes } from './editor/desk/routes';
import { feedbackRoutes } from './feedback/routes';
import { answerError } from './http/errors';
import { logRequests } from './http/requestLog';
import { securityHeaders } from './http/securityHeaders';
import { karaokeRoutes } from './karaoke/routes';
import { pageRoutes } from './pages/routes';
import type { Services } from './services';
import { studyRoutes } from './study/routes';

/** The desk's long imports may be given a database pool of their own. */
export const createApp = (services: Services, deskServices = services) =>
  new Hono()
    .use(logRequests(services.log), securityHeaders(services.publicUrl))
    .get('/health', async c => {
      await services.db.execute(sql`select 1`);
      return c.json({ status: 'ok' });
    })
    .route('/', accountRoutes(services))
    .route('/', catalogRoutes(services))
    .route('/', studyRoutes(services))
    .route('/', karaokeRoutes(services))
    .route('/', cardRoutes(services))
    .route('/', feedbackRoutes(services))
    .route('/', deskRoutes(deskServices))
    .route('/', pageRoutes(services))
    .notFound(c => answerError(c, new Refusal('not_found', '없는 주소예요.'), services.log))
    .onError((error, c) => answerError(c, error, services.log));
