import { field, wordReportSchema } from '@hansojeol/study';
import { Hono } from 'hono';
import { signedIn } from '../accounts/signedIn';
import { atMostBytes, jsonBody } from '../http/body';
import { spend, type RateLimit } from '../limits/rateLimit';
import type { Services } from '../services';
import { requestSong, songsRequestedBy, withdrawRequest } from './songRequests';
import { reportWord } from './wordReports';

const SONG_REQUESTS: RateLimit = { name: 'song-requests', times: 50, perMinutes: 24 * 60 };
const WORD_REPORTS: RateLimit = { name: 'word-reports', times: 100, perMinutes: 24 * 60 };

const songId = (param: string) => field.parse(field.id(), param);

export function feedbackRoutes(services: Services) {
  const { db } = services;
  const learner = signedIn(services);

  return new Hono()
    .get('/v1/song-requests', learner, async c =>
      c.json({ songs: await songsRequestedBy(db, c.var.user.id) }),
    )
    .put('/v1/song-requests/:id', learner, async c => {
      await spend(services, SONG_REQUESTS, c.var.user.id);
      await requestSong(db, c.var.user.id, songId(c.req.param('id')));
      return c.body(null, 204);
    })
    .delete('/v1/song-requests/:id', learner, async c => {
      await withdrawRequest(db, c.var.user.id, songId(c.req.param('id')));
      return c.body(null, 204);
    })
    .post('/v1/word-reports', learner, atMostBytes(4000), jsonBody(wordReportSchema), async c => {
      await spend(services, WORD_REPORTS, c.var.user.id);
      await reportWord(db, c.var.user.id, c.req.valid('json'));
      return c.body(null, 204);
    });
}
