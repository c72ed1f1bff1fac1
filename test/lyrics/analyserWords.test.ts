import { describe, expect, test } from 'vitest';
import { analyseSong, lineOf, marked } from './analyserHelpers';

describe('a whole inflected word, its lemma and its steps', () => {
  test.each([
    ['約束を[忘れられなかった]', '忘れる', '가능 부정 과거'],
    ['もう[笑えない]よ', '笑う', '가능 부정'],
    ['君に[呼ばれた]', '呼ぶ', '수동 과거'],
    ['[会えませんでした]ね', '会う', '가능 정중 부정 과거'],
    ['ずっと[待っていたい]', '待つ', '진행·상태 희망'],
    ['[静かな]海', '静か', '수식'],
    ['前には[進めない]', '進む', '가능 부정'],
    ['時計を[進めない]', '進める', '부정'],
    ['空まで[届け]', '届く', '명령'],
    ['[転んじゃった]', '転ぶ', '~해 버리다 과거'],
    ['早く[行かなくちゃ]', '行く', '의무·부정 조건'],
    ['何[してん]の', 'する', '진행·상태'],
    ['[眠れやしない]', '眠る', '가능 강조 부정'],
    ['[知らねー]よ', '知る', '부정'],
    ['蝶を[追いし]かの丘', '追う', '과거(문어)'],
    ['[燃ゆる]思い', '燃える', '수식(문어)'],
    ['海は[ふかき]色', '深い', '수식(문어)'],
    ['日は[傾きぬ]', '傾く', '완료(문어)'],
    ['[眠れぬ]夜', '眠る', '가능 부정(문어)'],
    ['君を[想ひて]', '思う', '연결'],
    ['[嬉しかりし]日々', '嬉しい', '과거(문어)'],
    ['いざ[行かん]', '行く', '의지·추량(문어)'],
    ['そんなの[知らん]', '知る', '부정'],
  ])('%s is %s: %s', (text, lemma, forms) => {
    const token = marked(text);
    expect([token?.lemma, token?.forms.join(' ')]).toEqual([lemma, forms]);
  });

  test('an old song reads ん and います the old way', () => {
    const [, mother, home] = analyseSong(['遠き山に沈みし月', '北にいます母', '里へ帰らん']);
    expect(mother.tokens[2].lemma).toBe('在す');
    expect(home.tokens[2].forms).toEqual(['의지·추량(문어)']);
    expect(marked('北に[います]母').lemma).toBe('いる');
  });
});

test.each([
  ['君', ['[キミ]の声', '[きみ]の声', '[ｷﾐ]の声']],
  ['涙', ['[ナミダ]の味', '[泪]の味', '[淚]の味']],
  ['ずっと', ['[ずーっと]前', '[ずぅっと]前', '[ず〜っと]前']],
  ['愛する', ['[愛してる]', '[アイシテル]', '[愛シテル]', '[愛せない]']],
  ['ありがとう', ['[ありがとー]', '[有難う]']],
  ['心', ['[こゝろ]の色', '[ココロ]ガイタイ']],
  ['星屑', ['[星くず]を拾う']],
  ['叱る', ['[𠮟られて]']],
  ['二人', ['[2人]の夜', '[２人]の夜', '[ふたり]の夜']],
])('spellings of %s share its lemma', (lemma, texts) => {
  expect(texts.map(text => marked(text)?.lemma)).toEqual(texts.map(() => lemma));
});

test.each([
  ['あの[方]は誰', 'かた'],
  ['右の[方]へ', 'ほう'],
  ['指の[間]から', 'あいだ'],
  ['[何]の話', 'なん'],
  ['[何]を見てる', 'なに'],
  ['今[君]に会いたい', 'きみ'],
  ['田中[君]が来た', 'くん'],
  ['[辛い]カレー', 'からい'],
  ['[辛い]別れ', 'つらい'],
  ['雨が[止んだ]', 'やんだ'],
  ['学校に[通った]', 'かよった'],
  ['橋を[通った]', 'とおった'],
  ['お腹が[空いた]', 'すいた'],
  ['[夜]が明ける', 'よ'],
  ['[人気]のない公園', 'ひとけ'],
  ['あと[十分]', 'じゅっぷん'],
  ['それで[十分]だ', 'じゅうぶん'],
  ['[彼]の背中', 'かれ'],
  ['ほつれ[髪]', 'がみ'],
  ['風に揺れ[髪]が光る', 'かみ'],
  ['風に[千切れ] 消える', 'ちぎれ'],
  ['胸ん[中]', 'なか'],
  ['寝る[間]も惜しむ', 'ま'],
])('%s is read %s', (text, reading) => {
  expect(marked(text)?.reading).toBe(reading);
});

