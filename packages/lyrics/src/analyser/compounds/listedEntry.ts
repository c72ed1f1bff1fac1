import { minBy } from 'es-toolkit/array/minBy';
import { hasHiragana, hasKanji, hasKatakana, toHiragana } from '../../japanese';
import {
  difficultyOf,
  inflects,
  isAffix,
  isGrammar,
  type Lexicon,
  type LexiconEntry,
} from '../../lexicon';
import { is, readingOf } from '../morpheme';
import { isWord, type Run } from './run';

const GRAMMAR = /^助|助動詞語幹|^名詞,非自立|^動詞,接尾/;

/** Kana this many in a row do not spell a word by chance. */
const TELLING_LENGTH = 5;

/** の + に and じゃ + ない join; an ending that belongs to the verb before it does not. */
function isGrammarMeant(spelling: string, { parts, first, next }: Run): boolean {
  // 失くしたもの + の + 重さ
  if (spelling === 'ものの' && isWord(next)) return false;
  // 泣き止む + の + に + は
  if (spelling === 'のに' && next?.morpheme.spelling === 'は') return false;
  const isEnding =
    is(first, /接続助詞|接尾/) ||
    (is(first, /^助動詞/) && !/^(で|じゃ)$/.test(first.morpheme.spelling));
  const isAllGrammar = parts.every(part => is(part, GRAMMAR) || part.morpheme.base === 'ない');
  return !isEnding && (isAllGrammar || spelling.length >= TELLING_LENGTH);
}

/** Whether a word that is spelled like these pieces is what they say, and no coincidence. */
function isWordMeant({ lemma, reading, pos }: LexiconEntry, spelling: string, run: Run): boolean {
  const { parts, first, previous, next } = run;
  const isDistinct = hasKanji(spelling) || hasKatakana(spelling);
  const hasGrammar = parts.some(part => is(part, GRAMMAR));
  const isOddSpelling = hasGrammar && lemma !== spelling;

  // 彼 + の is not あの, although that can be spelled 彼の.
  if (isOddSpelling && (pos === 'adnominal' || reading[0] !== first.morpheme.reading[0]))
    return false;
  // 誰 + が is not the literary たが.
  if (hasGrammar && pos === 'adnominal' && reading[0] !== first.morpheme.reading[0]) return false;
  if (!isWord(previous) && !isWord(next) && (isDistinct || lemma === spelling)) return true;
  // そこ + で is more often "there" than "therefore".
  if (isAffix(pos) || pos === 'conjunction' || pos === 'interjection')
    return spelling.length >= TELLING_LENGTH;
  // 嫌 + に + なる is not the adverb いやに.
  if (
    pos === 'adverb' &&
    isOddSpelling &&
    spelling.endsWith('に') &&
    next?.morpheme.base === 'なる'
  )
    return false;
  // In ゴールの + 先 + に the modifier shows that 先 is a noun.
  if (spelling === '先に' && is(previous, /連体/)) return false;
  // 歩いて + いけ + ない is no prohibition.
  if (is(first, /非自立/) && /^[てで]$/.test(previous?.morpheme.spelling ?? '')) return false;
  if (is(first, pos === 'expression' ? /^助動詞/ : /^助/) || (hasGrammar && is(first, /接尾/)))
    return false;
  // どこ + か
  if (is(first, /代名詞/) && (pos === 'expression' || spelling.endsWith('か'))) return true;
  return (
    isDistinct ||
    spelling.length >= TELLING_LENGTH - (isOddSpelling && pos !== 'expression' ? 0 : 1)
  );
}

function spelledLike(spelling: string, lexicon: Lexicon): LexiconEntry[] {
  const spelled = lexicon.spelled(spelling);
  if (spelled.length || !hasHiragana(spelling) || hasKanji(spelling)) return spelled;
  // ナニモカモ may have been cut into folded and unfolded pieces.
  if (hasKatakana(spelling)) return lexicon.spelled(toHiragana(spelling));
  return lexicon.read(spelling).filter(({ pos }) => pos === 'expression');
}

/** The entry that a run spells, with its last part either in dictionary form or as it stands. */
export function listedEntry(
  run: Run,
  lexicon: Lexicon,
  last: 'base' | 'spelling',
): LexiconEntry | undefined {
  const { morpheme } = run.last;
  const spelling = run.lead + morpheme[last];
  const entries = spelledLike(spelling, lexicon).filter(entry => {
    if (isGrammar(entry.pos)) return isGrammarMeant(spelling, run);
    const fits = entry.pos === 'expression' || inflects(entry.pos) === (last === 'base');
    return fits && isWordMeant(entry, spelling, run);
  });
  if (entries.length < 2) return entries[0];
  const sound =
    readingOf(run.parts.slice(0, -1)) + (last === 'base' ? morpheme.baseReading : morpheme.reading);
  return entries.find(({ reading }) => reading === sound) ?? minBy(entries, difficultyOf);
}
