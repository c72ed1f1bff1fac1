import { getCachePath, loadCached } from './cache';
import { readJmdict } from './readJmdict';
import { buildStringSet, hasString } from './stringSet';
import { buildTextIndex, getFields } from './textIndex';
import { hasPrefix } from './trie';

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

/** Every prefix of `spelling` that hiragana follows. */
const listStems = (spelling: string) =>
  Array.from(spelling.matchAll(/[ぁ-ゖゝゞ]/g), ({ index }) => spelling.slice(0, index));

function buildIndex() {
  const entries = [...readJmdict()];
  return {
    words: buildTextIndex(entries),
    stems: buildStringSet(entries.flatMap(([spelling]) => listStems(spelling))),
  };
}

export function loadDictionary(): Dictionary {
  const { words, stems } = loadCached(getCachePath('jmdict', 'kanji-data'), buildIndex);
  return {
    hasPrefix: prefix => hasPrefix(words.trie, prefix),
    hasOkurigana: stem => hasString(stems, stem),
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
