import { hasKanji, hasKatakana } from '../japanese';
import type { Lexicon } from './createLexicon';
import { DERIVATIONS } from './derivations';
import {
  difficultyOf,
  inflects,
  isAffix,
  isGrammar,
  type LexiconEntry,
  type PartOfSpeech,
} from './entry';

/** A word in its dictionary form. */
export interface Query {
  spelling: string;
  reading: string;
  /** What it could be where it stands, likeliest first. */
  pos: PartOfSpeech[];
  /** Passes over the word's own entry: this 進める is a form of 進む. */
  isDerived?: boolean;
}

export interface Match {
  entry: LexiconEntry;
  /** The other entries that fit, likeliest first. */
  others: LexiconEntry[];
  /** The steps from the entry to the word asked for: 가능 for 笑える. */
  forms: string[];
}

function entriesFor(lexicon: Lexicon, { spelling, reading, pos }: Query): LexiconEntry[] {
  const listed = lexicon.spelled(spelling);
  if (hasKanji(spelling)) {
    const exact = listed.filter(entry => entry.reading === reading);
    return exact.length ? exact : lexicon.respelled(spelling, reading);
  }
  // The verb かえる is never the frog, and the loanword ソウ is no 層.
  const fitting = listed.filter(
    entry =>
      entry.lemma === spelling ||
      pos.includes(entry.pos) ||
      !(inflects(entry.pos) || pos.some(inflects)),
  );
  if (hasKatakana(spelling)) return fitting;
  const homophones = lexicon.read(reading).filter(entry => pos.includes(entry.pos));
  return [
    ...fitting,
    ...homophones.filter(({ lemma }) => !fitting.some(entry => entry.lemma === lemma)),
  ];
}

function unlikeliness(entry: LexiconEntry, { spelling, pos }: Query): number {
  const place = pos.indexOf(entry.pos);
  const misfit = isAffix(entry.pos) || isGrammar(entry.pos) || pos.some(isGrammar) ? 20 : 7;
  const unlisted = entry.variants.includes(spelling) ? 2.5 : 9;
  return (
    (place < 0 ? misfit : Math.min(place * 4.5, 5)) +
    (entry.lemma === spelling ? 0 : unlisted) +
    difficultyOf(entry)
  );
}

function selectMatch(entries: LexiconEntry[], query: Query, forms: string[]): Match | undefined {
  if (entries.length > 1) entries.sort((a, b) => unlikeliness(a, query) - unlikeliness(b, query));
  const entry = entries[0];
  return entry && { entry, others: entries.slice(1), forms };
}

/** Most readings fit no derivation, which one pattern tells faster than all of them in turn. */
const ANY_SHAPE = new RegExp(DERIVATIONS.map(({ shape }) => shape.source).join('|'));

function findDerived(lexicon: Lexicon, { spelling, reading, pos }: Query): Match | undefined {
  if (!ANY_SHAPE.test(reading)) return undefined;
  for (const { of, shape, undo, from, form } of DERIVATIONS) {
    if (!pos.some(each => of.includes(each)) || !shape.test(reading)) continue;
    const source = { spelling: undo(spelling), reading: undo(reading), pos: from };
    // Cutting into kanji would turn 未知 into 満つ.
    if (hasKanji(spelling) && !hasKanji(source.spelling)) continue;
    const entries = entriesFor(lexicon, source).filter(entry => from.includes(entry.pos));
    if (entries.length) return selectMatch(entries, source, form ? [form] : []);
  }
  return undefined;
}

/** The entry for a word under any of its spellings, or else the entry that it derives from. */
export function lookUp(lexicon: Lexicon, query: Query): Match | undefined {
  const direct = selectMatch(query.isDerived ? [] : entriesFor(lexicon, query), query, []);
  if (!direct) return findDerived(lexicon, query);
  // In kana, いえる is sooner a form of everyday 言う than the far harder 癒える.
  const mayBeForm =
    direct.entry.pos === 'ichidan' && hasKanji(direct.entry.lemma) && !hasKanji(query.spelling);
  const form = mayBeForm && findDerived(lexicon, query);
  return form && difficultyOf(direct.entry) - difficultyOf(form.entry) > 3 ? form : direct;
}
