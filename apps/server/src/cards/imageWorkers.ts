import { createProcessPool, type ProcessPool, type WorkerEntry } from '../workers/processPool';
import { CONCURRENT_IMAGE_JOBS } from './imageQueue';
import type { ImageTasks } from './worker/main';

export type ImageWorkers = ProcessPool<ImageTasks>;

/** sharp and resvg run in child processes, so that their native memory is never the server's. */
export const createImageWorkers = ({ file, execArgv = [] }: WorkerEntry): ImageWorkers =>
  createProcessPool({
    file,
    // See `rasteriseSvg`.
    execArgv: [...execArgv, '--expose-gc'],
    // sharp's recommendation against heap fragmentation under glibc.
    env: { MALLOC_ARENA_MAX: '2' },
    // Starting a worker takes as long as a render.
    minProcesses: 1,
    maxProcesses: CONCURRENT_IMAGE_JOBS,
    idleTimeoutMs: 60_000,
    taskTimeoutMs: 20_000,
    failureMessage: '이미지를 만들지 못했어요. 잠시 뒤에 다시 시도해 주세요.',
  });
