import { readFileSync } from 'node:fs';
import { decodeText, readLyrics } from '@hansojeol/lyrics/files';
import { SONG_LIMITS } from '@hansojeol/study';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';

const fixture = (name: string) =>
  readFileSync(new URL(`../fixtures/lyric-files/${name}`, import.meta.url));
const saved = Object.entries<{ rows?: object[] }>(JSON.parse(fixture('expected.json').toString()));

test.each(saved.filter(([, { rows }]) => rows))('reads %s', (name, { rows }) => {
  expect(readLyrics(fixture(name))).toMatchObject(rows);
});

test.each([
  ['utf-8', false],
  ['utf-8', true],
  ['utf-16le', true],
  ['utf-16be', true],
  ['cp949', false],
])('decodes %s (byte order mark: %s)', (encoding, addBOM) => {
  const text = 'まだ忘れられないよ\r\n마다 와스레라레나이요\r\n아직 잊을 수 없어';
  expect(decodeText(new Uint8Array(iconv.encode(text, encoding, { addBOM })))).toBe(text);
});

test('a song right at the limits is read', () => {
  const longest = `${'あ'.repeat(SONG_LIMITS.lineLength)}\n${'늘'.repeat(SONG_LIMITS.translationLength)}\n`;
  const text =
    longest + '朝が来るまで\n아사가 쿠루마데\n아침이 올 때까지\n'.repeat(SONG_LIMITS.lines - 1);
  expect(readLyrics(text)).toHaveLength(SONG_LIMITS.lines);
});

test.each([
  ['an empty file', new Uint8Array(), 'invalid', '비어 있어'],
  ['blank text', '\ufeff \n\u3000\u200b\n', 'invalid', '비어 있어'],
  [
    'a picture',
    Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
    'invalid',
    '텍스트 파일이 아니',
  ],
  ['pasted binary', '朝\0', 'invalid', '텍스트가 아닌'],
  ['broken characters', '朝が\ufffdる', 'invalid', '깨진 글자'],
  ['only tags', fixture('only-tags.lrc'), 'invalid', '가사 줄'],
  ['only stamps', '[00:01.00]\n[00:02.00]♪', 'invalid', '가사 줄'],
  ['captions without cues', 'WEBVTT\n\nNOTE 下書き', 'invalid', '가사 줄'],
  ['only a translation', '아침이 온다\nOh yeah', 'invalid', '한국어만'],
  [
    'a mistyped time',
    '00:00:01,000 --> 00:00:02,000\n朝\n\n00:00:0x,000 --> 00:00:04,000\n夜',
    'invalid',
    '4번째 줄의 시간',
  ],
  ['SMI captions', '<SAMI><BODY><SYNC Start=1000><P>朝', 'invalid', 'SMI'],
  ['ASS captions', '[Script Info]\nTitle: 朝', 'invalid', 'ASS'],
  ['rich text', '{\\rtf1\\ansi 朝}', 'invalid', 'RTF'],
  ['a huge file', new Uint8Array(1024 * 1024 + 1), 'too_large', '1MB'],
  ['too many lines', '朝\n'.repeat(401), 'too_large', '400줄'],
  ['too many stamps', `${'[00:01]'.repeat(500)}朝\n`.repeat(200), 'too_large', '400줄'],
  ['a long line', `朝\n${'あ'.repeat(501)}`, 'too_large', '2번째 줄이 500자'],
  ['an endless line', 'あ'.repeat(300_000), 'too_large', '1번째 줄이 500자'],
  ['a long translation', `朝\n${'늘'.repeat(1001)}`, 'too_large', '해석이 1000자'],
])('refuses %s', (_, input, code, cause) => {
  expect(() => readLyrics(input)).toThrow(
    expect.objectContaining({ name: 'Refusal', code, message: expect.stringContaining(cause) }),
  );
});
