import { field, Refusal } from '@hansojeol/study';
import type { Context } from 'hono';
import { getCookie } from 'hono/cookie';
import { createMiddleware } from 'hono/factory';
import { HTTPException } from 'hono/http-exception';
import { validator } from 'hono/validator';
import type { Services } from '../../../services';
import { editorWith } from '../../access/sessions';

export const SESSION_COOKIE = 'desk_session';

export const sessionToken = (c: Context) => getCookie(c, SESSION_COOKIE) ?? '';

export interface AtDesk {
  Variables: { editor: string };
}

/** Refuses everyone else, and gives the handler its caller's address as `c.var.editor`. */
export const editorsOnly = (services: Services) =>
  createMiddleware<AtDesk>(async (c, next) => {
    const editor = await editorWith(services, sessionToken(c));
    if (!editor) throw new Refusal('unauthenticated', '편집자로 로그인해 주세요.');
    c.set('editor', editor);
    await next();
  });

/** Stricter than hono/csrf, which lets JSON through and leaves it to the CORS settings. */
export const ownPagesOnly = ({ publicUrl }: Services) =>
  createMiddleware(async (c, next) => {
    const isOurs =
      c.req.header('Sec-Fetch-Site') === 'same-origin' || c.req.header('Origin') === publicUrl;
    if (!isOurs && c.req.method !== 'GET') throw new HTTPException(403);
    c.header('Cache-Control', 'no-store');
    await next();
  });

/** The handler then reads `c.req.valid('param').id`. */
export const idParam = validator('param', ({ id = '' }) => {
  if (!field.ID_PATTERN.test(id)) throw new Refusal('not_found', '없는 주소예요.');
  return { id };
});

/** The handler then reads `c.req.valid('query')`. */
export const queryString = <Query>(schema: { validateSync(value: unknown): Query }) =>
  validator('query', value => field.parse(schema, { ...value }));

/** An upload is the whole body of its request. */
export const uploadOf = async (c: Context) => new Uint8Array(await c.req.arrayBuffer());
