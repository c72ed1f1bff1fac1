import sharp from 'sharp';
import { DAY_SCENES } from './covers/dayScenes';
import { NIGHT_SCENES } from './covers/nightScenes';
import { SIZE } from './covers/shapes';
import { STILL_LIFES } from './covers/stillLifes';

const COVERS = { ...DAY_SCENES, ...NIGHT_SCENES, ...STILL_LIFES };

/** The song's square cover, as a PNG. */
export async function sampleArtwork(slug: string): Promise<Buffer> {
  const layers = COVERS[slug];
  if (!layers) throw new Error(`No cover is drawn for the sample "${slug}".`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${layers.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
