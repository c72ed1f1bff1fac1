/** Each row gives kana and, in the same order, the Hangul that Korean fans write for them. */
const ROWS: [kana: string, hangul: string][] = [
  ['あ い う え お ぁ ぃ ぅ ぇ ぉ', '아이우에오아이우에오'],
  ['か き く け こ きゃ きゅ きぇ きょ くぁ くゎ くぃ くぇ くぉ', '카키쿠케코캬큐켸쿄콰콰퀴퀘쿼'],
  ['が ぎ ぐ げ ご ぎゃ ぎゅ ぎぇ ぎょ ぐぁ ぐゎ', '가기구게고갸규계교과과'],
  ['さ し す せ そ しゃ しゅ しぇ しょ すぃ', '사시스세소샤슈셰쇼시'],
  ['ざ じ ず ぜ ぞ じゃ じゅ じぇ じょ ずぃ', '자지즈제조쟈쥬제죠지'],
  ['た ち つ て と ちゃ ちゅ ちぇ ちょ てぃ とぅ てゅ', '타치츠테토챠츄체쵸티투튜'],
  ['つぁ つぃ つぇ つぉ', '차치체초'],
  ['だ ぢ づ で ど ぢゃ ぢゅ ぢぇ ぢょ でぃ どぅ でゅ', '다지즈데도쟈쥬제죠디두듀'],
  ['な に ぬ ね の にゃ にゅ にぇ にょ', '나니누네노냐뉴녜뇨'],
  ['は ひ ふ へ ほ ひゃ ひゅ ひぇ ひょ', '하히후헤호햐휴혜효'],
  ['ふぁ ふぃ ふぇ ふぉ ふゅ', '파피페포퓨'],
  ['ば び ぶ べ ぼ びゃ びゅ びょ', '바비부베보뱌뷰뵤'],
  ['ゔぁ ゔぃ ゔ ゔぇ ゔぉ ゔゅ', '바비부베보뷰'],
  ['ぱ ぴ ぷ ぺ ぽ ぴゃ ぴゅ ぴょ', '파피푸페포퍄퓨표'],
  ['ま み む め も みゃ みゅ みょ', '마미무메모먀뮤묘'],
  ['や ゆ よ ゃ ゅ ょ いぇ', '야유요야유요예'],
  ['ら り る れ ろ りゃ りゅ りょ', '라리루레로랴류료'],
  ['わ ゐ ゑ を ゎ うぃ うぇ うぉ', '와이에오와위웨워'],
  ['ゕ ゖ', '카케'],
];

/** Every beat but っ, ん and ー, which depend on their neighbours. Keys are hiragana. */
export const SYLLABLES: ReadonlyMap<string, string> = new Map(
  ROWS.flatMap(([kana, hangul]) =>
    kana.split(' ').map((beat, index) => [beat, hangul.charAt(index)] as const),
  ),
);
