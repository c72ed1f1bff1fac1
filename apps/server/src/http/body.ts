import { field, Refusal } from '@hansojeol/study';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { validator } from 'hono/validator';

/** Goes before any middleware that reads the body. */
export function atMostBytes(maxSize: number): MiddlewareHandler {
  const limit = bodyLimit({
    maxSize,
    onError() {
      const kilobytes = Math.floor(maxSize / 1000).toLocaleString('ko');
      throw new Refusal('too_large', `한 번에 ${kilobytes}KB까지만 보낼 수 있어요.`);
    },
  });
  // Node holds a body to its declared length, and `bodyLimit` would make it a slow web stream.
  return (c, next) => (Number(c.req.header('Content-Length')) <= maxSize ? next() : limit(c, next));
}

/** The handler then reads `c.req.valid('json')`. */
export const jsonBody = <Body>(schema: { validateSync(value: unknown): Body }) =>
  validator('json', value => field.parse(schema, value));
