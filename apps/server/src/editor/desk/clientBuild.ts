import type { BuildOptions } from 'esbuild';
import { packagePath } from '../../packagePath';

/** How esbuild turns `client/` into desk.js and desk.css. */
export const clientBuild = {
  entryPoints: { desk: packagePath('src/editor/desk/client/main.tsx') },
  outdir: packagePath('dist', 'client'),
  bundle: true,
  minify: true,
  format: 'esm',
  jsx: 'automatic',
  charset: 'utf8',
  target: ['chrome115', 'firefox121', 'safari17'],
} satisfies BuildOptions;
