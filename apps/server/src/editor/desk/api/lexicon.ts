import { field, SONG_LIMITS } from '@hansojeol/study';
import { Hono } from 'hono';
import { atMostBytes, jsonBody } from '../../../http/body';
import type { Services } from '../../../services';
import { glossSchema } from '../../drafts/wire';
import { listDictionaries } from '../../lexicon/dictionaries';
import { removeOwnEntry, reviseOwnEntry, searchOwnEntries } from '../../lexicon/entries';
import { suggestionsFor } from '../../lexicon/suggestions';
import { idParam, queryString } from './guards';

const word = queryString(field.exactly({ q: field.text(SONG_LIMITS.lineLength) }));

export function lexiconApi(services: Services) {
  const { db } = services;

  return new Hono()
    .get('/suggestions', word, async c =>
      c.json(await suggestionsFor(services, c.req.valid('query').q)),
    )
    .get('/dictionaries', async c => c.json(await listDictionaries(db)))
    .get('/entries', word, async c => c.json(await searchOwnEntries(db, c.req.valid('query').q)))
    .patch('/entries/:id', idParam, atMostBytes(4000), jsonBody(glossSchema), async c => {
      await reviseOwnEntry(db, c.req.valid('param').id, c.req.valid('json'));
      return c.body(null, 204);
    })
    .delete('/entries/:id', idParam, async c => {
      await removeOwnEntry(db, c.req.valid('param').id);
      return c.body(null, 204);
    });
}
