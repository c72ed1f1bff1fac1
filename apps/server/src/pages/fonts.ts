import { createRequire } from 'node:module';
import { fontFiles } from '@hansojeol/design/tokens';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

const { resolve } = createRequire(import.meta.url);

export const fontPath = (face: string) => resolve(`@hansojeol/design/fonts/${fontFiles[face]}`);

export function fontRoutes() {
  const routes = new Hono();
  for (const [face, file] of Object.entries(fontFiles)) {
    const send = serveStatic({ path: fontPath(face) });
    routes.get(`/fonts/${file}`, (c, next) => {
      c.header('Cache-Control', 'public, max-age=31536000');
      return send(c, next);
    });
  }
  return routes;
}
