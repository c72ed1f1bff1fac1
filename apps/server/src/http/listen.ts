import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import type { Hono } from 'hono';
import { SettingsError } from '../settings';

export async function listen(app: Pick<Hono, 'fetch'>, hostname: string, port: number) {
  const server = serve({ fetch: app.fetch, hostname, port });
  await once(server, 'listening').catch((cause: NodeJS.ErrnoException) => {
    throw new SettingsError(`Cannot listen on ${hostname}:${port} (${cause.code}).`, { cause });
  });
  return {
    port: (server.address() as AddressInfo).port,
    /** Resolves once the requests under way have been answered. */
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
