import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { etag } from 'hono/etag';
import { secureHeaders } from 'hono/secure-headers';
import { themeCss } from '../../pages/themeCss';
import type { Services } from '../../services';
import { deskApi } from './api/deskApi';

const PAGE = `<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <link rel="stylesheet" href="/desk/assets/desk.css">
    <script type="module" src="/desk/assets/desk.js"></script>
  </head>
  <body>
    <noscript>편집실을 쓰려면 자바스크립트를 켜 주세요.</noscript>
  </body>
</html>`;

const SELF = ["'self'"];
const NONE = ["'none'"];
const YOUTUBE = 'https://www.youtube.com';

const safeHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: NONE,
    scriptSrc: [...SELF, `${YOUTUBE}/iframe_api`, `${YOUTUBE}/s/player/`],
    frameSrc: [YOUTUBE],
    styleSrc: SELF,
    fontSrc: SELF,
    imgSrc: SELF,
    connectSrc: SELF,
    baseUri: NONE,
    formAction: NONE,
    frameAncestors: NONE,
  },
  // YouTube refuses to play for a page that sends no Referer.
  referrerPolicy: 'strict-origin-when-cross-origin',
  strictTransportSecurity: false,
  xFrameOptions: 'DENY',
});

const asset = (type: string) => ({
  'Content-Type': `${type}; charset=utf-8`,
  'Cache-Control': 'no-cache',
});

export function deskRoutes(services: Services) {
  const { desk } = services;

  return new Hono()
    .basePath('/desk')
    .use(safeHeaders, compress())
    .route('/api', deskApi(services))
    .all('/api/*', c => c.notFound())
    .get('/assets/desk.js', etag(), async c =>
      c.body(await desk.readClient('desk.js'), 200, asset('text/javascript')),
    )
    .get('/assets/desk.css', etag(), async c =>
      c.body(`${themeCss}\n${await desk.readClient('desk.css')}`, 200, asset('text/css')),
    )
    .get('/*', c => c.body(PAGE, 200, asset('text/html')));
}
