type Row = [spelling: string, standardForm: string, cost: number, context: RegExp];

const BEFORE_NEGATIVE = /な[いくかき]|ね[えぇー]/y;
const BEFORE_CONJUNCTION = /か[らもな]|けど|ぞ/y;
const BEFORE_NOUN = /時|とき|中|なか|くらい|ぐらい|だけ/y;

/**
 * Spoken forms that IPADIC lacks. Each is analysed as the morpheme whose description starts with
 * `standardForm`, and only where `context` matches at its end offset.
 */
export const CONTRACTIONS: Row[] = [
  ['っ', 'う 助動詞', 2000, /(?<=[おこごそとのぼもよろ]っ)(か(?!い)|と(?![ぁ-ゖ]))/y], // 行こっか
  ['らん', 'られ 動詞,接尾 一段 未然形', 4000, BEFORE_NEGATIVE], // 信じらんない
  ['しん', 'しれ 動詞,自立 一段 未然形', 4000, /(?<=かもしん)[なね]/y], // かもしんない
  ['たまん', 'たまら 動詞,自立 五段・ラ行 未然形', 4000, BEFORE_NEGATIVE],
  ['たか', 'たく 助動詞', 6000, BEFORE_NEGATIVE], // 死にたかない
  ['てっ', 'てる 動詞,非自立 一段 基本形', 6000, BEFORE_CONJUNCTION], // 待ってっから
  ['でっ', 'でる 動詞,非自立 一段 基本形', 8000, BEFORE_CONJUNCTION],
  ['すっ', 'する 動詞,自立 サ変・スル 基本形', 9000, BEFORE_CONJUNCTION],
  ['あっ', 'ある 動詞,自立 五段・ラ行 基本形', 8000, BEFORE_CONJUNCTION],
  ['あん', 'ある 動詞,自立 五段・ラ行 基本形', 5000, /だ[ろよ]|でしょ|じゃん/y],
  ['そん', 'その 連体詞', 4000, BEFORE_NOUN], // そん時
  ['あん', 'あの 連体詞', 4000, BEFORE_NOUN],
  ['こん', 'この 連体詞', 4000, BEFORE_NOUN],
  ['ん', 'に 助詞,格助詞', 3000, /な(っ[たてち]|る|り[そたま]|れ[なるば])/y], // 嫌んなる
  [
    'や',
    '嫌 名詞,形容動詞語幹',
    1000,
    /(?<![いりじ]や)だ(?![けれいめ])|(?<=(^|[ 、])や)な(?![ぎい])|んな[っるり]/y,
  ], // やだ
  ['もの', 'もん 助詞,終助詞', 0, /(?<=([^んい]だ|です|ます)もの)[ねな]?(?!\p{L})/uy], // 恋だもの
  ['なんざ', 'なんか 助詞', 5000, /(?:)/y],
  ['っつう', 'っていう 助詞', 5000, /(?:)/y],
];
