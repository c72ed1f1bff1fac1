import { minBy } from 'es-toolkit';
import { hasHiragana, hasKanji, hasKatakana, toHiragana } from '../../japanese';
import { difficultyOf, isAffix, isGrammar, isVerb, type LexiconEntry } from '../../lexicon';
import { asItStands, tagOf } from '../lattice/wordSource';
import {
  GAP,
  is,
  NOUN,
  readingOf,
  spanning,
  spellingOf,
  uninflected,
  type Context,
  type Piece,
} from '../morpheme';
import { joining } from './step';

const MOST_PIECES = 6;
const GRAMMAR = /^助|助動詞語幹|^名詞,非自立|^動詞,接尾/;

interface Run {
  parts: Piece[];
  last: Piece;
  /** The spelling of all but the last part. */
  lead: string;
  /** Whether nothing but gaps stands on either side. */
  isAlone: boolean;
  isAfterTe: boolean;
  isBeforeEnding: boolean;
}

/** Whether an entry that is spelled like these pieces is what they say, and no coincidence. */
function isMeant(
  entry: LexiconEntry,
  spelling: string,
  { parts, isAlone, isAfterTe }: Run,
): boolean {
  const isDistinct = hasKanji(spelling) || hasKatakana(spelling);
  const [first] = parts;
  const hasGrammar = parts.some(part => is(part, GRAMMAR));
  if (isGrammar(entry.pos)) {
    if (
      is(first, /接続助詞|接尾/) ||
      (is(first, /^助動詞/) && !/^(で|じゃ)$/.test(first?.morpheme.spelling ?? ''))
    )
      return false;
    return (
      spelling.length > 4 || parts.every(part => is(part, GRAMMAR) || part.morpheme.base === 'ない')
    );
  }
  // 彼 + の is not あの, although that can be spelled 彼の.
  const soundsOtherwise = first && !entry.reading.startsWith(first.morpheme.reading.charAt(0));
  if (hasGrammar && entry.lemma !== spelling && (soundsOtherwise || entry.pos === 'adnominal'))
    return false;
  if (isAlone && (isDistinct || entry.lemma === spelling)) return true;
  if (isAffix(entry.pos) || entry.pos === 'conjunction' || entry.pos === 'interjection')
    return spelling.length > 4;
  if (isAfterTe && is(first, /非自立/)) return false;
  if (entry.pos === 'expression')
    return !is(first, /^助動詞/) && (isDistinct || spelling.length > 3 || is(first, /代名詞/));
  if (is(first, /^助/) || (hasGrammar && is(first, /接尾/))) return false;
  if (is(first, /代名詞/) && spelling.endsWith('か')) return true;
  return isDistinct || spelling.length > (hasGrammar && entry.lemma !== spelling ? 4 : 3);
}

function listedEntry(
  run: Run,
  spelling: string,
  reading: string,
  { lexicon }: Context,
  inflects: boolean,
) {
  // ナニモカモ may have been cut into folded and unfolded pieces.
  const spelled = lexicon.spelled(
    hasHiragana(spelling) && !lexicon.spelled(spelling).length ? toHiragana(spelling) : spelling,
  );
  const isPhrase = (entry: LexiconEntry) => entry.pos === 'expression';
  const entries = (spelled.length ? spelled : lexicon.read(spelling).filter(isPhrase)).filter(
    entry =>
      (entry.pos === 'expression' ||
        isGrammar(entry.pos) ||
        inflects === (isVerb(entry.pos) || entry.pos === 'i-adjective')) &&
      isMeant(entry, spelling, run),
  );
  if (entries.length < 2) return entries[0];
  const sound = readingOf(run.parts.slice(0, -1)) + reading;
  return entries.find(entry => entry.reading === sound) ?? minBy(entries, difficultyOf);
}

/** 駆け + 抜け(た), 気 + に + なら(ない): the compound inflects as its last part does. */
function asInflected(run: Run, context: Context): Piece | undefined {
  const {
    parts,
    lead,
    last: { morpheme },
  } = run;
  const entry =
    morpheme.form && listedEntry(run, lead + morpheme.base, morpheme.baseReading, context, true);
  if (!entry) return undefined;
  // The entry knows whether the last part is voiced, and that part knows how it ends.
  const cut = entry.reading.length - morpheme.baseReading.length;
  const keepsFirstSound = morpheme.reading[0] === morpheme.baseReading[0] ? 1 : 0;
  const kind = morpheme.base.endsWith('い') ? '形容詞,自立' : '動詞,自立';
  return spanning(parts, {
    ...morpheme,
    spelling: lead + morpheme.spelling,
    reading:
      entry.reading.slice(0, cut + keepsFirstSound) + morpheme.reading.slice(keepsFirstSound),
    base: lead + morpheme.base,
    baseReading: entry.reading,
    tag: isGrammar(entry.pos) ? '助動詞' : kind,
    entry,
  });
}

