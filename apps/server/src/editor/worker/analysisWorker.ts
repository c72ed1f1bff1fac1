import { pathToFileURL } from 'node:url';
import { Refusal } from '@hansojeol/study';
import { Tinypool } from 'tinypool';
import type { Analysis } from '../analysis';
import type { Order, Outcome } from './main';
import type { Tasks } from './tasks';

type ResultOf<Name extends keyof Tasks> =
  ReturnType<Tasks[Name]> extends Promise<infer Result> ? Result : never;

export interface AnalysisWorker extends Analysis {
  run<Name extends keyof Tasks>(
    name: Name,
    ...input: Parameters<Tasks[Name]>
  ): Promise<ResultOf<Name>>;
  /** Ends the process, if one is running. The next task starts another. */
  stop(): Promise<void>;
}

export interface WorkerOptions {
  /** The path of `worker/main`, and the flags that Node needs to run it. */
  file: string;
  execArgv?: string[];
  idleMs?: number;
}

const IDLE_MS = 15 * 60_000;
const LONGEST_TASK_MS = 120_000;

/** The analyser in a child process, which starts on first use and ends when it is left idle. */
export function analysisWorker(options: WorkerOptions): AnalysisWorker {
  let current: Tinypool | undefined;

  async function discard(pool = current) {
    if (pool !== current) return;
    current = undefined;
    await pool?.destroy();
  }

  function start() {
    const pool: Tinypool = new Tinypool({
      runtime: 'child_process',
      filename: pathToFileURL(options.file).href,
      execArgv: options.execArgv ?? [],
      serialization: 'advanced',
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: options.idleMs ?? IDLE_MS,
    });
    return pool.on('error', () => discard(pool));
  }

  async function run<Name extends keyof Tasks>(
    name: Name,
    ...input: Parameters<Tasks[Name]>
  ): Promise<ResultOf<Name>> {
    const pool = (current ??= start());
    const outcome: Outcome<ResultOf<Name>> = await pool
      .run({ name, input } satisfies Order, { signal: AbortSignal.timeout(LONGEST_TASK_MS) })
      .catch(async (cause: unknown) => {
        // Tasks queued behind a crash would otherwise wait for ever.
        await discard(pool);
        throw new Refusal('unavailable', '분석기가 멈췄으니 다시 시도해 주세요.', { cause });
      });
    if ('error' in outcome) throw new Refusal(outcome.error.code, outcome.error.message);
    return outcome.result;
  }

  return {
    run,
    analyse: (...input) => run('analyse', ...input),
    readingsOf: names => run('readingsOf', names),
    stop: () => discard(),
  };
}
