import { CARD_KINDS } from '@hansojeol/study';
import { delay } from 'es-toolkit';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createImageQueue, MAX_IMAGE_JOBS } from '../../apps/server/src/cards/imageQueue';
import { renderCard } from '../../apps/server/src/cards/worker/render';
import { ACROSS, cardFace, countPixels, plainPng, signaturePng } from './support';

const TITLE_AREA = { left: 0, top: 870, width: 770, height: 180 };
const RIGHT_MARGIN = { ...TITLE_AREA, left: 718, width: 40 };
const PICTURE_AREA = { left: 285, top: 380, width: 200, height: 100 };

async function darkPixels(fields, area = TITLE_AREA) {
  const card = await renderCard('card.jpg', cardFace({ artist: '', ...fields }));
  const part = await sharp(card).extract(area).png().toBuffer();
  return countPixels(part, (red, green, blue) => red + green + blue < 270);
}

test.each([
  ['card.jpg', { format: 'jpeg', width: 770, height: 1190 }],
  ['preview.png', { format: 'png', width: 1200, height: 630 }],
  ['story.png', { format: 'png', width: 1080, height: 1920 }],
])('%s is %o', async (name, shape) => {
  expect(await sharp(await renderCard(name, cardFace())).metadata()).toMatchObject(shape);
});

// A missing font draws nothing, or one box for every character however many strokes it has.
test.each([
  ['Korean', '그그그', '뷁뷁뷁'],
  ['kanji', '一一一', '鬱鬱鬱'],
  ['kana', 'ノノノ', 'ぼぼぼ'],
  ['Korean beside kanji', '一그그그그', '一뷁뷁뷁뷁'],
])('%s text is drawn with its own glyphs', async (_, sparse, dense) => {
  const [few, many] = await Promise.all([sparse, dense].map(title => darkPixels({ title })));
  expect(few).toBeGreaterThan(1000);
  expect(many).toBeGreaterThan(1.5 * few);
});

test.each(['W'.repeat(300), '夜の노래 Wave '.repeat(20)])(
  'long title %# keeps its margin',
  async title => {
    expect(await darkPixels({ title, artist: title }, RIGHT_MARGIN)).toBe(0);
  },
);

test.each(['', ']]>'])('markup after %j is drawn as text', async opening => {
  const title = `${opening}</text><rect width="999" height="999"/><text>&`;
  const dark = await darkPixels({ title });
  expect(dark).toBeGreaterThan(1000);
  expect(dark).toBeLessThan((TITLE_AREA.width * TITLE_AREA.height) / 4);
});

test.each(CARD_KINDS)('a signature shows on the white artwork of the %s card', async kind => {
  const unsigned = { kind, artwork: await plainPng('white') };
  const signed = { ...unsigned, signature: await signaturePng(ACROSS) };
  expect(await darkPixels(unsigned, PICTURE_AREA)).toBe(0);
  expect(await darkPixels(signed, PICTURE_AREA)).toBeGreaterThan(6 * PICTURE_AREA.width);
});

test('images are made two at a time, and a full queue refuses more until it drains', async () => {
  const inTurn = createImageQueue();
  let running = 0;
  async function job() {
    const together = ++running;
    await delay(0);
    running--;
    return together;
  }
  const jobs = Array.from({ length: MAX_IMAGE_JOBS }, () => inTurn(job));
  await expect(inTurn(job)).rejects.toMatchObject({ code: 'unavailable' });
  expect(Math.max(...(await Promise.all(jobs)))).toBe(2);
  expect(await inTurn(job)).toBe(1);
});
