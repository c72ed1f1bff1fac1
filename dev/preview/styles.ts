import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { faces, fontFiles } from '@hansojeol/design/tokens';
import postcss from 'postcss';
import tailwind from 'tailwindcss';

const MOBILE = join(import.meta.dirname, '../../apps/mobile');
const HANGUL = 'unicode-range: U+1100-11FF, U+3130-318F, U+AC00-D7A3;';

const fontFace = (family: string, face: string, more = '') =>
  `@font-face { font-family: '${family}'; src: url(/fonts/${fontFiles[face]}); ${more} }`;

// What a phone does unasked: fill the screen, wrap Korean by word, and find Hangul in another font.
const AS_ON_A_PHONE = [
  'html, body, #root { height: 100%; overflow: clip; }',
  '#root { display: flex; word-break: keep-all; }',
  'input { outline: none; }',
  ...Object.keys(fontFiles).map(face => fontFace(face, face)),
  fontFace(faces.japanese.regular, faces.korean.regular, HANGUL),
  fontFace(faces.japanese.bold, faces.korean.bold, HANGUL),
];

export async function previewStyles(): Promise<string> {
  const from = join(MOBILE, 'global.css');
  const compiler = postcss(tailwind(join(MOBILE, 'tailwind.config.js')));
  const { css } = await compiler.process(await readFile(from), { from });
  return [css, ...AS_ON_A_PHONE].join('\n');
}
