import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { TokenizerBuilder } from '@patdx/kuromoji';
import { hasKanji, toHiragana } from '../../japanese';
import { GAP, type Candidate, type Morpheme } from '../morpheme';
import type { Source } from './vocabulary';

/** The only module that knows kuromoji's dictionary objects, which is why its version is pinned. */
export interface Ipadic extends Source {
  /** The price of one class of morpheme following another. */
  connection(right: number, left: number): number;
}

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

/** Unzips straight into one buffer; kuromoji's own loader holds three copies of each file. */
async function loadArrayBuffer(name: string): Promise<ArrayBufferLike> {
  // Unknown words are handled by our own rules.
  if (name.startsWith('unk')) return new ArrayBuffer(0);
  const main = createRequire(import.meta.url).resolve('@patdx/kuromoji');
  const zipped = await readFile(join(main, '../../dict', name));
  const size = zipped.readUInt32LE(zipped.length - 4);
  // A larger chunk would leave uninitialised bytes at the end, which kuromoji reads as records.
  return gunzipSync(zipped, { chunkSize: size }).buffer;
}

function baseReadingOf(spelling: string, reading: string, base: string, conjugation: string) {
  if (!hasKanji(base)) return toHiragana(base);
  let shared = 0;
  while (shared < base.length && spelling[shared] === base[shared]) shared++;
  const stem = reading.slice(0, reading.length - (spelling.length - shared));
  const regular = stem + base.slice(shared);
  return conjugation.startsWith('カ変') ? regular.replace(/.る$/, 'くる') : regular;
}

const FEATURES =
  /^([^,]*),([^,]*(?:,[^,*]+){0,2})(?:,[^,]*){1,3}?,\*?([^,]*),\*?([^,]*),([^,]*),([^,]*),[^,]*$/;

function parse(features: string): Morpheme {
  const [, spelling = '', tag = GAP, conjugation = '', form = '', base = '', katakana = ''] =
    FEATURES.exec(features) ?? [];
  const reading = toHiragana(hasKanji(spelling) ? katakana : spelling);
  const baseReading = baseReadingOf(spelling, reading, base, conjugation);
  return { spelling, reading, base, baseReading, tag, conjugation, form, entry: undefined };
}

export async function loadIpadic(): Promise<Ipadic> {
  const tokenizer = await new TokenizerBuilder({ loader: { loadArrayBuffer } }).build();
  const { trie, token_info_dictionary: words } = tokenizer.viterbi_builder;
  const costs = tokenizer.viterbi_searcher.connection_costs;

  const features = Buffer.from(words.pos_buffer.buffer.buffer);
  const featuresAt = (at: number) => features.toString('utf8', at, features.indexOf(0, at));
  const candidateAt = (offset: number): Candidate => ({
    morpheme: parse(featuresAt(words.dictionary.getInt(offset + 6))),
    left: words.dictionary.getShort(offset),
    right: words.dictionary.getShort(offset + 2),
    cost: words.dictionary.getShort(offset + 4),
  });

  return {
    hasPrefix: prefix =>
      Buffer.from(prefix).reduce(
        (node, byte) => (node < 0 ? node : trie.traverse(node, byte)),
        0,
      ) >= 0,
    spelled: spelling => (words.target_map[trie.lookup(spelling)] ?? []).map(candidateAt),
    connection: (right, left) => costs.get(right, left),
  };
}
