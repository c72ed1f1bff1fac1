/**
 * A morpheme that is really another with the same spelling. `around` matches its surroundings;
 * the other patterns match descriptions: its own, the other's and its neighbours'. Each `from`
 * starts with ^ or a space and has no top-level alternation.
 */
export interface Reinterpretation {
  from: RegExp;
  to: RegExp;
  around?: RegExp;
  previous?: RegExp;
  next?: RegExp;
}

const PHRASE_END = '(?![ぁ-ぢつ-ゖ、]|って)';

export const REINTERPRETATIONS: Reinterpretation[] = [
  // 引き出しへ: a bare stem before a case particle or だ is a noun.
  {
    from: / 動詞,自立.* 連用形/,
    to: / 名詞,(一般|サ変|形容動詞)/,
    next: /^([がのをへと]|から) 助詞,(格|連体)| 特殊・(ダ|デス)/,
  },
  {
    from: /^\S{2,} 動詞,自立.* 連用形/,
    to: / 名詞,(一般|サ変)/,
    around: /_に(?![ 行来いゆきくこ出帰戻向走]|お?いで|$)/,
  },
  // 取り調べ段階
  {
    from: /^\S{4,} 動詞,自立.* 連用形/,
    to: / 名詞,(一般|サ変)/,
    next: /^\p{sc=Han}{2} 名詞,(一般|サ変|形容動詞)/u,
    around: /(?<!を)_/,
  },
  // 眠り給え, 叫び続けろ
  {
    from: /^\S*[ぁ-ゖ] 名詞,(一般|サ変)/,
    to: / 動詞,自立.* 連用形/,
    around:
      /_(給[えうへふいひ]|なさい|ながら|やす[いかく]|続け|つづけ|始め|たって(?!も)|がち|っぱなし)/,
  },
  // ありはしない, ありもしない
  { from: /^あり 名詞/, to: / 動詞,自立.* 連用形/, around: /_[はもや](し[なね]|せ[ずぬ])/ },
  // 遠くまで
  {
    from: /^(遠く|近く|多く|とおく|ちかく) 形容詞/,
    to: / 名詞/,
    next: /^([のにへをでが]|から|まで) 助詞/,
  },
  // 強くなれる is from なる, not 慣れる.
  {
    from: / 一段 .* なれる /,
    to: / 一段・可能/,
    around: /(に|く|[そこ]う|と)(は|も|なんて|だって|でも)?_/,
  },
  // 届け, 叫べ: songs give orders far more often than they stop at a stem.
  {
    from: /^(届け|進め|続け|響け|輝け|叶え|動け|育て|とどけ|すすめ) (名詞|動詞.* 連用形)/,
    to: / 動詞,自立 五段.* 命令ｅ/,
    around: new RegExp(`(?<![のをお])_${PHRASE_END}|道を_${PHRASE_END}`),
  },
  {
    from: / 動詞,自立.* 連用形 (.* 가능$|[行いゆ]ける)/,
    to: / 動詞,自立 五段.* 命令ｅ/,
    around: new RegExp(`_${PHRASE_END}`),
  },
  // 壁を砕け: the intransitive 砕ける takes no object.
  {
    from: / 一段 連用形 ([剥砕解焼抜裂引欠]ける|ほどける|脱げる|[切振割折取撮売釣破]れる) /,
    to: / 動詞,自立 五段.* 命令ｅ/,
    around: new RegExp(`を[^がは ]*_${PHRASE_END}`),
  },
  // まぶしすぎる
  { from: /^[ぁ-ゖ]+し 動詞,自立/, to: / 形容詞,自立.* ガル接続/, around: /_(すぎ|過ぎ|そう)/ },
  // 手も振れない
  { from: / 一段 .* 振れる /, to: / 一段・可能/, around: /(手|首|旗)[をもがは]_/ },
  // 光あれ
  {
    from: /^あれ (名詞|感動詞)/,
    to: / 動詞,自立.* 命令ｅ ある/,
    around: /\p{sc=Han}_(?!\p{L})/u,
    previous: / 名詞,(一般|サ変)/,
  },
  // 寒っ
  {
    from: /^\p{sc=Han} (名詞|副詞|接頭詞)/u,
    to: / 形容詞,自立.* ガル接続/,
    around: /_[っッ](?![ぁ-ヴ])/,
  },
  // 怖いもんはない has the noun, and いいもんね the particle.
  {
    from: /^もん 名詞,非自立/,
    to: / 名詞,一般.* もん$/,
    around: /_([はがをもに\p{sc=Han}]|な[いしんら]|ばっ?か|だけ)/u,
  },
  { from: /^くれ 動詞.* 連用形/, to: / 命令ｅ くれる/, around: /[てで]_(?![ぁ-ゖ])/ },
  // 願い, standing alone
  {
    from: / (動詞|形容詞),自立.* (連用形|文語基本形|体言接続|ガル接続|未然形)/,
    to: /^(\S+) (?!名詞,固有|助).* \1$/,
    around: /(?<![をにがてく] )(?<![^ ])_(?![^ ])/,
  },
  // 前に進めない is "cannot go on"; only with an object does 進める move something.
  {
    from: / 一段 .* (進める|立てる|近づける|近付ける|休める|向ける) /,
    to: / 一段・可能/,
    around:
      /^[^を]*(([前先次日来人君緒]に|へ)[はも]?_(?![てた、])|_(な[いくか]|ず|ね[えぇー]))|[前上下]を_/,
  },
  // The lexicon's いける, "to be good", is written in kana.
  { from: / 動詞,自立 一段 .* 行ける /, to: / 一段・可能/ },
  // なんて素敵な
  { from: /^なんて 助詞/, to: / 副詞/, around: /(^|[ 、])_/, next: / (形容詞,自立|名詞,形容動詞)/ },
  // 恋しや, 悲しきや
  { from: /^や 助/, to: / 助詞,終助詞/, previous: / (形容詞|助動詞) .*(基本形|体言接続)| 形容詞,/ },
  // 寂しくなんか, 一度きり
  {
    from: /^なんか (?!助詞)/,
    to: / 助詞/,
    previous: / 連用テ接続| 名詞,(一般|代名詞|サ変)|^[てでに] /,
  },
  { from: /^(きり|ども|たち|だらけ) 名詞,(?!接尾)/, to: / 名詞,接尾/, previous: / 名詞| 特殊・タ/ },
  {
    from: /^さ 名詞,接尾/,
    to: / 助詞,終助詞/,
    previous: / 名詞,形容動詞/,
    around: /(?<![のな]\S{2,3})_(?![^ !?。])/,
  },
  // 夢さ, as against 優しさ
  {
    from: /^さ 名詞,接尾/,
    to: / 助詞,終助詞/,
    previous: / (名詞,(一般|代名詞|非自立|サ変|副詞可能)|助詞)/,
  },
];
