import { readLyrics } from '@hansojeol/lyrics/files';
import { describe, expect, test } from 'vitest';
import { TELLING_VERSES, VERSES, type Verse } from './fanVerses';

const song = VERSES.slice(0, 4);
const [a, b, c, d] = song;
const read = (text: string) => readLyrics(text).map(line => [line.text, line.translationKo]);
const each = (write: (verse: Verse) => string, between = '\n') => song.map(write).join(between);
const fan = (v: Verse) => `${v.text}\n${v.sound}\n${v.meaning}`;
const pair = (v: Verse) => `${v.text}\n${v.meaning}`;
const originals = each(v => v.text);
const meanings = each(v => v.meaning);
const translated = song.map(v => [v.text, v.meaning]);
const untranslated = song.map(v => [v.text, '']);

describe('translations', () => {
  test.each([
    ['beside the line after a slash', each(v => `${v.text} / ${v.meaning}`)],
    ['beside the line in paragraphs', each(v => `${v.text} - ${v.meaning}`, '\n\n')],
    ['beside the line after a bar', each(v => `${v.text}|${v.sound}|${v.meaning}`)],
    ['beside the line after a space', each(v => `${v.text} ${v.meaning}`)],
    ['beside the line in brackets', each(v => `${v.text}（${v.meaning}）`)],
    ['beside the line in two brackets', each(v => `${v.text} (${v.sound}) (${v.meaning})`)],
    ['run together with the line', each(v => v.text + v.meaning)],
    ['before the line', each(v => `${v.meaning} ${v.text}`)],
    ['under a line with its sound beside it', each(v => `${v.text} (${v.sound})\n${v.meaning}`)],
    ['beside the sound', each(v => `${v.text}\n${v.sound} / ${v.meaning}`)],
    ['in brackets beside the sound', each(v => `${v.text}\n${v.sound} (${v.meaning})`)],
    ['in a pasted table', `원문\t발음\t해석\n${each(v => `${v.text}\t${v.sound}\t${v.meaning}`)}`],
    ['in brackets under the line', each(v => `${v.text}\n[${v.sound}]\n(${v.meaning})`)],
    ['after an arrow', each(v => `${v.text}\n→ ${v.meaning}`)],
    ['with labels', each(v => `원문: ${v.text}\n발음: ${v.sound}\n해석: ${v.meaning}`)],
    ['in decomposed form', each(fan).normalize('NFD')],
    ['between zero-width lines', each(fan, '\n\u200b\n')],
    ['with HTML line breaks', each(fan).replaceAll('\n', '<br>\n')],
    ['with old Mac line ends', each(fan).replaceAll('\n', '\r')],
    ['after the song under a heading', `[원문]\n${originals}\n\n[해석]\n${meanings}`],
    ['after the song and before a sign-off', `${originals}\n\n${meanings}\n\n정말 좋은 곡이죠`],
    ['between chatter', `안녕하세요 여러분\n${each(fan)}\n다음에 또 만나요`],
    ['between paragraphs of chatter', `오늘의 곡\n\n${each(fan, '\n\n')}\n\n좋죠?\n또 만나요`],
    ['with footnotes', each(v => `${fan(v)}[1]\n* 始発: 그날의 첫 열차`, '\n\n')],
  ])('are found %s', (_, text) => expect(read(text)).toEqual(translated));

  test.each([
    ['a Korean title', `첫차\n${originals}`],
    ['a closing remark', `${originals}\n\n정말 좋은 곡이죠\n또 만나요`],
    ['pronunciation', each(v => `${v.text}\n${v.sound}`)],
    [
      'pronunciation and a closing remark',
      `${each(v => `${v.text}\n${v.sound}`, '\n\n')}\n\n정말 좋은 곡이죠`,
    ],
  ])('are not made out of %s', (_, text) => expect(read(text)).toEqual(untranslated));

  test('may be missing for some lines', () => {
    expect(read([fan(a), b.text, `${c.text}\n${c.sound}`, pair(d)].join('\n'))).toEqual([
      translated[0],
      untranslated[1],
      untranslated[2],
      translated[3],
    ]);
  });

  test('are joined when wrapped', () => {
    expect(read(each(fan, '\n\n').replace('창문에 ', '창문에\n'))).toEqual(translated);
  });

  test.each(TELLING_VERSES)(
    'are told from the sound of $text with no other line to go by',
    verse => {
      expect(read(fan(verse))).toEqual([[verse.text, verse.meaning]]);
    },
  );

  test('that cannot be paired are refused, not shifted', () => {
    expect(() => read(`${originals}\n\n${a.meaning}\n${c.meaning}\n${d.meaning}`)).toThrow(
      '원문은 4줄인데 해석은 3줄',
    );
  });

  test('are found under romaji, which is dropped', () => {
    const text = `${a.text}\nShihatsu no mado ni hō wo yosete\n${a.meaning}\n${c.text}\nmada wasurerarenai yo\n${c.meaning}`;
    expect(read(text)).toEqual([translated[0], translated[2]]);
  });
});

