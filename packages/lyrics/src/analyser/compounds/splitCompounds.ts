import { JLPT_LEVELS } from '@hansojeol/study';
import { compact } from 'es-toolkit/array/compact';
import { minBy } from 'es-toolkit/array/minBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { cutsOf } from '../../furigana';
import { hasKanji, hasKatakana, vowelOf, withVowel } from '../../japanese';
import { difficultyOf, type Lexicon } from '../../lexicon';
import { matchOf } from '../matchOf';
import { memoizePerMorpheme } from '../memoizePerMorpheme';
import {
  createPiece,
  NOUN,
  uninflected,
  type Context,
  type Morpheme,
  type Piece,
} from '../morpheme';
import type { Step } from '../step';

/** Second verbs that keep their own sense after any first verb. */
const PRODUCTIVE_VERBS = new Set(
  `出す だす 始める はじめる 続ける つづける 合う あう 合える 切る きる 切れる きれる 抜く ぬく
  過ぎる すぎる 直す なおす 尽くす つくす 行く ゆく いく 来る くる 終える 終わる 慣れる 疲れる
  飽きる 忘れる 歩く 回る 落ちる 散る 去る 寄る 寄せる 果てる`.split(/\s+/),
);

type Splitter = (
  whole: Morpheme,
  front: Morpheme,
  back: Morpheme,
  context: Context,
) => Morpheme[] | undefined;

const splitVerbs: Splitter = (whole, { spelling, reading }, back, { lexicon }) => {
  const [base, baseReading] = [
    whole.base.slice(spelling.length),
    whole.baseReading.slice(reading.length),
  ];
  if (!PRODUCTIVE_VERBS.has(base)) return undefined;
  const stem = { ...uninflected(spelling, reading, '動詞,自立'), form: '連用形' };
  const godan = {
    ...stem,
    base: withVowel(spelling, 'u'),
    baseReading: withVowel(reading, 'u'),
    conjugation: '五段',
  };
  const ichidan = {
    ...stem,
    base: `${spelling}る`,
    baseReading: `${reading}る`,
    conjugation: '一段',
  };
  const first = (vowelOf(spelling.slice(-1)) === 'i' ? [godan, ichidan] : [ichidan]).find(verb =>
    matchOf(lexicon, verb),
  );
  return (
    first && [
      first,
      { ...whole, spelling: back.spelling, reading: back.reading, base, baseReading },
    ]
  );
};

const isWordSized = ({ spelling }: Morpheme) => spelling.length > (hasKanji(spelling) ? 1 : 2);

const isWholeWord = (morpheme: Morpheme, lexicon: Lexicon) =>
  isWordSized(morpheme) && !!matchOf(lexicon, morpheme);

/** カクテル + グラス */
const splitWholeWords: Splitter = (_, front, back, { lexicon }) =>
  isWholeWord(front, lexicon) && isWholeWord(back, lexicon) ? [front, back] : undefined;

/** 再 + 出発 */
const splitPrefix: Splitter = (_, front, back, { lexicon }) => {
  const prefix = { ...front, tag: '接頭詞' };
  const isPrefix = hasKanji(front.spelling) && matchOf(lexicon, prefix)?.entry.pos === 'prefix';
  return isPrefix && isWholeWord(back, lexicon) ? [prefix, back] : undefined;
};

/** 審判 + 員 */
const splitSuffix: Splitter = (_, front, back, { lexicon }) =>
  hasKanji(back.spelling) && isWholeWord(front, lexicon) && matchOf(lexicon, back)
    ? [front, back]
    : undefined;

const LONG_NAME = /^\p{sc=Han}{5,}$/u;

/** 日本 + 貝類 + 学会: a part may lack an entry if it is a dictionary word or part of a long name. */
const splitLongCompound: Splitter = (whole, front, back, context) => {
  const { lexicon, dictionary } = context;
  const hasWholeBack = isWholeWord(back, lexicon);
  if (!hasWholeBack && !isWholeWord(front, lexicon)) return undefined;
  const frontParts = hasWholeBack && findParts(lexicon, front, context);
  if (frontParts) return [...frontParts, back];
  const unlisted = hasWholeBack ? front : back;
  const isDictionaryWord = dictionary
    .spelled(unlisted.spelling)
    .some(({ reading }) => reading === unlisted.reading);
  return isWordSized(unlisted) &&
    (isDictionaryWord || (hasWholeBack && LONG_NAME.test(whole.spelling)))
    ? [front, back]
    : undefined;
};

const splitAffix: Splitter = (...halves) => splitPrefix(...halves) ?? splitSuffix(...halves);

/** In order of preference. */
const NOUN_SPLITTERS = [splitWholeWords, splitAffix, splitLongCompound];

/** Two verb stems, as in 乗り入れ, are not the two nouns that they spell. */
const VERB_STEM_PAIR = /^(\p{sc=Han}[ぁ-ゖ]){2}$/u;

function selectSplitters({ spelling, form }: Morpheme): Splitter[] {
  if (form) return [splitVerbs];
  const isSplittable = hasKanji(spelling) ? !VERB_STEM_PAIR.test(spelling) : hasKatakana(spelling);
  return isSplittable ? NOUN_SPLITTERS : [];
}

/** Ranks 同 + 時代 above 同時 + 代, and 最初 + 期 above 最 + 初期. */
const sumDifficulty = (parts: Morpheme[], lexicon: Lexicon) =>
  sumBy(parts.filter(isWordSized), part => {
    const entry = matchOf(lexicon, part)?.entry;
    return entry ? difficultyOf(entry) : JLPT_LEVELS.length;
  });

const LONGEST_COMPOUND = 12;

const findParts = memoizePerMorpheme((lexicon, whole, context: Context): Morpheme[] | undefined => {
  const { spelling, reading, tag } = whole;
  if (spelling.length > LONGEST_COMPOUND || /人名/.test(tag) || matchOf(lexicon, whole))
    return undefined;
  const halves = [...cutsOf(spelling, reading)]
    .reverse()
    .slice(1)
    .map(([written, sounded]) => ({
      front: uninflected(spelling.slice(0, written), reading.slice(0, sounded), NOUN),
      back: uninflected(spelling.slice(written), reading.slice(sounded), '名詞,接尾,一般'),
    }));
  for (const split of selectSplitters(whole)) {
    const splits = compact(halves.map(({ front, back }) => split(whole, front, back, context)));
    if (splits.length) return minBy(splits, parts => sumDifficulty(parts, lexicon));
  }
  return undefined;
});

const canSplit = ({ morpheme, start, end, sung }: Piece) =>
  end - start > 2 &&
  end - start === morpheme.spelling.length &&
  !sung &&
  !/^記号|未知/.test(morpheme.tag);

/**
 * Shows a compound that has no entry as the words it is made of, each with its own meaning and its
 * share of the compound's reading. Two single kanji stay together: 真 and 剣 do not explain 真剣.
 */
export const splitCompounds: Step = (pieces, context) => {
  const split: Piece[] = [];
  for (const piece of pieces) {
    const parts = canSplit(piece) && findParts(context.lexicon, piece.morpheme, context);
    if (!parts) split.push(piece);
    for (const morpheme of parts || []) {
      const start = split.at(-1)?.end ?? 0;
      split.push(createPiece(morpheme, start, start + morpheme.spelling.length));
    }
  }
  return split;
};
