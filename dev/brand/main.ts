/** Renders every icon and splash image of both phones from apps/mobile/assets/logo.svg. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { inset, mark, MOBILE, opaqueSquare, type Rendition, tile, whiteMark } from './renditions';

const SPLASH_LOGO_DP = 96;

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', dp: 48, draw: inset(tile, 44 / 48) },
  { type: 'mipmap', name: 'ic_launcher_foreground', dp: 108, draw: inset(mark, 68 / 108) },
  { type: 'drawable', name: 'ic_notification', dp: 24, draw: inset(whiteMark, 20 / 24) },
  { type: 'drawable', name: 'bootsplash_logo', dp: 288, draw: inset(tile, SPLASH_LOGO_DP / 288) },
];

const IOS_IMAGE_SETS = { 'AppIcon.appiconset': opaqueSquare, 'BootSplashLogo.imageset': tile };

interface ImageSet {
  /** Only an icon states its size. */
  images: { filename: string; scale: string; size?: string }[];
}

async function render(path: string, draw: Rendition, side: number) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, await draw(side));
}

for (const { type, name, dp, draw } of ANDROID_IMAGES) {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const path = join(MOBILE, 'android/app/src/main/res', `${type}-${density}`, `${name}.png`);
    await render(path, draw, dp * scale);
  }
}

for (const [name, draw] of Object.entries(IOS_IMAGE_SETS)) {
  const folder = join(MOBILE, 'ios/Hansojeol/Images.xcassets', name);
  const { images }: ImageSet = JSON.parse(await readFile(join(folder, 'Contents.json'), 'utf8'));
  for (const { filename, scale, size } of images) {
    const points = size ? parseFloat(size) : SPLASH_LOGO_DP;
    await render(join(folder, filename), draw, points * parseFloat(scale));
  }
}
