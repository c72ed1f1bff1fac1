import { imagePath, sharePath, storyPath } from '@hansojeol/design/card';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  ACROSS,
  countPixels,
  DOWN,
  plainPng,
  signaturePng,
  startCardServer,
  strokesSvg,
} from './support';

let server, song, across, down;
beforeAll(async () => {
  server = await startCardServer();
  song = await server.publish();
  [across, down] = await Promise.all([signaturePng(ACROSS), signaturePng(DOWN)]);
});
afterAll(() => server.stop());

async function signedCard(png = across) {
  const session = await server.signIn();
  const { id, answer } = await server.earn(session, { refId: song.id });
  const { body: share } = await server.sign(session, id, png);
  return { session, id, share, cursor: answer.cursor };
}

test("a signature reaches the learner's other phones", async () => {
  const { session, id, share, cursor } = await signedCard();
  expect(share.signatureUrl).toMatch(/^\/c\//);
  expect((await server.sync(session, [], cursor)).rows).toEqual([
    { kind: 'share', id, value: share },
  ]);
});

test.each([
  ['1080 pixels', () => across],
  ['three times the size', () => signaturePng(ACROSS, { side: 3240 })],
  ['a third of the size', () => signaturePng(ACROSS, { side: 360 })],
  ['another colour', () => signaturePng(ACROSS, { color: 'red' })],
  ['a palette', () => sharp(across).png({ palette: true }).toBuffer()],
  ['greys', () => sharp(across).toColourspace('b-w').png().toBuffer()],
  ['16 bits', () => sharp(across).toColourspace('rgb16').png().toBuffer()],
])('a PNG of %s is kept as white strokes on a clear 1080 square', async (_, make) => {
  const { bytes } = await server.get((await signedCard(await make())).share.signatureUrl);
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 1080, height: 1080 });
  const white = await countPixels(bytes, (r, g, b, alpha) => r + g + b === 765 && alpha > 127);
  expect(white / (900 * 22)).toBeCloseTo(1, 1);
});

test('one touch of the pen is a signature', async () => {
  expect((await signedCard(await signaturePng('M500 500h0.1'))).share.signatureUrl).toBeTruthy();
});

test('re-signing changes every address, and the old image is served nowhere', async () => {
  const { session, id, share: old } = await signedCard();
  const before = await server.get(imagePath(old, 'preview.png'));
  const { body: fresh } = await server.sign(session, id, down);
  expect(fresh.shareSlug).toBe(old.shareSlug);
  for (const pathOf of [sharePath, storyPath]) expect(pathOf(fresh)).not.toBe(pathOf(old));
  expect((await server.get(old.signatureUrl)).status).toBe(404);

  const after = await server.get(imagePath(old, 'preview.png'), {
    'If-None-Match': before.headers.get('ETag'),
  });
  expect(after.bytes.equals(before.bytes)).toBe(false);
  expect(after.bytes.equals((await server.get(imagePath(fresh, 'preview.png'))).bytes)).toBe(true);
  expect(String((await server.get(sharePath(old))).bytes)).toContain(imagePath(fresh, 'card.jpg'));
});

test('a repeated upload keeps its address', async () => {
  const { session, id, share } = await signedCard();
  expect((await server.sign(session, id, across)).body).toEqual(share);
});

describe('the old signature stays', () => {
  let card;
  beforeAll(async () => {
    card = await signedCard();
  });
  const isKept = async () => (await server.get(card.share.signatureUrl)).status === 200;
  const padded = bytes => Buffer.concat([down, Buffer.alloc(bytes)]);

  test.each([
    ['nothing', () => Buffer.alloc(0), 400, 'png'],
    ['a JPEG', () => sharp(down).jpeg().toBuffer(), 400, 'PNG'],
    ['an SVG', () => strokesSvg(DOWN), 400, 'PNG'],
    ['the start of a PNG', () => down.subarray(0, 12), 400, '손상'],
    ['half a PNG', () => down.subarray(0, down.length / 2), 400, '손상'],
    ['a blank', () => plainPng('transparent'), 400, '비어'],
    ['an opaque image', () => sharp(down).flatten().png().toBuffer(), 400, '투명'],
    ['an oblong', () => sharp(down).resize(200, 100).toBuffer(), 400, '정사각형'],
    ['too many pixels', () => plainPng('transparent', 3241), 413, '3240픽셀'],
    ['too many bytes', () => padded(2_000_000), 413, '2MB'],
  ])('after an upload of %s', async (_, make, status, cause) => {
    const answer = await server.sign(card.session, card.id, await make());
    expect([answer.status, answer.body.error.message]).toEqual([
      status,
      expect.stringContaining(cause),
    ]);
    expect(await isKept()).toBe(true);
  });

  test('when a guest or another learner signs', async () => {
    const other = await server.signIn();
    expect((await server.sign({}, card.id, down)).status).toBe(401);
    expect((await server.sign(other, card.id, down)).status).toBe(404);
    await server.earn(other, { refId: song.id });
    expect((await server.sign(other, card.id, down)).status).toBe(200);
    expect(await isKept()).toBe(true);
  });

  test.each(['song.nothing.gold', '%00'])('when the card is %s', async id => {
    expect((await server.sign(card.session, id, down)).status).toBe(404);
    expect(await isKept()).toBe(true);
  });
});

test('the 121st upload in ten minutes is told to wait', async () => {
  const { session, id } = await signedCard();
  await Promise.all(Array.from({ length: 118 }, () => server.sign(session, id, Buffer.from('x'))));
  expect((await server.sign(session, id, down)).status).toBe(200);
  expect((await server.sign(session, id, down)).status).toBe(429);
});
