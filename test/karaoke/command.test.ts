import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { scratchDatabase } from '../../dev/databases';

const LIST =
  '곡번호,곡명,가수,출시월\n79001,あさ,テスト,2026.11\n79002,Morning,TESTS,2026.11\n79003,아침,악단,2026.11';

async function karaoke(action, options, DATABASE_URL = '') {
  const folder = await mkdtemp(join(tmpdir(), 'karaoke-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, 'list.csv');
  await writeFile(file, LIST);
  const editor = ['--import', 'tsx', 'apps/server/src/editor/cli/main.ts'];
  const args = [...editor, 'karaoke', action, file, '--chain', 'ky', ...options];
  return promisify(execFile)(process.execPath, args, { env: { ...process.env, DATABASE_URL } });
}

test('check prints every row without a database, and lists the doubtful apart', async () => {
  const { stdout, stderr } = await karaoke('check', ['--date', '2026-11-18']);
  const rows = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(rows).toHaveLength(3);
  expect(rows[0]).toEqual({
    chainSongNo: '79001',
    title: 'あさ',
    artist: 'テスト',
    releaseDate: '2026-11-18',
  });
  expect(stderr).toContain('3행: 79002 Morning');
});

test('a refusal is one sentence', async () => {
  await expect(karaoke('check', [])).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(/^2행.*--date.*\n$/),
  });
});

test('import prints its counts, with a progress bar apart', async () => {
  const { url, drop } = await scratchDatabase();
  onTestFinished(drop);
  const { stdout, stderr } = await karaoke('import', ['--date', '2026-11-18'], url);
  expect(JSON.parse(stdout)).toMatchObject({ added: 1, notJapanese: 1, doubtful: 1 });
  expect(stderr).toContain('100% (3/3)');
});
