/**
 * Literary and spoken endings that IPADIC lacks or hardly ever chooses. Each attaches to what the
 * first of two everyday auxiliaries attaches to, and is followed by what follows the second.
 */
export const EXTRA_ENDINGS: [
  spelling: string,
  base: string,
  follows: string,
  precedes: string,
  cost: number,
][] = [
  ['し', 'き', 'ます', 'た', 8000], // 過ぎし日
  ['にし', 'き', 'ます', 'た', 11000], // 散りにし花
  ['ぬ', 'ぬ', 'ます', 'ます', 10000], // 花散りぬ
  ['ぬる', 'ぬ', 'ます', 'た', 9500],
  ['けり', 'けり', 'ます', 'ます', 8000],
  ['にけり', 'けり', 'ます', 'ます', 6000],
  ['たる', 'たり', 'ます', 'た', 8500], // 荒れたる庭
  ['む', 'む', 'ぬ', 'た', 9500], // 行かむ
  ['ばや', 'ばや', 'ぬ', 'ます', 9500],
  ['るる', 'る', 'ぬ', 'た', 8500], // 偲ばるる
  ['らん', 'らむ', 'べし', 'ます', 10500], // 散るらん
  ['らむ', 'らむ', 'べし', 'ます', 8000],
  ['ねー', 'ない', 'ない', 'ない', 8000], // 知らねー
  ['なくちゃ', 'なくちゃ', 'ない', 'ない', 5000],
  ['なきゃ', 'なくちゃ', 'ない', 'ない', 5000],
];
