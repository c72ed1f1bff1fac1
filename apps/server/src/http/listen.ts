import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { SettingsError } from '../settings';

// Longer than a load balancer's usual minute, so that it never reuses a connection as it closes.
const KEEP_ALIVE_MS = 75_000;
const DRAIN_MS = 8000;

async function drain(server: Server) {
  // `close` alone would go on serving every kept-alive connection that is busy at this moment.
  server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
  const closingIdle = setInterval(() => server.closeIdleConnections(), 100);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await new Promise(resolve => server.close(resolve));
  clearInterval(closingIdle);
  clearTimeout(deadline);
}

export async function listen(app: Pick<Hono, 'fetch'>, hostname: string, port: number) {
  const answer = getRequestListener(app.fetch, { hostname });
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, answer).listen(port, hostname);
  await once(server, 'listening').catch((cause: NodeJS.ErrnoException) => {
    throw new SettingsError(`Cannot listen on ${hostname}:${port} (${cause.code}).`, { cause });
  });
  return {
    port: (server.address() as AddressInfo).port,
    /** Resolves once the requests under way have been answered, or have had their time. */
    close: () => drain(server),
  };
}
