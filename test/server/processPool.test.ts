import { expect, onTestFinished, test } from 'vitest';
import { createProcessPool } from '../../apps/server/src/workers/processPool';
import { getSourceEntry } from '../../dev/sourceEntry';

function createPool(options = {}) {
  const pool = createProcessPool({
    ...getSourceEntry('../../test/server/poolWorker.ts'),
    minProcesses: 1,
    maxProcesses: 1,
    idleTimeoutMs: 60_000,
    taskTimeoutMs: 30_000,
    failureMessage: '다시 시도해 주세요.',
    ...options,
  });
  onTestFinished(pool.stop);
  return pool;
}

test('a refusal reaches the caller and keeps the process running', async () => {
  const pool = createPool();
  const pid = await pool.run('getPid');
  await expect(pool.run('refuse')).rejects.toMatchObject({ name: 'Refusal', code: 'too_large' });
  expect(await pool.run('getPid')).toBe(pid);
});

test('a crash rejects the queued tasks as unavailable', async () => {
  const pool = createPool();
  const outcomes = await Promise.allSettled([pool.run('crash'), pool.run('getPid')]);
  expect(outcomes.map(({ reason }) => reason.code)).toEqual(['unavailable', 'unavailable']);
});

test('the task after a crash gets a new process', async () => {
  const pool = createPool();
  const pid = await pool.run('getPid');
  await expect(pool.run('crash')).rejects.toThrow();
  expect(await pool.run('getPid')).not.toBe(pid);
});

test('a task that exceeds taskTimeoutMs is rejected as unavailable', async () => {
  const pool = createPool({ taskTimeoutMs: 100 });
  await expect(pool.run('hang')).rejects.toMatchObject({ code: 'unavailable' });
});
