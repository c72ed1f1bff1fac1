import { wordReportSchema } from '@hansojeol/study';
import { Hono } from 'hono';
import { mostRequestedSongs } from '../../../feedback/songRequests';
import { closeReports, mostReportedWords } from '../../../feedback/wordReports';
import { atMostBytes, jsonBody } from '../../../http/body';
import type { Services } from '../../../services';

const reportedWord = wordReportSchema.pick(['songId', 'lemma']);

export const feedbackApi = ({ db }: Services) =>
  new Hono()
    .get('/requests', async c => c.json(await mostRequestedSongs(db)))
    .get('/reports', async c => c.json(await mostReportedWords(db)))
    .delete('/reports', atMostBytes(4000), jsonBody(reportedWord), async c => {
      const { songId, lemma } = c.req.valid('json');
      await closeReports(db, songId, [lemma]);
      return c.body(null, 204);
    });
