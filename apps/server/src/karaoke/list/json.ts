import { Refusal } from '@hansojeol/study';
import { isPlainObject, uniq } from 'es-toolkit';
import { parse } from 'lossless-json';
import { headerScore } from './columns';
import { tidyCell, type Sheet } from './sheet';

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
  return tidyCell(parts.join(','));
}

function parseJson(text: string): unknown {
  // One object to a line, as `karaoke check` prints them, is a list too.
  const list = `[${text.replace(/\}(?=[ \r]*\n\s*\{)/g, '},')}]`;
  try {
    return parse(list, null, digitsAsWritten => digitsAsWritten);
  } catch (cause) {
    const position = Number(/position (\d+)$/.exec(String(cause))?.[1] ?? 0);
    const line = list.slice(0, position).split('\n').length;
    throw new Refusal('invalid', `JSON이 ${line}번째 줄에서 끊겼거나 문법에 맞지 않아요.`, {
      cause,
    });
  }
}

/** Row 1 is the first song. */
export function jsonSheet(text: string): Sheet {
  const items = songsIn(parseJson(text), 0).map((song): Item => (isPlainObject(song) ? song : {}));
  const fields = uniq(items.flatMap(item => Object.keys(item))).slice(0, MOST_FIELDS);
  const records = [fields, ...items.map(item => fields.map(name => textOf(item[name])))];
  return { rows: records.map((cells, number) => ({ number, cells })) };
}
