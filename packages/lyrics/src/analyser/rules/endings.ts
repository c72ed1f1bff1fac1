type Names = Record<string, string>;

/** Spreads 'a b': name into one row for each of a and b. */
const table = (names: Names) =>
  new Map(
    Object.entries(names).flatMap(([bases, name]) => bases.split(' ').map(base => [base, name])),
  );

export const NEGATIVE = '부정';
export const PASSIVE = '수동';
export const POTENTIAL = '가능';
export const PROGRESSIVE = '진행·상태';
export const CONNECTIVE = '연결';

/** What joins the verb or adjective before it, by IPADIC's tag and base, and what the step is called. */
export const ENDINGS: [tag: RegExp, names: Map<string, string>][] = [
  [
    /^助動詞/,
    table({
      'ない 無い ん へん ひん': NEGATIVE,
      ぬ: '부정(문어)',
      た: '과거',
      ます: '정중',
      たい: '희망',
      う: '의지·권유',
      'まい まじ じ': '부정 의지·추량',
      べし: '당위(문어)',
      き: '과거(문어)',
      けり: '과거·영탄(문어)',
      'たり り つ': '완료(문어)',
      る: '수동·자발(문어)',
    }),
  ],
  [
    /^動詞,接尾/,
    table({ 'れる られる': PASSIVE, 'せる させる す さす しめる': '사역', がる: '~해하다' }),
  ],
  [
    /^助詞,(接続|並立)助詞/,
    table({
      'て で': CONNECTIVE,
      ば: '가정',
      'ちゃ じゃ ちゃあ': '조건',
      'たり だり': '나열',
      'ながら つつ': '동시',
      'たって ど ども': '양보',
    }),
  ],
  [
    /^(動詞|形容詞),非自立/,
    table({
      'てる でる とる どる': PROGRESSIVE,
      'ちゃう じゃう ちまう じまう': '~해 버리다',
      'とく どく': '~해 두다',
      'てく でく': '~해 가다',
      たげる: '~해 주다',
      なさる: '높임',

      やすい: '~하기 쉽다',
      'がたい 難い にくい づらい': '~하기 어렵다',
    }),
  ],
  [/^動詞/, table({ 'たまう 給う': '높임(문어)' })],
  [/^名詞,接尾/, table({ 'そう そ': '~할 듯', さ: '명사형', げ: '~한 듯' })],
];

/** Verbs that only colour the verb before て. Giving and receiving stay words of their own. */
export const AFTER_TE = table({
  'いる る おる': PROGRESSIVE,
  ある: '결과 상태',
  しまう: '~해 버리다',
  おく: '~해 두다',
  'いく ゆく く': '~해 가다',
  'いける ゆける': '~해 갈 수 있다',
  くる: '~해 오다',
  みる: '~해 보다',
  も: '양보',
});

/** Endings that follow て directly when the い of いる is dropped: 待ってます, 浮かんでた. */
export const AFTER_ELIDED_IRU = table({
  'ます まし ませ ましょ': '정중',
  た: '과거',
  たら: '가정',
  'たい たく たかっ': '희망',
});

/** Endings whose name depends on their spelling or origin. */
export const SPECIAL_ENDINGS: [RegExp, name: string][] = [
  [/^[ただ]ら 特殊・タ$/, '가정'],
  [/^[ただ]ろ 特殊・タ$/, '과거 추측'],
  [/^だ 特殊・タ$/, '과거'],
  [/^ず 特殊・ヌ$/, NEGATIVE],
  [/^て $/, CONNECTIVE],
];

/** What the form of a word's last morpheme says, when no ending follows. */
export const FINAL_FORMS: [RegExp, name: string][] = [
  [/ 命令/, '명령'],
  [/ 仮定縮約/, '가정'],
  [/^動詞.* 仮定形/, '명령'],
  [/^動詞.* 未然ウ接続/, '의지·권유'],
  [/^動詞.* 連用形/, '연용형'],
  [/^形容詞.* 連用テ接続/, '부사형'],
  [/^(動詞|形容詞).* 体言接続$/, '수식(문어)'],
  [/^(動詞|形容詞).* 文語基本形/, '종지(문어)'],
  [/ 複数/, '복수'],
];

/** What a な-adjective takes in. Its だ and です stand alone, as after a noun. */
export const AFTER_NA_ADJECTIVE = table({
  な: '수식',
  に: '부사형',
  さ: '명사형',
  そう: '~한 듯',
  なる: '수식(문어)',
});
