import { SIGNATURE_INK } from '@hansojeol/design/card';
import { cardId, tablesOf } from '@hansojeol/study';
import sharp from 'sharp';
import { History } from '../../dev/history';
import { startTestServer } from '../support/server';

export const cardFace = (fields = {}) => ({
  kind: 'song',
  grade: 'silver',
  title: '朝の駅',
  artist: 'テスト楽団',
  earnedOn: '2027-01-07',
  artwork: null,
  signature: null,
  ...fields,
});

export const ACROSS = 'M100 540H980';
export const DOWN = 'M540 100V980';

export const strokesSvg = (path, { side = 1080, color = SIGNATURE_INK.color } = {}) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 1080 1080">
      <path d="${path}" stroke="${color}" stroke-width="${SIGNATURE_INK.width}" stroke-linecap="round"/>
    </svg>`,
  );

export const signaturePng = (path, pen?) => sharp(strokesSvg(path, pen)).png().toBuffer();

export const plainPng = (background, width = 64, height = width) =>
  sharp({ create: { width, height, channels: 4, background } })
    .png()
    .toBuffer();

export async function countPixels(image, matches) {
  const rgba = await sharp(image).ensureAlpha().raw().toBuffer();
  let count = 0;
  for (let at = 0; at < rgba.length; at += 4) {
    if (matches(rgba[at], rgba[at + 1], rgba[at + 2], rgba[at + 3])) count++;
  }
  return count;
}

export async function startCardServer() {
  const server = await startTestServer();

  const sync = async ({ token }, events = [], cursor = 0) =>
    (await server.call('POST /v1/sync', { token, json: { cursor, events } })).body;

  async function earn(session, { kind = 'song', refId, grade = 'silver', on = '2027-01-07' }) {
    const id = cardId({ kind, refId, grade });
    const { events } = new History(on).record({ type: 'award', kind, refId, grade });
    const answer = await sync(session, events);
    return { id, answer, share: tablesOf(answer.rows).share.get(id) };
  }

  const sign = ({ token }, id, png) =>
    server.call(`PUT /v1/cards/${id}/signature`, { token, json: { png: png.toString('base64') } });

  async function get(path, headers?) {
    const response = await fetch(server.url + path, { headers });
    const bytes = Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, bytes };
  }

  return { ...server, sync, earn, sign, get };
}
