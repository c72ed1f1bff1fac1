import { mkdir, readFile, writeFile } from 'node:fs/promises';
import type { PreviewFiles } from './site';

const FOLDER = new URL('../../node_modules/.cache/preview/', import.meta.url);
const SCRIPT = new URL('preview.js', FOLDER);
const STYLES = new URL('preview.css', FOLDER);

/** Builds once to disk, where every test process can read it. */
export async function buildRelease({ minify }: { minify: boolean }) {
  const [{ buildReleaseScript }, { previewStyles }] = [
    await import('./metro'),
    await import('./styles'),
  ];
  await mkdir(FOLDER, { recursive: true });
  await writeFile(SCRIPT, await buildReleaseScript(minify));
  await writeFile(STYLES, await previewStyles());
}

export const releaseFiles: PreviewFiles = {
  script: () => readFile(SCRIPT, 'utf8'),
  styles: () => readFile(STYLES, 'utf8'),
};
