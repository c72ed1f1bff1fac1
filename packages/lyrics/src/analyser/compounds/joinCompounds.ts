import { hasKanji, hasKatakana, toHiragana } from '../../japanese';
import { isGrammar, lookUp, type Query } from '../../lexicon';
import { addUninflected, getTag } from '../lattice/wordSource';
import {
  is,
  NOUN,
  POTENTIAL_VERB,
  readingOf,
  spanning,
  spellingOf,
  uninflected,
  type Context,
  type Piece,
} from '../morpheme';
import { NON_ORDINAL_ME } from '../rules/counts';
import { POTENTIAL } from '../rules/endings';
import { joining } from '../step';
import { listedEntry } from './listedEntry';
import { isBeforeEnding, runsAt, type Run } from './run';

type Join = (run: Run, context: Context) => Piece | undefined;

/** 駆け + 抜け(た), 気 + に + なら(ない): the compound inflects as its last part does. */
const asInflected: Join = (run, { lexicon }) => {
  const { morpheme } = run.last;
  const entry = morpheme.form && listedEntry(run, lexicon, 'base');
  if (!entry) return undefined;
  // The entry knows whether the last part is voiced, and that part knows how it ends.
  const kept = morpheme.reading[0] === morpheme.baseReading[0] ? 1 : 0;
  const stem = entry.reading.slice(0, entry.reading.length - morpheme.baseReading.length + kept);
  const tag = morpheme.base.endsWith('い') ? '形容詞,自立' : '動詞,自立';
  return spanning(run.parts, {
    ...morpheme,
    spelling: run.lead + morpheme.spelling,
    reading: stem + morpheme.reading.slice(kept),
    base: run.lead + morpheme.base,
    baseReading: entry.reading,
    tag: isGrammar(entry.pos) ? '助動詞' : tag,
    entry,
  });
};

/** 巡り + 逢える: the potential form of a listed compound verb. */
const joinPotentialVerb: Join = ({ parts, first, last, lead }, { lexicon }) => {
  const { morpheme } = last;
  if (parts.length > 2 || first.morpheme.form !== '連用形' || !is(last, /^動詞,(自立|非自立)/))
    return undefined;
  const base = lead + morpheme.base;
  const baseReading = first.morpheme.reading + morpheme.baseReading;
  const query: Query = { spelling: base, reading: baseReading, pos: ['ichidan'], isDerived: true };
  if (!hasKanji(base) || !lookUp(lexicon, query)?.forms.includes(POTENTIAL)) return undefined;
  return spanning(parts, {
    ...uninflected(spellingOf(parts), readingOf(parts), '動詞,自立'),
    base,
    baseReading,
    conjugation: POTENTIAL_VERB,
    form: morpheme.form,
  });
};

const joinListedWord: Join = (run, { lexicon }) => {
  const entry = listedEntry(run, lexicon, 'spelling');
  if (!entry || (run.last.morpheme.form && isBeforeEnding(run))) return undefined;
  const spelling = spellingOf(run.parts);
  const piece = spanning(run.parts, uninflected(spelling, entry.reading, getTag(entry.pos), entry));
  for (const { reading, pos } of lexicon.spelled(spelling))
    addUninflected(piece.rivals, spelling, { reading, pos, cost: 0 });
  return piece;
};

const PARTLY_KANA = /^\p{sc=Han}[ぁ-ゖ]{1,3}$/u;

/** 星 + くず: a listed noun, with kana for its second kanji. */
const asPartlyKana: Join = (run, { lexicon }) => {
  const spelling = spellingOf(run.parts);
  const isNounLike =
    is(run.first, /^名詞,一般/) &&
    is(run.last, /^(名詞,(一般|接尾,一般|未知)|動詞,自立)/) &&
    /^(連用形|)$/.test(run.last.morpheme.form);
  if (!isNounLike || spelling.length < 3 || !PARTLY_KANA.test(spelling) || isBeforeEnding(run))
    return undefined;
  const entry = lexicon.respelled(spelling, readingOf(run.parts)).find(({ pos }) => pos === 'noun');
  return entry && spanning(run.parts, uninflected(spelling, entry.reading, NOUN, entry));
};

const isNominal = ({ morpheme }: Piece) =>
  hasKanji(morpheme.spelling) &&
  (/^(名詞|接頭詞|副詞)/.test(morpheme.tag) || /連用形|ガル接続|特殊２/.test(morpheme.form));

/** 一言一句 */
const FOUR_KANJI_IDIOM = /^([一二三四五六七八九十百千万]\p{sc=Han}){2}$/u;

/** 牛 + 丼: JMdict knows how the nouns sound together. */
const asDictionaryWord: Join = (run, { dictionary }) => {
  const { parts, first, last } = run;
  if (!parts.every(isNominal) || (last.morpheme.form && isBeforeEnding(run))) return undefined;
  const spelling = spellingOf(parts);
  // Songs drop particles, so 君 + 色 or 空 + 見上げ meet by chance.
  const mayBeChance =
    (parts.some(part => is(part, /代名詞|数量/)) && !FOUR_KANJI_IDIOM.test(spelling)) ||
    (last.morpheme.form === '連用形' && is(first, /^名詞/));
  const words = dictionary.spelled(spelling).filter(word => word.isCommon || !mayBeChance);
  const likeliest = words.filter(word => word.isCommon === words[0]?.isCommon);
  const word = likeliest.find(({ reading }) => reading === readingOf(parts)) ?? likeliest[0];
  return word && spanning(parts, uninflected(spelling, word.reading, NOUN));
};

function couldStartWord(lead: string, last: Piece, { lexicon }: Context): boolean {
  const { spelling, base } = last.morpheme;
  // する and くる change from their first letter on.
  const prefix = spelling[0] === base[0] ? lead + spelling.charAt(0) : lead;
  if (lexicon.hasPrefix(prefix)) return true;
  if (hasKanji(lead))
    return (
      isNominal(last) || (PARTLY_KANA.test(lead + spelling) && !/^[のをにはもへ]$/.test(spelling))
    );
  return hasKatakana(prefix) && lexicon.hasPrefix(toHiragana(prefix));
}

/** 何度 + 目 is not the listed 何度目 in 何度目を閉じても. */
function endsInNonOrdinalMe({ last }: Run, { text }: Context): boolean {
  NON_ORDINAL_ME.lastIndex = last.end;
  return NON_ORDINAL_ME.test(text);
}

/** Joins the longest run of pieces that the lexicon or the dictionary lists as one word. */
export const joinCompounds = joining(/../, (pieces, index, context) => {
  for (const run of runsAt(pieces, index, (lead, last) => couldStartWord(lead, last, context))) {
    if (endsInNonOrdinalMe(run, context)) continue;
    const joined =
      asInflected(run, context) ??
      joinPotentialVerb(run, context) ??
      joinListedWord(run, context) ??
      asPartlyKana(run, context) ??
      asDictionaryWord(run, context);
    if (joined) return joined;
  }
  return undefined;
});
