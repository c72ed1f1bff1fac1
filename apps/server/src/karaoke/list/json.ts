import { isPlainObject, uniq } from 'es-toolkit';
import { normalizeText } from '../../normalizeText';
import { parseJson } from '../../parseJson';
import { headerScore } from './columns';
import type { Sheet } from './sheet';

const MOST_NESTING = 6;
const MOST_FIELDS = 100;

type Item = Record<string, unknown>;

const isSong = (value: unknown) => isPlainObject(value) && headerScore(Object.keys(value)) >= 2;

/** TJ wraps its songs in `resultData.items`, beside other lists; others send a bare array. */
function songsIn(value: unknown, depth: number): unknown[] {
  if (typeof value !== 'object' || value === null || depth > MOST_NESTING) return [];
  if (Array.isArray(value) && value.some(isSong)) return value;
  const inner = Object.values(value).flatMap(child => songsIn(child, depth + 1));
  return inner.length === 0 && isSong(value) ? [value] : inner;
}

function textOf(value: unknown): string {
  const parts = [value].flat().filter(part => typeof part === 'string');
  return normalizeText(parts.join(','));
}

/** Also accepts JSON Lines, which `karaoke check` prints. Numbers stay strings, as written. */
const parseDocuments = (text: string) =>
  parseJson(`[${text.replace(/\}(?=[ \r]*\n\s*\{)/g, '},')}]`, String);

/** Row 1 is the first song. */
export function jsonSheet(text: string): Sheet {
  const items = songsIn(parseDocuments(text), 0).map((song): Item =>
    isPlainObject(song) ? song : {},
  );
  const fields = uniq(items.flatMap(item => Object.keys(item))).slice(0, MOST_FIELDS);
  const records = [fields, ...items.map(item => fields.map(name => textOf(item[name])))];
  return { rows: records.map((cells, number) => ({ number, cells })) };
}
