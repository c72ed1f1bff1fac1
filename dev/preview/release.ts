import { mkdir, readFile, writeFile } from 'node:fs/promises';
import type { PreviewFiles } from './site';

const OUTPUT_DIRECTORY = new URL('../../node_modules/.cache/preview/', import.meta.url);
const SCRIPT = new URL('preview.js', OUTPUT_DIRECTORY);
const STYLES = new URL('preview.css', OUTPUT_DIRECTORY);

/** Builds once to disk, where every test process can read it without loading the compilers. */
export async function buildRelease() {
  const { buildScript } = await import('./script');
  const { previewStyles } = await import('./styles');
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(SCRIPT, await buildScript('production'));
  await writeFile(STYLES, await previewStyles());
}

export const releaseFiles: PreviewFiles = {
  script: () => readFile(SCRIPT, 'utf8'),
  styles: () => readFile(STYLES, 'utf8'),
};
