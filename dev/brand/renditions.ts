import { resolve } from 'node:path';
import { palettes } from '@hansojeol/design/tokens';
import sharp from 'sharp';

export const MOBILE = resolve(import.meta.dirname, '../../apps/mobile');

const CLEAR = '#00000000';
const NO_TILE = '#tile { display: none }';

/** Draws one form of the logo as a square PNG, `side` pixels wide. */
export type Rendition = (side: number) => Promise<Buffer>;

const logo = (stylesheet?: string) =>
  sharp(resolve(MOBILE, 'assets/logo.svg'), { svg: { stylesheet } });

export const tile: Rendition = side => logo().resize(side).toBuffer();

export const mark: Rendition = side => logo(NO_TILE).resize(side).toBuffer();

/** iOS rounds the corners itself, and the App Store refuses an icon with an alpha channel. */
export const opaqueSquare: Rendition = side =>
  logo(NO_TILE).flatten({ background: palettes.light.action }).resize(side).toBuffer();

export const whiteMark: Rendition = side =>
  logo(`${NO_TILE} #line { fill: white }`)
    .trim()
    .resize(side, side, { fit: 'contain', background: CLEAR })
    .toBuffer();

/** Centres a rendition on a clear canvas, over `share` of its width. */
export const inset =
  (draw: Rendition, share: number): Rendition =>
  async side =>
    sharp({ create: { width: side, height: side, channels: 4, background: CLEAR } })
      .composite([{ input: await draw(Math.round(side * share)) }])
      .png()
      .toBuffer();
