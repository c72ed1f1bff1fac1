import { basename } from 'node:path';
import { once } from 'es-toolkit';
import { clientBuild } from '../apps/server/src/editor/desk/clientBuild';
import type { Desk } from '../apps/server/src/editor/desk/desk';
import { analysisWorker } from '../apps/server/src/editor/worker/analysisWorker';
import { getSourceEntry } from './sourceEntry';

const bundleClient = once(async () => {
  const { build } = await import('esbuild');
  return (await build({ ...clientBuild, write: false })).outputFiles;
});

/** The desk without a build: its client is bundled in memory, and its worker runs under tsx. */
export const deskFromSource = (): Desk => ({
  worker: analysisWorker(getSourceEntry('src/editor/worker/main.ts')),
  async readClient(name) {
    const file = (await bundleClient()).find(({ path }) => basename(path) === name);
    if (!file) throw new Error(`The desk's bundle has no ${name}.`);
    return file.text;
  },
});
