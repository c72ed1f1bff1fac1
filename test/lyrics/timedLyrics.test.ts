import { readLyrics } from '@hansojeol/lyrics/files';
import { describe, expect, test } from 'vitest';
import { cueTiming } from './fanVerses';

/** Each line as "start-end text=translation", without the parts that it lacks. */
const read = (text: string) =>
  readLyrics(text).map(
    ({ text, translationKo, startMs, endMs }) =>
      `${startMs ?? ''}-${endMs ?? ''} ${text}${translationKo && `=${translationKo}`}`,
  );

describe('LRC', () => {
  test.each([
    ['[1:05]', 65_000],
    ['[01:05.3]', 65_300],
    ['[01:05.305]', 65_305],
    ['[01:05:30]', 65_300],
    ['[01:05,30]', 65_300],
    ['[00:01:05.30]', 65_300],
    ['  [01:05.30] ', 65_300],
    ['[サビ][01:05.30]', 65_300],
    ['[01:05.30][サビ]', 65_300],
    ['[01:05.30]F: ', 65_300],
    ['[Offset: -200]\n[01:05.30]', 65_500],
    ['[ti:朝][offset:300]\n[01:05.30]', 65_000],
    ['[offset:900]\n[00:00.50]', 0],
    ['[offset:soon]\n[00:00.50]', 500],
  ])('%j starts a line at %i ms', (stamp, ms) => {
    expect(read(`${stamp}朝が来る`)).toEqual([`${ms}- 朝が来る`]);
  });

  test.each([
    ['word tags', '[00:00.00]<00:00.00>朝が<00:01.00>来る<00:02.00>', ['0-2000 朝が来る']],
    ['square word tags', '[00:01.00]朝が[00:01.50]来る[00:02.00]', ['1000-2000 朝が来る']],
    [
      'spaces between tags',
      '[00:01.00]<00:01.00>Oh<00:01.20> <00:01.30>my <00:01.50> 朝',
      ['1000- Oh my 朝'],
    ],
    ['an end marker', '[00:01.00]朝\n[00:03.00]\n[00:09.00]夜', ['1000-3000 朝', '9000- 夜']],
    ['an interlude', '[00:01.00]朝\n[00:03.00](間奏)\n[00:09.00]夜', ['1000-3000 朝', '9000- 夜']],
    ['a line without a stamp', '[00:01.00]朝\n昼\n[00:09.00]夜', ['1000- 朝', '- 昼', '9000- 夜']],
    [
      'timed credits',
      '[00:00.00]見本 - 朝\n[00:01.00]作词 : 見本\n[00:05.00]昼\n[00:09.00]夜',
      ['5000- 昼', '9000- 夜'],
    ],
    ['a timed title', '[ti:朝]\n[00:00.00]朝\n[00:09.00]朝', ['9000- 朝']],
    ['stamps above their lines', '[00:01.00]\n朝\n[00:09.00]\n夜', ['1000- 朝', '9000- 夜']],
    ['a transcript', '0:01\n朝\n0:05 昼\n(0:09) 夜', ['1000- 朝', '5000- 昼', '9000- 夜']],
    ['a paste that lost its breaks', '[00:01.00]朝 [00:09.00]夜', ['1000- 朝', '9000- 夜']],
    ['entities', '[00:01.00]It&apos;s 朝', ["1000- It's 朝"]],
    [
      'a Korean sign-off',
      '[00:01.00]朝\n[00:05.00]夜\n[00:30.00]들어 주셔서 고마워요',
      ['1000- 朝', '5000- 夜'],
    ],
    [
      'a translation under repeated stamps',
      '[00:01.00][00:09.00]朝\n아침\n[00:05.00]夜\n밤',
      ['1000- 朝=아침', '5000- 夜=밤', '9000- 朝=아침'],
    ],
    [
      'untimed translations at the end',
      '[00:01.00]朝\n[00:05.00]夜\n\n아침\n밤',
      ['1000- 朝=아침', '5000- 夜=밤'],
    ],
    [
      'one translation that comes first',
      '[00:01.00]朝\n[00:05.00]낮\n[00:05.00]昼\n[00:09.00]夜',
      ['1000- 朝', '5000- 昼=낮', '9000- 夜'],
    ],
  ])('reads %s', (_, text, expected) => expect(read(text)).toEqual(expected));
});

