import { faces, fontFiles, palettes, radii, type Palette } from '@hansojeol/design/tokens';

const fontFace = (family: string, weight: number, face: string) =>
  `@font-face{font-family:${family};font-weight:${weight};font-display:swap;src:url(/fonts/${fontFiles[face]})}`;

const colors = (palette: Palette) =>
  Object.entries(palette)
    .map(([role, color]) => `--${role}:${color};`)
    .join('');

const corners = Object.entries(radii)
  .map(([role, radius]) => `--radius-${role}:${radius}px;`)
  .join('');

/** The app's tokens as CSS variables, in light and dark, for every page that the server sends. */
export const themeCss = [
  fontFace('Korean', 400, faces.korean.regular),
  fontFace('Korean', 600, faces.korean.semibold),
  fontFace('Korean', 700, faces.korean.bold),
  fontFace('Japanese', 400, faces.japanese.regular),
  fontFace('Japanese', 700, faces.japanese.bold),
  `:root{color-scheme:light dark;${colors(palettes.light)}${corners}}`,
  `@media(prefers-color-scheme:dark){:root{${colors(palettes.dark)}}}`,
  '*{box-sizing:border-box}',
  'body{margin:0;background:var(--page);color:var(--ink);font-family:Korean,sans-serif;word-break:keep-all;overflow-wrap:anywhere}',
  '[lang=ja]{font-family:Japanese,Korean,sans-serif;word-break:normal}',
].join('\n');
