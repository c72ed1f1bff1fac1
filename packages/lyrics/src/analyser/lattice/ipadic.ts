import { getCachePath, loadCached } from '../../dictionary/cache';
import { getFields } from '../../dictionary/textIndex';
import { hasPrefix } from '../../dictionary/trie';
import type { Candidate } from '../morpheme';
import { buildIpadicIndex, decodeRecord, RECORD_SIZE } from './ipadicIndex';
import type { Source } from './vocabulary';

export interface Ipadic extends Source {
  /** The cost of class `left` after class `right`, at index `right * CLASS_COUNT + left`. */
  connectionCosts: Int16Array;
}

export const CLASS_COUNT = 1316;

/** IPADIC's numbers for the classes of words that do not inflect. */
export const CLASS = {
  edge: 0,
  interjection: 3,
  symbol: 5,
  opening: 6,
  closing: 7,
  period: 8,
  comma: 10,
  conjunction: 555,
  prefix: 560,
  adverb: 1281,
  particleAdverb: 1282,
  suruNoun: 1283,
  noun: 1285,
  naAdjective: 1287,
  name: 1288,
  numeral: 1295,
  suffix: 1298,
  counter: 1300,
  pronoun: 1306,
  adverbialNoun: 1314,
  adnominal: 1315,
};

export function loadIpadic(): Ipadic {
  const { records, categories, connectionCosts } = loadCached(
    getCachePath('ipadic', '@patdx/kuromoji'),
    buildIpadicIndex,
  );
  return {
    connectionCosts,
    hasPrefix: prefix => hasPrefix(records.trie, prefix),
    spelled(spelling) {
      const fields = getFields(records, spelling);
      const candidates: Candidate[] = [];
      for (let index = 0; index < fields.length; index += RECORD_SIZE)
        candidates.push(decodeRecord(spelling, fields, index, categories));
      return candidates;
    },
  };
}
