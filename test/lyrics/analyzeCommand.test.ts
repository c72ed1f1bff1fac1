import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'analyze-'));
afterAll(() => rmSync(folder, { recursive: true }));

function analyze(text: string | null, ...flags: string[]) {
  const file = join(folder, text === null ? 'absent.txt' : 'lyrics.txt');
  if (text !== null) writeFileSync(file, text);
  const run = spawnSync('npm', ['run', '-s', 'editor', '--', 'analyze', file, ...flags], {
    encoding: 'utf8',
  });
  return {
    ...run,
    lines: run.stdout
      .split('\n')
      .filter(Boolean)
      .map(line => JSON.parse(line)),
  };
}

test('prints one JSON line for each lyric line', () => {
  expect(analyze('[00:01.50]君は空\n[00:01.50]너는 하늘\n').lines).toMatchObject([
    {
      text: '君は空',
      translationKo: '너는 하늘',
      startMs: 1500,
      hangul: '키미와 소라',
      tokens: { length: 3 },
    },
  ]);
});

test('--raw takes every line as it is, and more of them than a song may have', () => {
  const texts = ['[サビ]', '', ' 하늘 ', ...Array(500).fill('空')];
  expect(analyze(`${texts.join('\r\n')}\r\n`, '--raw').lines.map(({ text }) => text)).toEqual(
    texts,
  );
});

test.each([
  ['a missing file', null, /^\S+ 파일을 열 수 없어요\.\n$/],
  ['a long line', `${'空\n'.repeat(450)}${'あ'.repeat(501)}`, /^451번째 줄이 .*\n$/],
])('refuses %s in one sentence, printing nothing else', (_, text, message) => {
  expect(analyze(text, '--raw')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(message),
  });
});
