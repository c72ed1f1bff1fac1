import { hasHiragana } from '../japanese';
import { getCachePath, loadCached } from './cache';
import { readJmdict } from './readJmdict';
import { buildTextIndex, getFields } from './textIndex';
import { findNode, getParent, getUnit, hasPrefix, ROOT_NODE } from './trie';

export interface DictionaryWord {
  reading: string;
  isCommon: boolean;
}

/** JMdict's spellings with kanji and their readings. It has no parts of speech. */
export interface Dictionary {
  /** Common readings first. */
  spelled(spelling: string): DictionaryWord[];
  /** The other spellings, with the same reading, of the words that are spelled and read so. */
  listVariants(spelling: string, reading: string): string[];
  hasPrefix(prefix: string): boolean;
  /** Whether any spelling continues from `stem` in hiragana. */
  hasOkurigana(stem: string): boolean;
}

/** Rank, reading and comma-separated variants. */
const FIELDS_PER_WORD = 3;

function buildIndex() {
  const words = buildTextIndex(readJmdict());
  const { trie } = words;
  const hasHiraganaChild = new Uint8Array(trie.nodeCount);
  for (let node = ROOT_NODE + 1; node < trie.nodeCount; node++) {
    if (hasHiragana(String.fromCharCode(getUnit(trie, node))))
      hasHiraganaChild[getParent(trie, node)] = 1;
  }
  return { words, hasHiraganaChild };
}

export function loadDictionary(): Dictionary {
  const { words, hasHiraganaChild } = loadCached(getCachePath('jmdict', 'kanji-data'), buildIndex);
  return {
    hasPrefix: prefix => hasPrefix(words.trie, prefix),
    hasOkurigana: stem => hasHiraganaChild[findNode(words.trie, stem)] === 1,
    spelled(spelling) {
      const fields = getFields(words, spelling);
      const found: DictionaryWord[] = [];
      for (let index = 0; index < fields.length; index += FIELDS_PER_WORD)
        found.push({ isCommon: fields[index] === '0', reading: fields[index + 1] ?? '' });
      return found;
    },
    listVariants(spelling, reading) {
      const fields = getFields(words, spelling);
      const found: string[] = [];
      for (let index = 0; index < fields.length; index += FIELDS_PER_WORD) {
        const variants = fields[index + 2];
        if (variants && fields[index + 1] === reading) found.push(...variants.split(','));
      }
      return found;
    },
  };
}
