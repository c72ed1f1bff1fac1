import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { analysisWorker } from '../../apps/server/src/editor/worker/analysisWorker';

function start(options) {
  const file = fileURLToPath(new URL('fragileWorker.js', import.meta.url));
  const worker = analysisWorker({ file, ...options });
  onTestFinished(worker.stop);
  return worker;
}

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

const ended = pid => expect.poll(() => isRunning(pid), { timeout: 20_000 }).toBe(false);

test('the work is done in another process, which ends when idle and returns when needed', async () => {
  const worker = start({ idleMs: 50 });
  const pid = await worker.run('pid');
  expect(pid).not.toBe(process.pid);
  await ended(pid);
  expect(await worker.run('pid')).not.toBe(pid);
});

test('a crash fails the tasks under way with a sentence, and the next task succeeds', async () => {
  const worker = start();
  const outcomes = await Promise.allSettled([worker.run('crash'), worker.run('pid')]);
  expect(outcomes.map(({ reason }) => reason.code)).toEqual(['unavailable', 'unavailable']);
  expect(await worker.run('pid')).toBeTypeOf('number');
});

test('a process that is killed between tasks is replaced', async () => {
  const worker = start();
  const pid = await worker.run('pid');
  process.kill(pid, 'SIGKILL');
  await ended(pid);
  expect(await worker.run('pid')).not.toBe(pid);
});
