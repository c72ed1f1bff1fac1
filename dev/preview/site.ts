import { Hono } from 'hono';
import { proxy } from 'hono/proxy';
import { listen } from '../../apps/server/src/http/listen';

const PAGE = `<!doctype html>
<html lang="ko">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>한소절</title>
  <link rel="icon" href="data:,">
  <link rel="stylesheet" href="/preview.css">
  <div id="root"></div>
  <script src="/preview.js"></script>
</html>`;

export interface PreviewFiles {
  script(): Promise<string>;
  styles(): Promise<string>;
}

/** Serves the app to a browser, and passes every other address on to the server. */
export async function servePreview(files: PreviewFiles, serverUrl: string, port = 0) {
  const as = (type: string) => ({ 'Content-Type': `${type}; charset=utf-8` });
  const site = new Hono()
    .get('/', c => c.html(PAGE))
    .get('/preview.js', async c => c.body(await files.script(), 200, as('text/javascript')))
    .get('/preview.css', async c => c.body(await files.styles(), 200, as('text/css')))
    .all('*', c => {
      const { pathname, search } = new URL(c.req.url);
      return proxy(serverUrl + pathname + search, { raw: c.req.raw, redirect: 'manual' });
    });
  const server = await listen(site, '127.0.0.1', port);
  return { url: `http://127.0.0.1:${server.port}`, stop: server.close };
}
