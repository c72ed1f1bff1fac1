import { cardSvg, coverSong, emblemSvg, GRADE_LOOKS } from '@hansojeol/design/card';
import { CARD_GRADES, CARD_KINDS } from '@hansojeol/study';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitTitle } from '../../packages/design/src/card/text/fit';
import { measure } from '../../packages/design/src/card/text/lettering';
import { cardFace } from './support';

const WIDTH = 470;

const all = (svg, pattern) => [...svg.matchAll(pattern)].map(match => match[1]);

test.each([
  ['三番線の夜明け', ['三番線の夜明け']],
  ['月の裏の郵便屋と屋根の上の猫会議', ['月の裏の郵便屋と', '屋根の上の猫会議']],
  ['雪待ち停留所 (Acoustic Version)', ['雪待ち停留所', '(Acoustic Version)']],
  ['식은 커피를 다시 데우는 동안 생각한 것', ['식은 커피를 다시', '데우는 동안 생각한 것']],
  ['The Lighthouse Keeper Takes a Holiday', ['The Lighthouse Keeper', 'Takes a Holiday']],
  [
    '冷めたコーヒーを温め直すあいだに考えた、君に言えなかった百のことについて',
    ['冷めたコーヒーを温め', '直すあいだに考えた、君に言え…'],
  ],
  ['花火🎆👨‍👩‍👧 ♥️', ['花火 ♥']],
  ['🎸🎸', ['♪']],
  ['𝐋𝐨𝐯𝐞\n\tか\u3099', ['Love が']],
])('the title %j is set as %j', (title, lines) => {
  expect(fitTitle(title, WIDTH).lines).toEqual(lines);
});

test('any title fits in two lines, neither of them empty', () => {
  const piece = fc.constantFrom(...'夜のーァ「」、한 Wi.&🎆');
  const titles = fc.oneof(
    fc.string({ unit: piece, maxLength: 300, size: 'medium' }),
    fc.string({ unit: 'binary', maxLength: 300, size: 'medium' }),
  );
  const fits = title => {
    const { size, lines } = fitTitle(title, WIDTH);
    return lines.length <= 2 && lines.every(line => line && measure(line, size) < WIDTH + 0.01);
  };
  fc.assert(fc.property(titles, fits), { seed: 4, numRuns: 300 });
});

test('each script is set in the font that has it', () => {
  const svg = cardSvg(cardFace({ title: '夜の 노래 Go' }));
  expect(all(svg, /"BIZUDPGothic[^>]*><!\[CDATA\[(.*?)]]>/g)).toEqual(['夜の', 'テスト楽団']);
  expect(all(svg, /"Pretendard[^>]*><!\[CDATA\[(.*?)]]>/g)).toContain('노래 Go');
});

test('a card refers only to its own ids, which the same card drawn again does not share', () => {
  const [first, second] = [1, 2].map(() => cardSvg(cardFace({ signature: 'file:///a.png' })));
  const ids = all(first, / id="(.*?)"/g);
  expect(new Set(all(first, /(?:url\(|href=")#([\w-]+)/g))).toEqual(new Set(ids));
  expect(all(second, / id="(.*?)"/g).filter(id => ids.includes(id))).toEqual([]);
});

test('an address stays inside its attribute', () => {
  const svg = cardSvg(cardFace({ artwork: 'file:///a"/><b.png?v=1' }));
  expect(all(svg, /<image [^>]*href="(.*?)"/g)).toEqual(['file:///a%22/%3E%3Cb.png?v=1']);
});

test.each([
  ...CARD_KINDS.map(kind => [kind, grade => cardSvg(cardFace({ kind, grade }))]),
  ['emblem', emblemSvg],
])('the grades of the %s differ in shape', (_, draw) => {
  const shapes = CARD_GRADES.map(grade => all(draw(grade), / d="(.*?)"/g).join());
  expect(new Set(shapes).size).toBe(CARD_GRADES.length);
});

test.each(CARD_KINDS)('the %s card states its grade, date and maker', kind => {
  expect(all(cardSvg(cardFace({ kind })), /CDATA\[(.*?)]]/g)).toEqual(
    expect.arrayContaining([GRADE_LOOKS.silver.name, '2027.01.07', '한소절']),
  );
});

test('an artist card wears the first song of that artist to earn a card', () => {
  const songs = {
    a: { artistId: 'x' },
    b: { artistId: 'x' },
    c: { artistId: 'x' },
    d: { artistId: 'y' },
  };
  const held = Object.entries({ a: 9, c: 5, b: 5, d: 1, unknown: 0 }).map(([refId, earnedAt]) => ({
    kind: 'song',
    refId,
    earnedAt,
  }));
  const coverOf = (kind, refId) => coverSong({ kind, refId, grade: 'gold' }, held, id => songs[id]);
  expect(coverOf('artist', 'x')).toBe(songs.b);
  expect(coverOf('song', 'a')).toBe(songs.a);
  expect(coverOf('artist', 'z')).toBeUndefined();
});
