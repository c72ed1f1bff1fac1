import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';

// Some proxies write `192.0.2.1:5000` or `[2001:db8::1]:5000`.
const withoutPort = (hop: string) => hop.replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');

/** One IPv6 subscriber holds a whole /64, and may use any address in it. */
function subscriberOf(address: string) {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

/** Each proxy of ours appends its caller to X-Forwarded-For. The client wrote anything earlier. */
export function clientAddress(c: Context, trustedProxies: number): string {
  const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const hops = [...forwarded, getConnInfo(c).remote.address ?? ''];
  const [client = ''] = hops.slice(-1 - trustedProxies);
  return subscriberOf(withoutPort(client.trim()));
}
