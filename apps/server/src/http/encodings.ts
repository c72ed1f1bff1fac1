import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import type { Context } from 'hono';
import { parseAccept } from 'hono/utils/accept';

export type Bytes = Buffer<ArrayBuffer>;
export type Encoding = 'br' | 'gzip' | 'identity';

export const ENCODERS: Record<Encoding, (text: string) => Promise<Bytes>> = {
  br: promisify(brotliCompress),
  gzip: promisify(gzip),
  identity: async text => Buffer.from(text),
};

const WORTH_COMPRESSING = 32_000;

export const acceptedEncodings = (c: Context) =>
  parseAccept(c.req.header('Accept-Encoding') ?? '')
    .filter(({ q }) => q > 0)
    .map(({ type }) => type);

export const jsonHeaders = (encoding: Encoding) => ({
  'Content-Type': 'application/json; charset=utf-8',
  ...(encoding !== 'identity' && { 'Content-Encoding': encoding }),
});

/** `c.json` for an answer that is mostly small and now and then large. */
export async function compressedJson(c: Context, value: object) {
  const json = JSON.stringify(value);
  return json.length > WORTH_COMPRESSING && acceptedEncodings(c).includes('gzip')
    ? c.body(await ENCODERS.gzip(json), 200, jsonHeaders('gzip'))
    : c.body(json, 200, jsonHeaders('identity'));
}
