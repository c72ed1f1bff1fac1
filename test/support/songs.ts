import { randomUUID } from 'node:crypto';

/** `word('駅', 'えき', '역', 'N5')` */
export const word = (surface, reading, meaningKo, jlpt = 'N5', more = {}) => ({
  surface,
  lemma: surface,
  reading,
  lemmaReading: reading,
  meaningKo,
  jlpt,
  script: surface === reading ? 'hiragana' : 'kanji',
  isParticle: false,
  furigana: [surface === reading ? { ruby: surface } : { ruby: surface, rt: reading }],
  forms: [],
  ...more,
});

const particle = (surface, meaningKo) =>
  word(surface, surface, meaningKo, 'N5', { isParticle: true });

export function line(words, translationKo = '', startMs = null) {
  let text = '';
  const tokens = words.map(token => {
    const charStart = text.length;
    text += token.surface;
    return { ...token, charStart, charEnd: text.length };
  });
  return { text, translationKo, hangul: '', startMs, endMs: null, tokens };
}

const no = particle('の', '~의');
const to = particle('と', '~와');

/** Exactly ten lemmas count towards comprehension. */
export const TEN_WORD_LINES = [
  line(
    [word('朝', 'あさ', '아침'), no, word('駅', 'えき', '역'), to, word('窓', 'まど', '창문')],
    '아침의 역과 창문',
    1000,
  ),
  line(
    [word('夢', 'ゆめ', '꿈', 'N4'), no, word('約束', 'やくそく', '약속', 'N4')],
    '꿈의 약속',
    3000,
  ),
  line(
    [word('涙', 'なみだ', '눈물', 'N3'), to, word('記憶', 'きおく', '기억', 'N3')],
    '눈물과 기억',
    5000,
  ),
  line(
    [
      word('花火', 'はなび', '불꽃놀이', 'N2'),
      to,
      word('刹那', 'せつな', '찰나', 'N1'),
      no,
      word('空', 'そら', '하늘'),
    ],
    '불꽃놀이와 찰나의 하늘',
    7000,
  ),
];

export const songDetail = (fields = {}) => ({
  id: randomUUID(),
  title: '朝の駅',
  artist: 'テスト楽団',
  artistId: randomUUID(),
  artworkUrl: null,
  videoId: null,
  genre: 'jpop',
  hasAnalysis: true,
  externalTrackId: null,
  karaoke: [],
  revision: 1,
  lines: TEN_WORD_LINES,
  kanji: {},
  ...fields,
});

/** The first place in the song where the lemma is sung. */
export function placeOf(song, lemma) {
  const isIt = token => token.lemma === lemma;
  const lineIndex = song.lines.findIndex(({ tokens }) => tokens.some(isIt));
  return { lineIndex, token: song.lines[lineIndex].tokens.find(isIt) };
}
