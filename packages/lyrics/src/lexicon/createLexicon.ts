import type { Dictionary } from '../dictionary';
import { createTrie, findNode, getValue, hasPrefix, insertKey, setValue } from '../dictionary/trie';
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

const NO_ENTRIES: LexiconEntry[] = [];

/** An estimate, which saves growing the trie while loading. */
const NODES_PER_ENTRY = 4;

function indexEntries(entries: LexiconEntry[]) {
  const trie = createTrie(NODES_PER_ENTRY * entries.length);
  // A key's value is its index in both arrays. Index 0 stands for every key without entries.
  const bySpelling = [NO_ENTRIES];
  const byReading = [NO_ENTRIES];
  function addEntry(lists: LexiconEntry[][], key: string, entry: LexiconEntry) {
    const node = insertKey(trie, key);
    if (!getValue(trie, node)) {
      setValue(trie, node, lists.length);
      bySpelling.push(NO_ENTRIES);
      byReading.push(NO_ENTRIES);
    }
    const index = getValue(trie, node);
    const list = lists[index] ?? NO_ENTRIES;
    if (!list.includes(entry)) lists[index] = list.length ? list.concat([entry]) : [entry];
  }
  for (const entry of entries) {
    addEntry(byReading, entry.reading, entry);
    for (const spelling of spellingsOf(entry))
      addEntry(bySpelling, withModernKanji(spelling), entry);
  }
  return { trie, bySpelling, byReading };
}

export function createLexicon(entries: LexiconEntry[], dictionary: Dictionary): Lexicon {
  const { trie, bySpelling, byReading } = indexEntries(entries);
  const findEntries = (lists: LexiconEntry[][], key: string) =>
    lists[getValue(trie, findNode(trie, key))] ?? NO_ENTRIES;
  const read = (reading: string) => findEntries(byReading, reading);

  /** Other okurigana (終る), kana for a kanji (夕やけ), or another kanji in JMdict (泪). */
  function findRespelled(spelling: string, reading: string): LexiconEntry[] {
    const homophones = read(reading);
    if (!homophones.length) return [];
    const allKanji = kanjiIn(spelling);
    const variants = dictionary.listVariants(spelling, reading).filter(hasKanji);
    return homophones.filter(entry =>
      spellingsOf(entry).some(
        listed => allKanji.every(kanji => listed.includes(kanji)) || variants.includes(listed),
      ),
    );
  }

  return {
    id: Symbol(),
    spelled: spelling => findEntries(bySpelling, spelling),
    hasPrefix: prefix => hasPrefix(trie, prefix),
    read,
    respelled: findRespelled,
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
