import { MAX_DICTIONARY_BYTES, readYomitan } from '@hansojeol/lyrics/yomitan';
import { Refusal } from '@hansojeol/study';
import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { krdictRow, levelRow, structured, termRow, yomitanZip } from './yomitanZip';

const RUNS = { seed: 20270107, numRuns: 400 };
const WINDOW = termRow('窓', 'まど', ['창문']);
const bank = (...rows: unknown[]) => yomitanZip({ 'term_bank_1.json': rows });
const banks = (count: number, rows: unknown[]) =>
  yomitanZip(
    Object.fromEntries(Array.from({ length: count }, (_, n) => [`term_bank_${n + 1}.json`, rows])),
  );

/** The archive with another unpacked size declared for each bank in its directory. */
function declaring(size: number, zip: Buffer): Buffer {
  for (let at = zip.indexOf('PK\x01\x02'); at >= 0; at = zip.indexOf('PK\x01\x02', at + 1)) {
    if (zip.toString('latin1', at + 46, at + 50) === 'term') zip.writeUInt32LE(size, at + 24);
  }
  return zip;
}

test.each(['', 'dictionary/'])('reads the index and the banks under %j', folder => {
  expect(readYomitan(new Uint8Array(yomitanZip({ 'term_bank_1.json': [WINDOW] }, folder)))).toEqual(
    {
      title: '연습 사전',
      revision: '1',
      attribution: 'CC0',
      suggestions: [{ term: '窓', reading: 'まど', meaningKo: '창문' }],
    },
  );
});

test('reads the senses of Wiktionary entries and nothing around them', () => {
  const sense = (...content: unknown[]) => ({ tag: 'li', content: [{ tag: 'div', content }] });
  const entry = structured(
    {
      tag: 'ol',
      data: { content: 'glosses' },
      content: [
        sense({ tag: 'div', data: { content: 'tags' }, content: '명사' }, '하늘.'),
        sense('날씨', { tag: 'details', content: '예문 하나' }),
      ],
    },
    { tag: 'ul', data: { content: 'synonyms' }, content: [sense('비슷한 말')] },
  );
  const zip = bank(
    termRow('空', 'そら', [entry]),
    termRow('ギター', '', [
      { type: 'text', text: '기타' },
      { type: 'image', path: 'a.png' },
    ]),
    termRow('虹', '', ['무지개']),
    termRow('歩き', 'あるき', ['어간의 하나.']),
    termRow('聲', '', [['声', ['옛 글자']]]),
  );
  expect(readYomitan(zip).suggestions).toEqual([
    { term: '空', reading: 'そら', meaningKo: '하늘; 날씨' },
    { term: 'ギター', reading: 'ぎたー', meaningKo: '기타' },
    { term: '虹', reading: '', meaningKo: '무지개' },
  ]);
});

test('turns KRDICT around, with the commonest Korean word first', () => {
  const zip = bank(
    krdictRow('약속하다', '動詞 ⭐⭐⭐', 'やくそくする【約束する】'),
    krdictRow('언약', '名詞', 'やくそく【約束】'),
    krdictRow('약속', '名詞 ⭐⭐⭐', 'やくそく【約束】。アポ ', '(対訳語無し)'),
    krdictRow('조용하다', '形容詞', 'しずかだ【静かだ・閑かだ】'),
    krdictRow('사랑하다', '動詞', 'あいする【愛する】'),
    krdictRow('아직', '副詞', 'まだ'),
    krdictRow('는데', '語尾', 'けど'),
  );
  expect(readYomitan(zip).suggestions.map(each => Object.values(each).join(' '))).toEqual([
    '約束 やくそく 약속; 언약; 약속하다',
    'アポ あぽ 약속',
    '静か しずか 조용하다',
    '閑か しずか 조용하다',
    '愛する あいする 사랑하다',
    'まだ まだ 아직',
  ]);
});

test('takes the easiest level of each reading, and reports progress', () => {
  const onProgress = vi.fn();
  const zip = yomitanZip({
    'term_meta_bank_1.json': [levelRow('僕', 'しもべ', 'N1'), levelRow('僕', 'ぼく', 'N2')],
    'term_meta_bank_2.json': [
      levelRow('僕', 'ぼく', 'N4'),
      ['ここ', 'freq', 'N5'],
      ['空', 'freq', 120],
    ],
  });
  expect(readYomitan(zip, onProgress).suggestions).toEqual([
    { term: '僕', reading: 'しもべ', jlpt: 'N1' },
    { term: '僕', reading: 'ぼく', jlpt: 'N4' },
    { term: 'ここ', reading: 'ここ', jlpt: 'N5' },
  ]);
  expect(onProgress.mock.calls).toEqual([
    [1, 2],
    [2, 2],
  ]);
});

test('gives up on a dictionary in another language without reading it all', () => {
  const onProgress = vi.fn();
  const zip = banks(30, [termRow('キムチ', '', ['kimchi, from 김치', '泡菜'])]);
  expect(() => readYomitan(zip, onProgress)).toThrow('한국어 뜻');
  expect(onProgress).toHaveBeenCalledTimes(2);
});

test.each([
  ['an empty file', () => new Uint8Array(), 'zip 파일이 아니'],
  ['text', () => Buffer.from('窓\t창문'), 'zip 파일이 아니'],
  ['half a download', () => bank(WINDOW).subarray(0, 200), '손상'],
  [
    'another kind of zip',
    () => yomitanZip({ 'index.json': undefined, 'a.txt': 'a' }),
    'index.json 파일이 없',
  ],
  ['an index without a title', () => yomitanZip({ 'index.json': { revision: '1' } }), '이름'],
  [
    'broken JSON',
    () => yomitanZip({ 'term_bank_1.json': '[["窓",' }),
    'term_bank_1.json 파일이 손상',
  ],
  ['a malformed row', () => bank(WINDOW, ['窓']), '2번째 항목'],
  ['deep nesting', () => yomitanZip({ 'term_bank_1.json': '['.repeat(100_000) }), '중첩'],
  ['a huge file', () => new Uint8Array(MAX_DICTIONARY_BYTES + 1), '100MB'],
  ['a huge bank', () => declaring(70e6, bank(WINDOW)), '64MB'],
  ['huge banks', () => declaring(60e6, banks(10, [WINDOW])), '512MB'],
  ['a bank larger than it declares', () => declaring(10, bank(WINDOW)), '손상'],
])('refuses %s', (_, zip, cause) => {
  expect(() => readYomitan(zip())).toThrow(
    expect.objectContaining({ name: 'Refusal', message: expect.stringContaining(cause) }),
  );
});

test('a changed byte is either harmless or refused', () => {
  const zip = bank(WINDOW);
  fc.assert(
    fc.property(fc.nat(zip.length - 1), fc.nat(255), (at, byte) => {
      const [error, dictionary] = attempt(() => readYomitan(new Uint8Array(zip).with(at, byte)));
      if (error) expect(error).toBeInstanceOf(Refusal);
      else expect(dictionary).toEqual(readYomitan(zip));
    }),
    RUNS,
  );
});

test('no glossary keeps the other rows from being read', () => {
  fc.assert(
    fc.property(fc.constantFrom('空', '하늘'), fc.jsonValue({ maxDepth: 5 }), (term, item) => {
      const { suggestions } = readYomitan(
        bank(termRow(term, '', [item, structured(item)]), WINDOW),
      );
      expect(suggestions).toEqual([{ term: '窓', reading: 'まど', meaningKo: '창문' }]);
    }),
    RUNS,
  );
});
