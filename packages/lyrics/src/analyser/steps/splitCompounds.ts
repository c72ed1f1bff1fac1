import { furiganaOf } from '../../furigana';
import { hasKanji, hasKatakana, vowelOf, withVowel } from '../../japanese';
import { matchOf } from '../matchOf';
import { NOUN, uninflected, type Context, type Morpheme, type Piece } from '../morpheme';
import type { Step } from './step';

/** Second verbs that keep their own sense after any first verb. */
const PRODUCTIVE_VERBS =
  /^(出す|だす|始める|はじめる|続ける|つづける|合う|あう|合える|切る|きる|切れる|きれる|抜く|ぬく|過ぎる|すぎる|直す|なおす|尽くす|つくす|行く|ゆく|いく|来る|くる|終える|終わる|慣れる|疲れる|飽きる|忘れる|歩く|回る|落ちる|散る|去る|寄る|寄せる|果てる)$/;

/** Every place where a word's spelling and reading can be cut together. */
export function cutsOf({
  spelling,
  reading,
}: Pick<Morpheme, 'spelling' | 'reading'>): Map<number, number> {
  const cuts = new Map<number, number>();
  let [written, sounded] = [0, 0];
  for (const { ruby, rt } of furiganaOf(spelling, reading)) {
    for (const part of rt ? [ruby] : ruby) {
      written += part.length;
      sounded += (rt ?? part).length;
      cuts.set(written, sounded);
    }
  }
  return cuts;
}

function halves(
  whole: Morpheme,
  written: number,
  sounded: number,
  { lexicon }: Context,
): Morpheme[] | undefined {
  const [front, back] = [whole.spelling.slice(0, written), whole.spelling.slice(written)];
  const [frontSound, backSound] = [whole.reading.slice(0, sounded), whole.reading.slice(sounded)];
  const isWordSized = (text: string) => text.length > (hasKanji(text) ? 1 : 2);
  const listed = (morpheme: Morpheme, pos?: string) => {
    const entry = matchOf(lexicon, morpheme)?.entry;
    return entry && (pos ? entry.pos === pos : isWordSized(morpheme.spelling))
      ? morpheme
      : undefined;
  };

  if (whole.form) {
    const second = {
      ...whole,
      spelling: back,
      reading: backSound,
      base: whole.base.slice(written),
      baseReading: whole.baseReading.slice(sounded),
    };
    if (!PRODUCTIVE_VERBS.test(second.base)) return undefined;
    const stem = { ...uninflected(front, frontSound, '動詞,自立'), form: '連用形' };
    const first =
      listed(
        {
          ...stem,
          base: withVowel(front, 'u'),
          baseReading: withVowel(frontSound, 'u'),
          conjugation: '五段',
        },
        vowelOf(frontSound.slice(-1)) === 'i' ? 'godan' : 'none',
      ) ??
      listed(
        { ...stem, base: `${front}る`, baseReading: `${frontSound}る`, conjugation: '一段' },
        'ichidan',
      );
    return first && [first, second];
  }

  if (!hasKanji(whole.spelling) && !hasKatakana(whole.spelling)) return undefined;
  const head = uninflected(front, frontSound, NOUN);
  // A long front half is split again in its turn.
  const first = /^\p{sc=Han}{4,}$/u.test(front) && back.length > 1 ? head : listed(head);
  const tail = uninflected(back, backSound, '名詞,接尾,一般');
  const second = listed(tail);
  // One kanji is enough beside a whole word: 審判 + 員, 再 + 出発.
  if (first && (second || (hasKanji(back) && matchOf(lexicon, tail)))) return [first, tail];
  const prefix =
    second && hasKanji(front) && listed(uninflected(front, frontSound, '接頭詞'), 'prefix');
  return prefix ? [prefix, tail] : undefined;
}

function split(piece: Piece, context: Context): Piece[] {
  const { morpheme, start, end } = piece;
  const isAsWritten = end - start === morpheme.spelling.length && !piece.sung;
  if (morpheme.spelling.length < 3 || !isAsWritten || /^記号|人名|未知/.test(morpheme.tag))
    return [piece];
  if (matchOf(context.lexicon, morpheme)) return [piece];
  for (const [written, sounded] of [...cutsOf(morpheme)].reverse().slice(1)) {
    const [first, second] = halves(morpheme, written, sounded, context) ?? [];
    if (!first || !second) continue;
    return [
      { morpheme: first, start, end: start + written, rivals: [] },
      { morpheme: second, start: start + written, end, rivals: [] },
    ].flatMap(half => split(half, context));
  }
  return [piece];
}

/**
 * Shows a compound that has no entry as the two words it is made of, each with its own meaning and
 * its share of the compound's reading. Two single kanji stay together: 真 and 剣 do not explain 真剣.
 */
export const splitCompounds: Step = (pieces, context) =>
  pieces.flatMap(piece => split(piece, context));
