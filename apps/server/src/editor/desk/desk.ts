import { readFile } from 'node:fs/promises';
import { packagePath } from '../../packagePath';
import { analysisWorker, type AnalysisWorker } from '../worker/analysisWorker';

export type ClientFile = 'desk.js' | 'desk.css';

/** What the editor's desk needs beyond the other services. Neither part costs until it is used. */
export interface Desk {
  worker: AnalysisWorker;
  readClient(file: ClientFile): Promise<string>;
}

/** The desk as `npm run build` leaves it. */
export const builtDesk = (): Desk => ({
  worker: analysisWorker({ file: packagePath('dist', 'worker.js') }),
  readClient: file => readFile(packagePath('dist', 'client', file), 'utf8'),
});
