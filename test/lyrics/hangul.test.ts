import { transcribeLine, kanaToHangul } from '@hansojeol/lyrics/hangul';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['かたつむり', '카타츠무리'],
  ['すずしい', '스즈시이'],
  ['つづく', '츠즈쿠'],
  ['じゃあ ちょっと', '쟈아 춋토'],
  ['がっこう', '갓코우'],
  ['げんき', '겡키'],
  ['さんぽ', '삼포'],
  ['ほんとう', '혼토우'],
  ['こんや', '콘야'],
  ['ん', '응'],
  ['あっ', '앗'],
  ['って', '테'],
  ['を', '오'],
  ['ねぇ', '네에'],
  ['メロディー', '메로디이'],
  ['チューン', '츄운'],
  ['ファンファーレ', '팜파아레'],
  ['ヴァイオリン', '바이오린'],
  ['ｶﾞﾗｽ', '가라스'],
  ['か\u3099らす', '가라스'],
  ['こゝろ いすゞ', '코코로 이스즈'],
  ['夜にRun!', '夜니Run!'],
])('%s is spelled %s', (kana, hangul) => expect(kanaToHangul(kana)).toBe(hangul));

test('any kana comes out as whole Hangul syllables, the same from either script', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0x3041, max: 0x3096 })), codes => {
      const hangul = kanaToHangul(String.fromCharCode(...codes));
      expect(hangul).toMatch(/^[가-힣]*$/);
      expect(kanaToHangul(String.fromCharCode(...codes.map(code => code + 0x60)))).toBe(hangul);
    }),
    { seed: 20270107, numRuns: 500 },
  );
});

/** Tokens written as "surface:reading", with a + before each particle. */
function tokensOf(text: string, written: string) {
  let charEnd = 0;
  return (written.match(/\S+/g) ?? []).map(token => {
    const [surface, reading = surface] = token.replace('+', '').split(':');
    const charStart = text.indexOf(surface, charEnd);
    charEnd = charStart + surface.length;
    return { surface, reading, charStart, charEnd, isParticle: token.startsWith('+') };
  });
}

test.each([
  ['母は部屋へ花を', '母:はは +は 部屋:へや +へ 花:はな +を', '하하와 헤야에 하나오'],
  ['君には夢では', '君:きみ +には 夢:ゆめ +では', '키미니와 유메데와'],
  ['明日への道', '明日:あす +への 道:みち', '아스에노 미치'],
  ['こんにちは 実は', 'こんにちは 実は:じつは', '콘니치와 지츠와'],
  ['あはは いろは', 'あはは いろは', '아하하 이로하'],
  ['泣いてはいけない', '泣いてはいけない:ないてはいけない', '나이테와이케나이'],
  ['来るはず', '来る:くる +はず', '쿠루하즈'],
  ['ボクハ', 'ボク:ぼく +ハ:は', '보쿠와'],
  ['好きって言うんだ', '好き:すき +って 言う:いう ん +だ', '스킷테 이운다'],
  ['本が 本も', '本:ほん +が 本:ほん +も', '홍가 홈모'],
  ['Oh君とdance, all night!', '君:きみ +と', 'Oh 키미토 dance, all night!'],
  ['ねえ、「好き」と　言って', 'ねえ 好き:すき +と 言って:いって', '네에、「스키」토 잇테'],
  ['運命(さだめ)の人', '運命:さだめ +の 人:ひと', '사다메노 히토'],
  ['宇宙（そら）', '宇宙:そら', '소라'],
  ['走れ(はしれ)', '走れ:はしれ はしれ', '하시레 (하시레)'],
  ['Hold me tight', '', 'Hold me tight'],
])('%s is sung as written by fans', (text, tokens, hangul) => {
  expect(transcribeLine(text, tokensOf(text, tokens))).toBe(hangul);
});
