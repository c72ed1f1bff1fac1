import { Hono } from 'hono';
import type { Services } from '../../../services';
import { catalogApi } from './catalog';
import { draftsApi } from './drafts';
import { feedbackApi } from './feedback';
import { editorsOnly, ownPagesOnly } from './guards';
import { karaokeApi } from './karaoke';
import { lexiconApi } from './lexicon';
import { sessionApi } from './session';

export const deskApi = (services: Services) =>
  new Hono()
    .use(ownPagesOnly(services))
    .route('/session', sessionApi(services))
    .use(editorsOnly(services))
    .route('/drafts', draftsApi(services))
    .route('/lexicon', lexiconApi(services))
    .route('/karaoke', karaokeApi(services))
    .route('/', catalogApi(services))
    .route('/', feedbackApi(services))
    .post('/analyser', async c => {
      await services.desk.worker.run('warmUp');
      return c.body(null, 204);
    });

/** The client takes the types of its calls from this. */
export type DeskApi = ReturnType<typeof deskApi>;
