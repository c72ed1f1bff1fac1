import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { cachedText } from '../../packages/lyrics/src/dictionary/cachedText';

const folder = mkdtempSync(join(tmpdir(), 'dictionary-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('builders that race leave one whole file, which is then reused', async () => {
  const [path, text] = [join(folder, 'cache/index.txt'), '空𠮟\n'.repeat(100_000)];
  await Promise.all([1, 2, 3].map(() => cachedText(path, () => text)));
  expect(readdirSync(join(folder, 'cache'))).toEqual(['index.txt']);
  expect(await cachedText(path, () => 'rebuilt')).toBe(text);
});

test('a cache that cannot be written is done without', async () => {
  writeFileSync(join(folder, 'file'), '');
  expect(await cachedText(join(folder, 'file/index.txt'), () => '空')).toBe('空');
});
