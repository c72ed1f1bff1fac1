import { CARD_FONTS, STAGE } from '@hansojeol/design/card';
import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';
import { fontPath } from '../../fontPath';

// Embedded images arrive scaled by sharp, which is many times faster at it than resvg.
const NEAREST_NEIGHBOUR = 1;

/** Returns the pixels of `svg` as a sharp pipeline, whose encoders are faster than resvg's. */
export function rasteriseSvg(svg: string, outputWidth: number) {
  const { pixels, width, height } = new Resvg(svg, {
    font: { loadSystemFonts: false, fontFiles: CARD_FONTS.map(fontPath) },
    fitTo: { mode: 'width', value: outputWidth },
    background: STAGE.background,
    imageRendering: NEAREST_NEIGHBOUR,
  }).render();
  // resvg frees a pixmap only on garbage collection, and does not report its size to V8.
  setImmediate(() => globalThis.gc?.());
  return sharp(pixels, { raw: { width, height, channels: 4 } }).removeAlpha();
}
