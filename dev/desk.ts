import { createRequire } from 'node:module';
import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';
import { once } from 'es-toolkit';
import { clientBuild } from '../apps/server/src/editor/desk/clientBuild';
import type { Desk } from '../apps/server/src/editor/desk/desk';
import { analysisWorker } from '../apps/server/src/editor/worker/analysisWorker';
import { packagePath } from '../apps/server/src/packagePath';

const tsx = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

const bundleClient = once(async () => {
  const { build } = await import('esbuild');
  return (await build({ ...clientBuild, write: false })).outputFiles;
});

/** The desk without a build: its client is bundled in memory, and its worker runs under tsx. */
export const deskFromSource = (): Desk => ({
  worker: analysisWorker({
    file: packagePath('src/editor/worker/main.ts'),
    execArgv: ['--import', tsx],
  }),
  async readClient(name) {
    const file = (await bundleClient()).find(({ path }) => basename(path) === name);
    if (!file) throw new Error(`The desk's bundle has no ${name}.`);
    return file.text;
  },
});
