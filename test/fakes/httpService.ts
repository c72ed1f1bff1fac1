import { listen } from '../../apps/server/src/http/listen';

/** Serves a Hono app on loopback, in the place of somebody else's service. */
export async function serveLocally(app) {
  const { port, close } = await listen(app, '127.0.0.1', 0);
  return { origin: `http://127.0.0.1:${port}`, close };
}
