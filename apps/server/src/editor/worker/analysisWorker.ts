import { createProcessPool, type ProcessPool, type WorkerEntry } from '../../workers/processPool';
import type { Analysis } from '../analysis';
import type { Tasks } from './tasks';

export type AnalysisWorker = Analysis & ProcessPool<Tasks>;

interface WorkerOptions extends WorkerEntry {
  idleMs?: number;
}

/** The analyser in a child process, which starts on first use and ends when it is left idle. */
export function analysisWorker({ idleMs = 15 * 60_000, ...entry }: WorkerOptions): AnalysisWorker {
  const pool = createProcessPool<Tasks>({
    ...entry,
    minProcesses: 0,
    maxProcesses: 1,
    idleTimeoutMs: idleMs,
    taskTimeoutMs: 120_000,
    failureMessage: '분석기가 멈췄으니 다시 시도해 주세요.',
  });
  return {
    ...pool,
    analyse: (...input) => pool.run('analyse', ...input),
    readingsOf: names => pool.run('readingsOf', names),
  };
}
