import { buildTextIndex, type TextIndex } from '../../dictionary/textIndex';
import type { Candidate, Morpheme } from '../morpheme';
import { readConnectionCosts, readRecords } from './readIpadic';

/** The fields that many records share. */
type Category = Pick<Candidate, 'left' | 'right'> & Pick<Morpheme, 'tag' | 'conjugation' | 'form'>;

interface IpadicIndex {
  records: TextIndex;
  categories: Category[];
  connectionCosts: Int16Array;
}

/**
 * A record's fields: category index and cost as one UTF-16 unit each, reading, base and base
 * reading. The last two are empty where they equal the spelling and the reading.
 */
export const RECORD_SIZE = 4;

/** Makes a signed 16-bit cost unsigned. */
const COST_OFFSET = 0x8000;

function encodeRecord({ morpheme, cost }: Candidate, categoryIndex: number): string[] {
  const { spelling, reading, base, baseReading } = morpheme;
  return [
    String.fromCharCode(categoryIndex, cost + COST_OFFSET),
    reading,
    base === spelling ? '' : base,
    baseReading === reading ? '' : baseReading,
  ];
}

/** The record that starts at `index` in `fields`. */
export function decodeRecord(
  spelling: string,
  fields: string[],
  index: number,
  categories: Category[],
): Candidate {
  const numbers = fields[index] ?? '';
  const category = categories[numbers.charCodeAt(0)];
  if (!category) throw new Error(`The IPADIC index has no category for "${spelling}"`);
  const { left, right, tag, conjugation, form } = category;
  const reading = fields[index + 1] ?? '';
  const morpheme = {
    spelling,
    reading,
    base: fields[index + 2] || spelling,
    baseReading: fields[index + 3] || reading,
    tag,
    conjugation,
    form,
    entry: undefined,
    cache: undefined,
  };
  return { morpheme, left, right, cost: numbers.charCodeAt(1) - COST_OFFSET, surcharge: undefined };
}

export function buildIpadicIndex(): IpadicIndex {
  const categories: Category[] = [];
  const categoryIndexes = new Map<string, number>();

  function getCategoryIndex({ left, right, morpheme: { tag, conjugation, form } }: Candidate) {
    const key = `${left} ${right} ${tag} ${conjugation} ${form}`;
    const index = categoryIndexes.get(key) ?? categories.length;
    categoryIndexes.set(key, index);
    categories[index] ??= { left, right, tag, conjugation, form };
    return index;
  }

  function* encodeRecords(): Generator<[spelling: string, fields: string[]]> {
    for (const candidates of readRecords()) {
      const fields = candidates.flatMap(each => encodeRecord(each, getCategoryIndex(each)));
      yield [candidates[0]?.morpheme.spelling ?? '', fields];
    }
  }

  const records = buildTextIndex(encodeRecords());
  return { records, categories, connectionCosts: readConnectionCosts() };
}
