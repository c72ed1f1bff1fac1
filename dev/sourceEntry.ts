import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { packagePath } from '../apps/server/src/packagePath';
import type { WorkerEntry } from '../apps/server/src/workers/processPool';

const tsx = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** Runs a worker from its TypeScript source. `path` is relative to apps/server. */
export const getSourceEntry = (path: string): WorkerEntry => ({
  file: packagePath(path),
  execArgv: ['--import', tsx],
});
