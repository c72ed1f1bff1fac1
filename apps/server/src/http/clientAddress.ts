import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/** Each proxy of ours appends its caller to X-Forwarded-For. The client wrote anything earlier. */
export function clientAddress(c: Context, trustedProxies: number): string {
  const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const hops = [...forwarded, getConnInfo(c).remote.address ?? ''];
  return hops.slice(-1 - trustedProxies)[0]?.trim() ?? '';
}
