import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { loadCached } from '../../packages/lyrics/src/dictionary/cache';

const directory = mkdtempSync(join(tmpdir(), 'dictionary-'));
afterAll(() => rmSync(directory, { recursive: true }));

const value = { text: '空𠮟\ud800', numbers: Int32Array.of(1, -2) };

test('a cached value is read back instead of being rebuilt', () => {
  const path = join(directory, 'reused/index.bin');
  loadCached(path, () => value);
  expect(loadCached(path, () => ({ text: 'rebuilt' }))).toEqual(value);
});

test('writing the cache leaves no temporary file', () => {
  loadCached(join(directory, 'written/index.bin'), () => value);
  expect(readdirSync(join(directory, 'written'))).toEqual(['index.bin']);
});

test('an unreadable cache file is rebuilt', () => {
  const path = join(directory, 'corrupt.bin');
  writeFileSync(path, 'not serialised');
  expect(loadCached(path, () => value)).toBe(value);
});

test('the built value is returned when the cache cannot be written', () => {
  writeFileSync(join(directory, 'file'), '');
  expect(loadCached(join(directory, 'file/index.bin'), () => value)).toBe(value);
});