describe('SRT and WebVTT', () => {
  test.each([
    '1\n00:00:01,500 --> 00:00:03,000',
    '0:00:01,5-->0:00:03',
    '1 \n00:00:01.50  -->  00:00:03.00  X1:40 X2:600',
    '견본 자막\n\n1\n00:00:01,500 --> 00:00:03,000',
    '1\n00:00:00,000 --> 00:00:01,000\n\n2\n00:00:01,500 --> 00:00:03,000',
    'WEBVTT\n00:01.500 --> 00:03.000',
    'WEBVTT - 朝\nKind: captions\n\nSTYLE\n::cue { color: red }\n\nNOTE 下書き\n\nverse-1\n00:01.500 --> 00:03.000 line:0',
  ])('reads the cue after %j', opening => {
    expect(read(`${opening}\n朝が来る`)).toEqual(['1500-3000 朝が来る']);
  });

  test.each([
    ['<v 見本><c.red>朝</c>が<00:01.500><b>来る</b>', '朝が来る'],
    ['{\\an8}<font color="#fff">朝が来る</font>\\N아침이 온다', '朝が来る=아침이 온다'],
    ['<ruby>運命<rt>さだめ</rt></ruby>だ', '運命(さだめ)だ'],
    ['<ruby>約<rp>(</rp><rt>やく</rt><rp>)</rp>束<rt>そく</ruby>', '約束(やくそく)'],
    ['&lrm;君&nbsp;&amp; &#20693; &lt;i&gt;', '君 & 僕 <i>'],
    ['♪朝が来る♪', '朝が来る'],
    ['朝が来る\n아침이\n온다', '朝が来る=아침이 온다'],
    ['朝が来る\n\nNOTE\n確認する', '朝が来る'],
  ])('reads the text %j', (cue, expected) => {
    expect(read(`WEBVTT\n\n00:01.000 --> 00:03.000\n${cue}\n`)).toEqual([`1000-3000 ${expected}`]);
  });

  test.each<[string, [number, number, string][], string[]]>([
    ['two sung lines in a cue', [[0, 900, '朝\n夜\n아침\n밤']], ['0-900 朝=아침', '0-900 夜=밤']],
    [
      'a line sung twice',
      [
        [0, 900, '朝'],
        [900, 1800, '朝'],
      ],
      ['0-900 朝', '900-1800 朝'],
    ],
    [
      'a doubled cue',
      [
        [0, 900, '朝'],
        [0, 900, '朝'],
      ],
      ['0-900 朝'],
    ],
    [
      'karaoke colouring',
      [
        [0, 900, '<u>朝</u>だ'],
        [900, 1800, '<u>朝だ</u>'],
      ],
      ['0-1800 朝だ'],
    ],
    [
      'rolling captions',
      [
        [0, 900, '朝'],
        [900, 910, '朝'],
        [910, 1800, '朝\n夜'],
      ],
      ['0-910 朝', '910-1800 夜'],
    ],
    [
      'a sound description',
      [
        [0, 900, '[音楽]'],
        [900, 1800, '朝'],
      ],
      ['900-1800 朝'],
    ],
    ['an end before its start', [[900, 0, '朝']], ['900- 朝']],
  ])('reads %s', (_, cues, expected) => {
    const blocks = cues.map(
      ([start, end, text], index) => `${index + 1}\n${cueTiming(start, end)}\n${text}`,
    );
    for (const between of ['\n\n', '\n', '\n \n\n'])
      expect(read(blocks.join(between))).toEqual(expected);
  });
});
