import { field } from '@hansojeol/study';
import { Hono, type Context } from 'hono';
import { string } from 'yup';
import { atMostBytes, jsonBody } from '../../../http/body';
import type { Services } from '../../../services';
import {
  autosave,
  changeWord,
  replaceLyrics,
  undoLyrics,
  withNewAnswers,
} from '../../drafts/changes';
import { presentDraft } from '../../drafts/present';
import { publishDraft } from '../../drafts/publishDraft';
import { draftFromLyrics } from '../../drafts/start';
import { findDraft, listDrafts, removeDraft, type Turn } from '../../drafts/store';
import {
  autosaveSchema,
  publishingSchema,
  revisionSchema,
  wordEditSchema,
} from '../../drafts/wire';
import { idParam, queryString, uploadOf, type AtDesk } from './guards';

/** Above the longest song's translations. The lyric reader has a lower limit of its own. */
const MAX_BODY_BYTES = 2_000_000;

const revisionInQuery = queryString(
  field.exactly({
    revision: string()
      .required()
      .matches(/^\d{1,9}$/),
  }),
);

const turnOf = (c: Context<AtDesk, '/:id'>, revision: number): Turn => ({
  id: c.req.param('id'),
  editor: c.var.editor,
  revision,
});

/** Pasted text is known to be UTF-8. A file's encoding is for the reader to find. */
const lyricsOf = (c: Context) =>
  c.req.header('Content-Type')?.startsWith('text/plain') ? c.req.text() : uploadOf(c);

export function draftsApi(services: Services) {
  const { db } = services;

  return new Hono<AtDesk>()
    .use(atMostBytes(MAX_BODY_BYTES))
    .get('/', async c => c.json(await listDrafts(db)))
    .post('/', async c =>
      c.json(presentDraft(await draftFromLyrics(services, c.var.editor, await lyricsOf(c)))),
    )
    .get('/:id', idParam, async c => {
      const draft = await findDraft(db, c.req.valid('param').id);
      return c.json(presentDraft(await withNewAnswers(services, draft)));
    })
    .patch('/:id', idParam, jsonBody(autosaveSchema), async c => {
      const body = c.req.valid('json');
      const { revision } = await autosave(services, turnOf(c, body.revision), body);
      return c.json({ revision });
    })
    .delete('/:id', idParam, jsonBody(revisionSchema), async c => {
      await removeDraft(db, turnOf(c, c.req.valid('json').revision));
      return c.body(null, 204);
    })
    .put('/:id/lyrics', idParam, revisionInQuery, async c => {
      const turn = turnOf(c, Number(c.req.valid('query').revision));
      return c.json(presentDraft(await replaceLyrics(services, turn, await lyricsOf(c))));
    })
    .post('/:id/lyrics/undo', idParam, jsonBody(revisionSchema), async c =>
      c.json(presentDraft(await undoLyrics(services, turnOf(c, c.req.valid('json').revision)))),
    )
    .post('/:id/words', idParam, jsonBody(wordEditSchema), async c => {
      const { revision, edit } = c.req.valid('json');
      return c.json(presentDraft(await changeWord(services, turnOf(c, revision), edit)));
    })
    .post('/:id/publish', idParam, jsonBody(publishingSchema), async c => {
      const { revision, overwrite } = c.req.valid('json');
      return c.json(await publishDraft(services, turnOf(c, revision), overwrite));
    });
}
