import { fontFiles } from '@hansojeol/design/tokens';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { fontPath } from '../fontPath';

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
