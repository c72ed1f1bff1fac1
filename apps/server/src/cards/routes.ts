import type { CardImageName } from '@hansojeol/design/card';
import { Hono } from 'hono';
import { signedIn } from '../accounts/signedIn';
import { atMostBytes, jsonBody } from '../http/body';
import { spend, type RateLimit } from '../limits/rateLimit';
import type { Services } from '../services';
import { createImageQueue } from './imageQueue';
import { createCardImages } from './images';
import { cardPage, missingCardPage } from './page';
import { RENDITIONS } from './renditions';
import { createCardFinder } from './sharedCard';
import { findSignature, signCard } from './shares';
import {
  decodeSignatureUpload,
  MAX_SIGNATURE_BODY_BYTES,
  signatureUploadSchema,
} from './signatureUpload';

const SIGNINGS: RateLimit = { name: 'signings', times: 120, perMinutes: 10 };

/** No cache may reuse an answer without asking, or a deleted account's card would linger in it. */
const ALWAYS_ASK = { 'Cache-Control': 'no-cache' };

const isImageName = (name: string): name is CardImageName => Object.hasOwn(RENDITIONS, name);

export function cardRoutes(services: Services) {
  const { db, imageWorkers, publicUrl } = services;
  const enqueue = createImageQueue();
  const findCard = createCardFinder(db);
  const imageOf = createCardImages(services, enqueue);

  return new Hono()
    .put(
      '/v1/cards/:cardId{[\\w.-]+}/signature',
      signedIn(services),
      atMostBytes(MAX_SIGNATURE_BODY_BYTES),
      jsonBody(signatureUploadSchema),
      async c => {
        await spend(services, SIGNINGS, c.var.user.id);
        const upload = decodeSignatureUpload(c.req.valid('json').png);
        const png = await enqueue(() => imageWorkers.run('normaliseSignature', upload));
        return c.json(await signCard(db, c.var.user.id, c.req.param('cardId'), Buffer.from(png)));
      },
    )
    .get('/c/:slug{\\w+}', async (c, next) => {
      const card = await findCard(c.req.param('slug'));
      return card ? c.html(cardPage(card, publicUrl), 200, ALWAYS_ASK) : next();
    })
    .get('/c/:slug{\\w+}/signature.png', async c => {
      const png = await findSignature(db, c.req.param('slug'), c.req.query('v') ?? '');
      return c.body(png, 200, { ...ALWAYS_ASK, 'Content-Type': 'image/png' });
    })
    .get('/c/:slug{\\w+}/:name', async (c, next) => {
      const { slug, name } = c.req.param();
      const card = await findCard(slug);
      if (!card || !isImageName(name)) return next();
      const image = await imageOf(card, name);
      const headers = {
        ...ALWAYS_ASK,
        'Content-Type': `image/${RENDITIONS[name].format}`,
        ETag: `"${image.version}"`,
      };
      return c.req.header('If-None-Match')?.includes(headers.ETag)
        ? c.body(null, 304, headers)
        : c.body(await image.bytes(), 200, headers);
    })
    .get('/c/*', c => c.html(missingCardPage(), 404, ALWAYS_ASK));
}
