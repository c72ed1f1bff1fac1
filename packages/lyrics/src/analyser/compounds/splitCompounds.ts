import { cutsOf } from '../../furigana';
import { hasKanji, hasKatakana, vowelOf, withVowel } from '../../japanese';
import type { Lexicon } from '../../lexicon';
import { matchOf, perMorpheme } from '../matchOf';
import { NOUN, uninflected, type Morpheme, type Piece } from '../morpheme';
import type { Step } from '../step';

/** Second verbs that keep their own sense after any first verb. */
const PRODUCTIVE_VERBS = new Set(
  `出す だす 始める はじめる 続ける つづける 合う あう 合える 切る きる 切れる きれる 抜く ぬく
  過ぎる すぎる 直す なおす 尽くす つくす 行く ゆく いく 来る くる 終える 終わる 慣れる 疲れる
  飽きる 忘れる 歩く 回る 落ちる 散る 去る 寄る 寄せる 果てる`.split(/\s+/),
);

type Halves = (
  whole: Morpheme,
  front: Morpheme,
  back: Morpheme,
  lexicon: Lexicon,
) => Morpheme[] | undefined;

const asTwoVerbs: Halves = (whole, { spelling, reading }, back, lexicon) => {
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

const isWholeWord = (morpheme: Morpheme, lexicon: Lexicon) =>
  morpheme.spelling.length > (hasKanji(morpheme.spelling) ? 1 : 2) && !!matchOf(lexicon, morpheme);

/** One kanji is enough beside a whole word: 審判 + 員, 再 + 出発. */
const asTwoNouns: Halves = (whole, front, back, lexicon) => {
  if (!hasKanji(whole.spelling) && !hasKatakana(whole.spelling)) return undefined;
  if (!isWholeWord(back, lexicon)) {
    const isSuffixed =
      hasKanji(back.spelling) && isWholeWord(front, lexicon) && matchOf(lexicon, back);
    return isSuffixed ? [front, back] : undefined;
  }
  const prefix = { ...front, tag: '接頭詞' };
  if (isWholeWord(front, lexicon)) return [front, back];
  if (hasKanji(front.spelling) && matchOf(lexicon, prefix)?.entry.pos === 'prefix')
    return [prefix, back];
  const smaller = partsOf(lexicon, front);
  return smaller && [...smaller, back];
};

const LONGEST_COMPOUND = 12;

const partsOf = perMorpheme((lexicon, whole): Morpheme[] | undefined => {
  const { spelling, reading, tag, form } = whole;
  if (spelling.length > LONGEST_COMPOUND || /人名/.test(tag) || matchOf(lexicon, whole))
    return undefined;
  for (const [written, sounded] of [...cutsOf(spelling, reading)].reverse().slice(1)) {
    const front = uninflected(spelling.slice(0, written), reading.slice(0, sounded), NOUN);
    const back = uninflected(spelling.slice(written), reading.slice(sounded), '名詞,接尾,一般');
    const parts = (form ? asTwoVerbs : asTwoNouns)(whole, front, back, lexicon);
    if (parts) return parts;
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
export const splitCompounds: Step = (pieces, { lexicon }) => {
  const split: Piece[] = [];
  for (const piece of pieces) {
    const parts = canSplit(piece) && partsOf(lexicon, piece.morpheme);
    if (!parts) split.push(piece);
    for (const morpheme of parts || []) {
      const start = split.at(-1)?.end ?? 0;
      split.push({ morpheme, start, end: start + morpheme.spelling.length, rivals: [] });
    }
  }
  return split;
};
