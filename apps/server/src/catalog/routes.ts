import { field, MAX_REVISION_CHECK, querySchema, Refusal } from '@hansojeol/study';
import { Hono } from 'hono';
import { array } from 'yup';
import { atMostBytes, jsonBody } from '../http/body';
import { acceptedEncodings, jsonHeaders } from '../http/encodings';
import { searchSongs } from '../search/search';
import type { Services } from '../services';
import { findArtwork } from './artwork';
import { createDetailCache, currentRevision } from './detailCache';
import { newestSongs, songRevisions } from './songs';

const revisionCheck = field.exactly({ ids: array(field.id()).required().max(MAX_REVISION_CHECK) });

export function catalogRoutes({ db }: Services) {
  const encodedDetail = createDetailCache(db);

  return new Hono()
    .get('/v1/songs', async c => {
      const query = field.parse(querySchema, c.req.query('q')?.trim());
      return c.json({ songs: await searchSongs(db, query) });
    })
    .get('/v1/new-songs', async c => c.json({ songs: await newestSongs(db) }))
    .get('/v1/songs/:id', async c => {
      const id = c.req.param('id');
      const revision = await currentRevision(db, id);
      const freshness = {
        'Cache-Control': 'no-cache',
        ETag: `W/"${revision}"`,
        Vary: 'Accept-Encoding',
      };
      if (c.req.header('If-None-Match')?.includes(`"${revision}"`)) {
        return c.body(null, 304, freshness);
      }
      const { bytes, encoding } = await encodedDetail(id, revision, acceptedEncodings(c));
      return c.body(bytes, 200, { ...freshness, ...jsonHeaders(encoding) });
    })
    .post('/v1/songs/revisions', atMostBytes(64_000), jsonBody(revisionCheck), async c =>
      c.json({ revisions: await songRevisions(db, c.req.valid('json').ids) }),
    )
    .get('/v1/artwork/:id{[\\w-]+}', async c => {
      const jpeg = await findArtwork(db, c.req.param('id'));
      if (!jpeg) throw new Refusal('not_found', '이미지를 찾을 수 없어요.');
      return c.body(jpeg, 200, {
        'Content-Type': 'image/jpeg',
        'Cache-Control': 'public, max-age=31536000, immutable',
      });
    });
}
