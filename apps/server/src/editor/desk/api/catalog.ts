import { field, MAX_UPLOAD_BYTES, querySchema } from '@hansojeol/study';
import { Hono } from 'hono';
import { saveArtwork } from '../../../catalog/artwork';
import { showVersion, takeDown } from '../../../catalog/publish';
import { atMostBytes, jsonBody } from '../../../http/body';
import { searchSongs } from '../../../search/search';
import type { Services } from '../../../services';
import { draftOfSong } from '../../drafts/start';
import { artistsLike, recentlyPublished, songWithHistory } from '../../songs';
import { idParam, queryString, uploadOf, type AtDesk } from './guards';

const search = queryString(field.exactly({ q: querySchema }));
const versionSchema = field.exactly({ version: field.whole(1, 2 ** 31 - 1) });

export const catalogApi = ({ db, imageWorkers }: Services) =>
  new Hono<AtDesk>()
    .get('/search', search, async c => c.json(await searchSongs(db, c.req.valid('query').q)))
    .get('/artists', search, async c => c.json(await artistsLike(db, c.req.valid('query').q)))
    .post('/artwork', atMostBytes(MAX_UPLOAD_BYTES.artwork), async c => {
      const encode = (image: Uint8Array) => imageWorkers.run('encodeArtwork', image);
      return c.json({ id: await saveArtwork(db, await uploadOf(c), encode) });
    })
    .get('/songs', async c => c.json(await recentlyPublished(db)))
    .get('/songs/:id', idParam, async c =>
      c.json(await songWithHistory(db, c.req.valid('param').id)),
    )
    .post('/songs/:id/draft', idParam, async c =>
      c.json(await draftOfSong(db, c.var.editor, c.req.valid('param').id)),
    )
    .put('/songs/:id/version', idParam, atMostBytes(1000), jsonBody(versionSchema), async c => {
      await showVersion(db, c.req.valid('param').id, c.req.valid('json').version);
      return c.body(null, 204);
    })
    .delete('/songs/:id/version', idParam, async c => {
      await takeDown(db, c.req.valid('param').id);
      return c.body(null, 204);
    });
