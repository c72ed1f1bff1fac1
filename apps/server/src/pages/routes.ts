import { LEGAL_PAGES } from '@hansojeol/study';
import { Hono } from 'hono';
import type { Services } from '../services';
import { deletionRoutes } from './deletionRoutes';
import { fontRoutes } from './fonts';
import { privacyPage } from './privacy';
import { termsPage } from './terms';

export const pageRoutes = (services: Services) =>
  new Hono()
    .get(LEGAL_PAGES.terms.path, c => c.html(termsPage(services.operator)))
    .get(LEGAL_PAGES.privacy.path, c => c.html(privacyPage(services)))
    .route('/', deletionRoutes(services))
    .route('/', fontRoutes());
