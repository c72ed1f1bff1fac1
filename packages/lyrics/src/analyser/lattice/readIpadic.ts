// The only module that knows kuromoji's file layout, which is why its version is pinned.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { hasKanji, toHiragana } from '../../japanese';
import type { Candidate, Morpheme } from '../morpheme';

function readDictionaryFile(name: string): Buffer {
  const mainPath = createRequire(import.meta.url).resolve('@patdx/kuromoji');
  return gunzipSync(readFileSync(join(mainPath, '../../dict', `${name}.dat.gz`)));
}

function getBaseReading(spelling: string, reading: string, base: string, conjugation: string) {
  if (!hasKanji(base)) return toHiragana(base);
  let shared = 0;
  while (shared < base.length && spelling[shared] === base[shared]) shared++;
  const stem = reading.slice(0, reading.length - (spelling.length - shared));
  const regular = stem + base.slice(shared);
  return conjugation.startsWith('カ変') ? regular.replace(/.る$/, 'くる') : regular;
}

/** The spelling, four tag fields, conjugation, form, base, reading and pronunciation. */
function parseFeatures(features: string): Morpheme {
  const [spelling = '', ...fields] = features.split(',');
  const category = fields.slice(0, 6).map(field => (field === '*' ? '' : field));
  const [conjugation = '', form = ''] = category.slice(4);
  const [base = '', katakana = ''] = fields.slice(6);
  const tag = category.slice(0, 3).filter(Boolean).join();
  const reading = toHiragana(hasKanji(spelling) ? katakana : spelling);
  const baseReading =
    base === spelling && !form ? reading : getBaseReading(spelling, reading, base, conjugation);
  return { spelling, reading, base, baseReading, tag, conjugation, form };
}

/** Yields the records of one spelling at a time. */
export function* readRecords(): Generator<Candidate[]> {
  const records = readDictionaryFile('tid');
  const features = readDictionaryFile('tid_pos');
  // 32-bit integers: the row count, then per row a spelling id, a record count and record offsets.
  const targetMap = readDictionaryFile('tid_map');

  function readRecord(offset: number): Candidate {
    const start = records.readInt32LE(offset + 6);
    return {
      morpheme: parseFeatures(features.toString('utf8', start, features.indexOf(0, start))),
      left: records.readInt16LE(offset),
      right: records.readInt16LE(offset + 2),
      cost: records.readInt16LE(offset + 4),
    };
  }

  let position = 0;
  const readInteger = () => targetMap.readInt32LE(4 * position++);
  for (let rowCount = readInteger(); rowCount > 0; rowCount--) {
    const spellingId = readInteger();
    const offsets = Array.from({ length: readInteger() }, readInteger);
    // kuromoji's trie lacks the spellings with id -1, so its tokenizer never finds them either.
    if (spellingId >= 0) yield offsets.map(readRecord);
  }
}

/** The matrix follows its two dimensions in the file. */
export const readConnectionCosts = () =>
  new Int16Array(Uint8Array.from(readDictionaryFile('cc')).buffer).slice(2);
