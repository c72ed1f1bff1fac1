import { createTrie, findNode, getValue, insertKey, setValue, type Trie } from './trie';

/** A read-only map from a key to a list of strings, which loads without parsing. */
export interface TextIndex {
  /** A key's value is the offset of its row in `rows`. */
  trie: Trie;
  /** Per row, the field count and then each field after its length. A number is one UTF-16 unit. */
  rows: string;
}

const encodeRow = (fields: string[]) =>
  [
    String.fromCharCode(fields.length),
    ...fields.map(field => String.fromCharCode(field.length) + field),
  ].join('');

/** Each key may occur only once in `entries`. */
export function buildTextIndex(entries: Iterable<[key: string, fields: string[]]>): TextIndex {
  const trie = createTrie();
  // A missing key has the value 0, so the row at offset 0 is empty.
  const rows = [encodeRow([])];
  let offset = 1;
  for (const [key, fields] of entries) {
    const row = encodeRow(fields);
    setValue(trie, insertKey(trie, key), offset);
    rows.push(row);
    offset += row.length;
  }
  return { trie, rows: rows.join('') };
}

/** Empty if the index lacks `key`. */
export function getFields({ trie, rows }: TextIndex, key: string): string[] {
  let offset = getValue(trie, findNode(trie, key));
  const fields = new Array<string>(rows.charCodeAt(offset++));
  for (let index = 0; index < fields.length; index++) {
    const length = rows.charCodeAt(offset++);
    fields[index] = rows.slice(offset, offset + length);
    offset += length;
  }
  return fields;
}