function asListed(run: Run, context: Context): Piece | undefined {
  const spelling = run.lead + run.last.morpheme.spelling;
  // In 夢見 + た the ending shows that 見 is a verb.
  if (run.last.morpheme.form && run.isBeforeEnding) return undefined;
  const entry = listedEntry(run, spelling, run.last.morpheme.reading, context, false);
  if (!entry) return undefined;
  return {
    ...spanning(run.parts, uninflected(spelling, entry.reading, tagOf(entry.pos), entry)),
    rivals: rivalsOf(spelling, context),
  };
}

const rivalsOf = (spelling: string, { lexicon }: Context) =>
  lexicon
    .spelled(spelling)
    .flatMap(({ reading, pos }) => asItStands(spelling, { reading, pos, cost: 0 }));

/** 星 + くず: a listed noun, with kana for its second kanji. */
function asPartlyKana(
  { parts, last, isBeforeEnding }: Run,
  { lexicon }: Context,
): Piece | undefined {
  if (
    isBeforeEnding ||
    !is(last, /^(名詞,(一般|接尾,一般|未知)|動詞,自立)/) ||
    !is(parts[0], /^名詞,一般/)
  )
    return undefined;
  const spelling = spellingOf(parts);
  if (!/^\p{sc=Han}[ぁ-ゖ]{2,3}$/u.test(spelling) || !/^(連用形|)$/.test(last.morpheme.form))
    return undefined;
  const entry = lexicon.respelled(spelling, readingOf(parts)).find(({ pos }) => pos === 'noun');
  return entry && spanning(parts, uninflected(spelling, entry.reading, NOUN, entry));
}

/** 牛 + 丼: JMdict knows how the nouns sound together. */
function asDictionaryWord(
  { parts, lead, last, isBeforeEnding }: Run,
  { dictionary }: Context,
): Piece | undefined {
  const isNominal = (part: Piece) =>
    hasKanji(part.morpheme.spelling) &&
    (is(part, /^(名詞|接頭詞)/) ||
      (/連用形|ガル接続|特殊２/.test(part.morpheme.form) && !(part === last && isBeforeEnding)));
  if (!parts.every(isNominal)) return undefined;
  const spelling = lead + last.morpheme.spelling;
  // Songs drop particles, so 今 + 夜 or 君 + 色 meet by chance.
  const mayBeChance =
    parts.some(part => is(part, /代名詞|数量/)) ||
    (last.morpheme.form === '連用形' && !parts[0]?.morpheme.form);
  const words = dictionary.spelled(spelling).filter(word => word.isCommon || !mayBeChance);
  const likeliest = words.filter(word => word.isCommon === words[0]?.isCommon);
  const word = likeliest.find(({ reading }) => reading === readingOf(parts)) ?? likeliest[0];
  return word && spanning(parts, uninflected(spelling, word.reading, NOUN));
}

const isWord = (piece?: Piece) => !!piece && piece.morpheme.tag !== GAP;

/** Joins the longest run of pieces that the lexicon or the dictionary lists as one word. */
export const joinCompounds = joining((pieces, index, context) => {
  let end = index;
  while (end - index < MOST_PIECES && isWord(pieces[end])) end++;
  for (; end > index + 1; end--) {
    const parts = pieces.slice(index, end);
    const last = parts.at(-1);
    if (!last) break;
    const run = {
      parts,
      last,
      lead: spellingOf(parts.slice(0, -1)),
      isAlone: !isWord(pieces[index - 1]) && !isWord(pieces[end]),
      isAfterTe: /^[てで]$/.test(pieces[index - 1]?.morpheme.spelling ?? ''),
      isBeforeEnding:
        is(pieces[end], /^(助動詞|助詞,接続助詞|動詞,[非接])/) &&
        !/ダ|デス/.test(pieces[end]?.morpheme.conjugation ?? ''),
    };
    const joined =
      asInflected(run, context) ??
      asListed(run, context) ??
      asPartlyKana(run, context) ??
      asDictionaryWord(run, context);
    if (joined) return joined;
  }
  return undefined;
});