describe('an English line among fan lyrics', () => {
  test.each([
    ['alone', 'Hold me tight', ['']],
    ['sung twice', 'Hold me tight\nHold me tight', ['', '']],
    ['translated', 'Hold me tight\n꼭 안아 줘', ['꼭 안아 줘']],
    ['spelled and translated', 'Hold me tight\n홀드 미 타이트\n꼭 안아 줘', ['꼭 안아 줘']],
    ['copied and translated', 'Hold me tight\nHold me tight\n꼭 안아 줘', ['꼭 안아 줘']],
    ['spelled and copied', 'Hold me tight\n홀드 미 타이트\nHold me tight', ['']],
    ['copied twice', 'Hold me tight\nHold me tight\nHold me tight', ['']],
  ])('stays when %s', (_, english, expected) => {
    for (const between of ['\n', '\n\n']) {
      expect(read([fan(a), english, fan(b)].join(between))).toEqual([
        translated[0],
        ...expected.map(meaning => ['Hold me tight', meaning]),
        translated[1],
      ]);
    }
  });

  test('is sung once when a translated stanza repeats it', () => {
    const text = `Oh yeah\n${a.text}\nGo on\n${b.text}\n\nOh yeah\n${a.meaning}\nGo on\n${b.meaning}`;
    expect(read(text)).toEqual([['Oh yeah', ''], translated[0], ['Go on', ''], translated[1]]);
  });
});

describe('debris', () => {
  test.each(
    `[Verse 1: 見本]|【サビ】|（間奏）|Ａメロ|<Chorus>|Pre-Chorus 2:|1番|1절|(후렴 반복)|- 간주 -|※繰り返し|(x2)|♪～|-----|ーーーー|ㅡㅡㅡ
     作詞：見本|作詞・作曲 見本|작사/작곡 : 견본|Lyrics by Mihon|번역: 새벽달|[출처] 始発 가사|https://blog.example/1|#제이팝 #始発
     始発 - 見本 [가사/발음/해석]|오역 지적 환영합니다|공감 12 댓글 3|URL 복사 이웃추가|2026. 3. 5. 21:04|728x90|반응형|TJ 68000|ⓒ 見本`.split(
      /\||\n\s*/,
    ),
  )('%s is dropped', debris => {
    const text = [debris, fan(a), fan(b), debris, fan(c), fan(d), debris].join('\n');
    expect(read(text)).toEqual(translated);
  });

  test.each([
    '見本 - 始発\n',
    '見本 始発 가사',
    '見本 - 始発',
    '見本「始発」\n',
    'J-POP\n\n안녕하세요\n\n始発\n見本\n',
    '始発 (첫차)\n',
    '오늘의 곡은 始発のうた\n',
    '始発\n見本\n作詞：見本',
    '始発 (첫차)\n노래: 견본\n',
  ])('the heading %j is dropped', heading =>
    expect(read(`${heading}\n${each(fan)}`)).toEqual(translated),
  );

  test.each([
    '(ああ 君だけ)',
    '「また明日」',
    '歌 それだけでいい',
    '曲がり角で',
    'サビついた鍵',
    '1番好きだよ',
    '音楽',
    'Music',
    'Repeat',
    'Burn the bridge',
    'Chorus of the night',
    '1, 2, 3!',
    '運命(さだめ)　だから',
    '<b>君</b> &amp; 僕',
    '君 / 僕',
    'ルンルン♪',
    '4:30 始発を待つ',
    'Sayonara',
  ])('%s is a lyric', line => {
    expect(read(`${line}\n${originals}\n${line}`)).toEqual([
      [line, ''],
      ...untranslated,
      [line, ''],
    ]);
  });

  test.each([
    '좋아요',
    '노래',
    '음악',
    '네가 사라진 이유를 해석해',
    '반복',
    'Yeah (그래)',
    '너 / 나',
    '나의 역할',
    '전주곡처럼',
  ])('%s is a translation', meaning => {
    expect(read(`${pair(a)}\n${b.text}\n${meaning}`)).toEqual([translated[0], [b.text, meaning]]);
  });

  test('a label or marks around a lyric are taken off', () => {
    expect(read(`[サビ] ${a.text}\n♪ ${b.text} ♪\n※${c.text}\n${d.text}※`)).toEqual(untranslated);
  });
});
