// Everyday morphemes, by the start of their description.
const MASU = 'ます 助動詞';
const NAI = 'ない 助動詞';
const NU = 'ぬ 助動詞';
const TA = 'た 助動詞 特殊・タ ';
const BESHI = 'べし 助動詞';
const TE = 'て 助詞,接続助詞';
const DE = 'で 助詞,接続助詞';
const NO = 'ん 名詞,非自立';
const KONO = 'この 連体詞';
const STEM = '眠り 動詞';
const SA = 'さ 名詞,接尾';
const BEFORE_NAI = 'れ 動詞,接尾 一段 未然形';

export const LITERARY_INTENT = '의지·추량(문어)';

type Row = [spelling: string, name: string, follows: string, precedes: string, cost: number];

const afterTe = (rest: string, name: string, precedes: string, cost: number): Row[] => [
  [`て${rest}`, name, TE, precedes, cost],
  [`で${rest}`, name, DE, precedes, cost + 1500],
];

/**
 * Literary and spoken endings that IPADIC lacks or hardly ever chooses. Each attaches to whatever
 * one everyday morpheme attaches to, and is followed by whatever follows another.
 */
export const EXTRA_ENDINGS: Row[] = [
  ['し', '과거(문어)', MASU, KONO, 7000], // 過ぎし日
  ['し', '과거(문어)', MASU, TA, 12000], // 見しは
  ['にし', '과거(문어)', MASU, TA, 11000], // 散りにし花
  ['ぬ', '완료(문어)', MASU, MASU, 10000], // 花散りぬ
  ['ぬる', '완료(문어)', MASU, TA, 9500],
  ['けり', '과거·영탄(문어)', MASU, MASU, 8000],
  ['にけり', '과거·영탄(문어)', MASU, MASU, 6000],
  ['たる', '완료(문어)', MASU, TA, 8500], // 荒れたる庭
  ['かり', '', SA, STEM, 10000], // 嬉しかりし
  ['たまえ', '명령(문어)', MASU, MASU, 5000],
  ['む', LITERARY_INTENT, NU, TA, 9500], // 行かむ
  ['ばや', LITERARY_INTENT, NU, MASU, 9500],
  ['るる', '수동·자발(문어)', NU, TA, 8500], // 偲ばるる
  ['らん', '추량(문어)', BESHI, MASU, 10500], // 散るらん
  ['らむ', '추량(문어)', BESHI, MASU, 8000],
  ['たさ', '희망의 명사형', MASU, SA, 6500], // 会いたさ
  ['なくちゃ', '의무·부정 조건', NAI, NAI, 5000],
  ['なきゃ', '의무·부정 조건', NAI, NAI, 5000],
  ['やし', '강조', MASU, BEFORE_NAI, 5000], // 眠れやしない
  ['てって', '~해 가 줘', TE, TE, 7500], // 連れてって
  ['だって', '양보', DE, 'たって 助詞', 9000], // 叫んだって
  ...afterTe('った', '~해 갔다', TA, 7500), // 消えてった
  ...afterTe('ん', '진행·상태', NO, 5500), // してんだ
  ...afterTe('ん', '진행·상태', TA, 8000), // してんの
  ...afterTe('らん', '계속 ~할 수 있다', BEFORE_NAI, 6000), // やってらんない
  ['といで', '~하고 오렴', TE, MASU, 6000],
  ...afterTe('おいで', '~하고 오렴', MASU, 5000),
  ...afterTe('おくれ', '~해 다오', MASU, 4000),
  ...afterTe('ごらん', '~해 보렴', MASU, 3000),
  ...afterTe('こう', '~해 가자', MASU, 7500), // 歩いてこう
  ...afterTe('け', '~해 가라', MASU, 7500), // 飛んでけ
];

/** Final particles that IPADIC lacks. `context` must match at the particle's end offset. */
export const EXTRA_FINAL_PARTICLES: [spelling: string, cost: number, context: RegExp][] = [
  ['だい', 3000, /(?<=(ん|どう|誰|だれ|何|どこ|いつ|どれ|どっち|なぜ)だい)(?![ぁ-ゖ])/y],
  ['ってんだ', 3000, /(?<=([るうくすい]か|[だろる])ってんだ)よ?(?!\p{L})/uy],
];

/** Stands in the place of these endings' conjugation. */
export const EXTRA = '追加';