test.each([
  ['3本', 'さんぼん', '3개'],
  ['六匹', 'ろっぴき', '6마리'],
  ['14分', 'じゅうよんぷん', '14분'],
  ['24時間', 'にじゅうよじかん', '24시간'],
  ['365日', 'さんびゃくろくじゅうごにち', '365일'],
  ['十四日', 'じゅうよっか', '14일'],
  ['8,000キロ', 'はっせんきろ', '8000'],
  ['100万回', 'ひゃくまんかい', '100만 번'],
  ['何千年', 'なんぜんねん', '몇천 년'],
])('%s is one word, read %s', (text, reading, meaning) => {
  expect(lineOf(text).tokens).toMatchObject([
    { reading, meaningKo: expect.stringContaining(meaning) },
  ]);
});

test.each([
  ['🌸🌸🌸君と歩く', '君 と 歩く'],
  ['Oh baby、君とdanceしたい 123', '君 と したい'],
  ['花\0火', '花 火'],
  ['사랑해 って言った', 'って 言った'],
  ['ヴェルナデッタさん', 'ヴェルナデッタ さん'],
  ['ボクハココニイルヨ', 'ボク ハ ココ ニ イル ヨ'],
  ['かぜがふいてかみがゆれた', 'かぜ が ふいて かみ が ゆれた'],
  ['カクテルグラス', 'カクテル グラス'],
  ['同時代', '同 時代'],
  ['最初期', '最初 期'],
  ['日本貝類学会', '日本 貝類 学会'],
])('%j has the words %s', (text, words) => {
  expect(
    lineOf(text)
      .tokens.map(({ surface }) => surface)
      .join(' '),
  ).toBe(words);
});

test('particles and copulas are marked, and mean what they do in their place', () => {
  expect(lineOf('夢じゃないのに').tokens.map(token => token.isParticle)).toEqual([
    false,
    true,
    true,
  ]);
  expect(marked('空[から]降る').meaningKo).toContain('부터');
  expect(marked('好きだ[から]').meaningKo).toContain('니까');
});

describe('doubts', () => {
  test.each([
    ['[明日]晴れたら', 'heteronym', { reading: 'あす' }],
    [
      'とても[辛い]',
      'heteronym',
      { reading: 'からい', meaningKo: expect.stringContaining('맵다') },
    ],
    ['[あめ]がすき', 'homophone', { lemma: '飴' }],
    ['[未来](ぱらぽら)へ', 'inline', { reading: 'みらい' }],
  ])('%s is flagged as %s', (text, kind, alternative) => {
    expect(marked(text)?.doubt).toEqual({
      kind,
      alternatives: expect.arrayContaining([expect.objectContaining(alternative)]),
    });
  });

  test('a coined word gets a guessed reading and no meaning', () => {
    expect(marked('[幻奏]の夜')).toMatchObject({
      reading: 'げんそう',
      meaningKo: '',
      doubt: { kind: 'guessed' },
    });
  });

  test.each(['[あめ]をなめる', '[辛い]カレー', '[君]の声', '青い[空]'])(
    '%s is not flagged',
    text => {
      expect(marked(text)).not.toHaveProperty('doubt');
    },
  );
});

describe('目 after a count', () => {
  test.each([
    'もう一度[目]を閉じて',
    '何度[目]を閉じても',
    '2度[目]をこすった',
    'もう一回[目]を開けて',
    '一人[目]を閉じる',
    '幾度[目]が合っても',
    '今度[目]を見て話そう',
  ])('is the noun for eyes in %s', text => {
    expect(marked(text)?.meaningKo).toMatch(/^눈/);
  });

  test('starts the verb in 何度目覚めても', () => {
    expect(marked('何度[目覚めても]')?.lemma).toBe('目覚める');
  });

  test.each(['[何度目]の春', '[三度目]を数えた', '[二度目]がない', '2本[目]を開けた'])(
    'stays ordinal in %s',
    text => {
      expect(marked(text)?.meaningKo).toMatch(/째/);
    },
  );
});
