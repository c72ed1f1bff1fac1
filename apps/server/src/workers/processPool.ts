import { pathToFileURL } from 'node:url';
import { Refusal } from '@hansojeol/study';
import { Tinypool } from 'tinypool';
import type { TaskMap, TaskRequest, TaskResponse } from './taskHandler';

export interface ProcessPool<Tasks extends TaskMap> {
  run<Name extends keyof Tasks>(
    name: Name,
    ...input: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  /** Starts `minProcesses` processes ahead of the first task. */
  start(): void;
  /** Terminates the running processes. A later task starts a new one. */
  stop(): Promise<void>;
}

/** A module that exports `createTaskHandler(tasks)`, and the Node flags needed to load it. */
export interface WorkerEntry {
  file: string;
  execArgv?: string[];
}

interface ProcessPoolOptions extends WorkerEntry {
  /** The whole environment of a worker: nothing is inherited. */
  env?: Record<string, string>;
  /** This many processes are exempt from `idleTimeoutMs`. */
  minProcesses: number;
  maxProcesses: number;
  idleTimeoutMs: number;
  taskTimeoutMs: number;
  /** Shown to the user when a task crashes or times out. */
  failureMessage: string;
}

/** Runs tasks in child processes, which start on demand and exit after `idleTimeoutMs`. */
export function createProcessPool<Tasks extends TaskMap>(
  options: ProcessPoolOptions,
): ProcessPool<Tasks> {
  let currentPool: Tinypool | undefined;

  async function destroyPool(pool = currentPool) {
    if (pool !== currentPool) return;
    currentPool = undefined;
    await pool?.destroy();
  }

  function createPool() {
    const pool: Tinypool = new Tinypool({
      runtime: 'child_process',
      filename: pathToFileURL(options.file).href,
      execArgv: options.execArgv ?? [],
      env: options.env,
      serialization: 'advanced',
      minThreads: options.minProcesses,
      maxThreads: options.maxProcesses,
      idleTimeout: options.idleTimeoutMs,
    });
    return pool.on('error', () => destroyPool(pool));
  }

  const getPool = () => (currentPool ??= createPool());

  async function runTask<Result>(request: TaskRequest<Tasks>) {
    const pool = getPool();
    const response: TaskResponse<Result> = await pool
      .run(request, { signal: AbortSignal.timeout(options.taskTimeoutMs) })
      .catch(async (cause: unknown) => {
        // Tinypool would never settle the tasks that are queued behind a crash.
        await destroyPool(pool);
        throw new Refusal('unavailable', options.failureMessage, { cause });
      });
    if ('error' in response) throw new Refusal(response.error.code, response.error.message);
    return response.result;
  }

  return {
    run: (name, ...input) => runTask({ name, input }),
    start: getPool,
    stop: () => destroyPool(),
  };
}
