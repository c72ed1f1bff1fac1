import type { Dictionary } from '../dictionary';
import { hasKanji, kanjiIn, toHiragana, withModernKanji } from '../japanese';
import { isAffix, isGrammar, spellingsOf, type LexiconEntry } from './entry';

export interface Lexicon {
  /** Lets a cache tell lexicons apart without keeping them alive. */
  id: symbol;
  /** The entries that have this spelling as their lemma or as a variant. */
  spelled(spelling: string): LexiconEntry[];
  read(reading: string): LexiconEntry[];
  /** Whether any entry's spelling or reading starts like this. */
  hasPrefix(prefix: string): boolean;
  /** The entries of which this is a spelling with kanji that they do not list. */
  respelled(spelling: string, reading: string): LexiconEntry[];
}

/** What is spelled or read exactly like one prefix. Most prefixes are neither. */
interface Slot {
  spelled: LexiconEntry[];
  read: LexiconEntry[];
}

const EMPTY: Slot = { spelled: [], read: [] };

function indexByPrefix(entries: LexiconEntry[]): Map<string, Slot> {
  const index = new Map<string, Slot>();
  function addEntry(key: string, list: keyof Slot, entry: LexiconEntry) {
    const existing = index.get(key);
    const slot =
      existing && existing !== EMPTY ? existing : { spelled: EMPTY.spelled, read: EMPTY.read };
    const listed = slot[list];
    if (!listed.includes(entry)) slot[list] = listed.length ? [...listed, entry] : [entry];
    if (slot !== existing) index.set(key, slot);
    if (existing) return;
    for (let prefix = key.slice(0, -1); prefix && !index.has(prefix); prefix = prefix.slice(0, -1))
      index.set(prefix, EMPTY);
  }
  for (const entry of entries) {
    addEntry(entry.reading, 'read', entry);
    for (const spelling of spellingsOf(entry))
      addEntry(withModernKanji(spelling), 'spelled', entry);
  }
  return index;
}

export function createLexicon(entries: LexiconEntry[], dictionary: Dictionary): Lexicon {
  const index = indexByPrefix(entries);
  const read = (reading: string) => (index.get(reading) ?? EMPTY).read;
  const wordIds = (spelling: string, reading: string) =>
    dictionary.spelled(spelling).flatMap(word => (word.reading === reading ? word.id : []));

  return {
    id: Symbol(),
    spelled: spelling => (index.get(spelling) ?? EMPTY).spelled,
    hasPrefix: prefix => index.has(prefix),
    read,
    respelled(spelling, reading) {
      const homophones = read(reading);
      if (!homophones.length) return [];
      const ids = wordIds(spelling, reading);
      // Other okurigana (終る), kana for a kanji (夕やけ), or another kanji in JMdict (泪).
      const isSameWord = (listed: string) =>
        kanjiIn(spelling).every(kanji => listed.includes(kanji)) ||
        (hasKanji(listed) && wordIds(listed, reading).some(id => ids.includes(id)));
      return homophones.filter(entry => spellingsOf(entry).some(isSameWord));
    },
  };
}

const isSameEntry = (a: LexiconEntry, b: LexiconEntry) =>
  a.lemma === b.lemma &&
  a.reading === b.reading &&
  isAffix(a.pos) === isAffix(b.pos) &&
  isGrammar(a.pos) === isGrammar(b.pos);

const tidy = (entry: LexiconEntry): LexiconEntry => ({
  ...entry,
  lemma: entry.lemma.normalize('NFKC'),
  reading: toHiragana(entry.reading.normalize('NFKC')),
  variants: entry.variants.map(variant => variant.normalize('NFKC')),
});

/**
 * Lays the editor's entries over the shipped ones. One that repeats a shipped word replaces its
 * meaning and level under every spelling; the rest are `added`.
 */
export function withOwnEntries(
  shipped: Lexicon,
  ownEntries: LexiconEntry[],
  dictionary: Dictionary,
) {
  const entries = ownEntries.map(tidy);
  const own = createLexicon(entries, dictionary);
  const revised = (entry: LexiconEntry) => {
    const revision = own.read(entry.reading).find(other => isSameEntry(entry, other));
    return revision ? { ...entry, jlpt: revision.jlpt, meaningKo: revision.meaningKo } : entry;
  };
  const merged = (find: (lexicon: Lexicon) => LexiconEntry[]) => {
    const known = find(shipped);
    const others = find(own).filter(entry => !known.some(other => isSameEntry(entry, other)));
    return [...others, ...known.map(revised)];
  };
  const lexicon: Lexicon = {
    id: Symbol(),
    spelled: spelling => merged(each => each.spelled(spelling)),
    read: reading => merged(each => each.read(reading)),
    hasPrefix: prefix => shipped.hasPrefix(prefix) || own.hasPrefix(prefix),
    respelled: (spelling, reading) => merged(each => each.respelled(spelling, reading)),
  };
  const isShipped = (entry: LexiconEntry) =>
    spellingsOf(entry).every(spelling =>
      shipped.spelled(withModernKanji(spelling)).some(other => isSameEntry(entry, other)),
    );
  return { lexicon, added: entries.filter(entry => !isShipped(entry)) };
}
