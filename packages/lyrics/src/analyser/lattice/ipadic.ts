import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { SONG_LIMITS } from '@hansojeol/study';
import { TokenizerBuilder } from '@patdx/kuromoji';
import { memoize } from 'es-toolkit';
import { hasKanji, toHiragana } from '../../japanese';
import type { Candidate, Morpheme } from '../morpheme';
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

/** Inflates on the thread pool into one buffer; kuromoji's own loader holds three copies. */
async function readDictionaryFile(name: string): Promise<ArrayBufferLike> {
  const main = createRequire(import.meta.url).resolve('@patdx/kuromoji');
  const zipped = readFileSync(join(main, '../../dict', name));
  // A larger chunk would leave uninitialised bytes at the end, which would be read as records.
  const chunkSize = zipped.readUInt32LE(zipped.length - 4);
  return (await promisify(gunzip)(zipped, { chunkSize })).buffer;
}

const TARGET_MAP_FILE = 'tid_map.dat.gz';

/** Unknown words are handled by our own rules, and the target map by `indexTargetMap`. */
const loadArrayBuffer = async (name: string) =>
  name.startsWith('unk') || name === TARGET_MAP_FILE
    ? new ArrayBuffer(0)
    : readDictionaryFile(name);

/**
 * Maps a spelling's id to its records' offsets. The file holds a count, then rows of id, length
 * and offsets. It is indexed in place, because kuromoji would allocate 325,000 arrays for it.
 */
function indexTargetMap(rows: Int32Array): (spellingId: number) => Int32Array {
  const rowStarts = new Int32Array(rows.length / 2);
  for (let remaining = rows[0] ?? 0, index = 1; remaining > 0; remaining--) {
    rowStarts[rows[index] ?? 0] = index + 2;
    index += 2 + (rows[index + 1] ?? 0);
  }
  return spellingId => {
    const start = rowStarts[spellingId] ?? 0;
    return rows.subarray(start, start + (rows[start - 1] ?? 0));
  };
}

function baseReadingOf(spelling: string, reading: string, base: string, conjugation: string) {
  if (!hasKanji(base)) return toHiragana(base);
  let shared = 0;
  while (shared < base.length && spelling[shared] === base[shared]) shared++;
  const stem = reading.slice(0, reading.length - (spelling.length - shared));
  const regular = stem + base.slice(shared);
  return conjugation.startsWith('カ変') ? regular.replace(/.る$/, 'くる') : regular;
}

/** Memoised, so that all morphemes of a category share its strings. */
const parseCategory = memoize((fields: string) => {
  const values = fields.split(',').map(value => (value === '*' ? '' : value));
  const [conjugation = '', form = ''] = values.slice(4);
  return { tag: values.slice(0, 3).filter(Boolean).join(), conjugation, form };
});

/** A record's features after its spelling: six category fields, base, reading, pronunciation. */
function parseFeatures(spelling: string, features: string): Morpheme {
  const readingEnd = features.lastIndexOf(',');
  const baseEnd = features.lastIndexOf(',', readingEnd - 1);
  const categoryEnd = features.lastIndexOf(',', baseEnd - 1);
  const { tag, conjugation, form } = parseCategory(features.slice(0, categoryEnd));
  const base = features.slice(categoryEnd + 1, baseEnd);
  const reading = toHiragana(
    hasKanji(spelling) ? features.slice(baseEnd + 1, readingEnd) : spelling,
  );
  const baseReading =
    base === spelling && !form ? reading : baseReadingOf(spelling, reading, base, conjugation);
  return {
    spelling,
    reading,
    base,
    baseReading,
    tag,
    conjugation,
    form,
    entry: undefined,
    cache: undefined,
  };
}

const NOT_FOUND = -1;

export async function loadIpadic(): Promise<Ipadic> {
  const [tokenizer, targetMap] = await Promise.all([
    new TokenizerBuilder({ loader: { loadArrayBuffer } }).build(),
    readDictionaryFile(TARGET_MAP_FILE),
  ]);
  const { trie, token_info_dictionary: records } = tokenizer.viterbi_builder;
  const costs = tokenizer.viterbi_searcher.connection_costs;
  const getRecordOffsets = indexTargetMap(new Int32Array(targetMap));
  const features = Buffer.from(records.pos_buffer.buffer.buffer);
  const trieBases: Int32Array = trie.bc.getBaseBuffer();
  const utf8 = Buffer.alloc(3 * SONG_LIMITS.lineLength);

  function findNode(prefix: string): number {
    const byteLength = utf8.write(prefix);
    let node = 0;
    for (let index = 0; index < byteLength && node !== NOT_FOUND; index++)
      node = trie.traverse(node, utf8[index] ?? 0);
    return node;
  }

  function readCandidate(spelling: string, offset: number): Candidate {
    const start = records.dictionary.getInt(offset + 6) + Buffer.byteLength(spelling) + 1;
    return {
      morpheme: parseFeatures(
        spelling,
        features.toString('utf8', start, features.indexOf(0, start)),
      ),
      left: records.dictionary.getShort(offset),
      right: records.dictionary.getShort(offset + 2),
      cost: records.dictionary.getShort(offset + 4),
      surcharge: undefined,
    };
  }

  return {
    hasPrefix: prefix => findNode(prefix) !== NOT_FOUND,
    spelled(spelling) {
      // As `trie.lookup`, without its buffer allocation: NUL ends a key, and the leaf holds its id.
      const node = findNode(spelling);
      const leaf = node === NOT_FOUND ? node : trie.traverse(node, 0);
      const candidates: Candidate[] = [];
      if (leaf === NOT_FOUND) return candidates;
      for (const offset of getRecordOffsets(-(trieBases[leaf] ?? 0) - 1))
        candidates.push(readCandidate(spelling, offset));
      return candidates;
    },
    connection: (right, left) => costs.get(right, left),
  };
}
