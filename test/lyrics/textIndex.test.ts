import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildTextIndex, getFields } from '../../packages/lyrics/src/dictionary/textIndex';
import { hasPrefix } from '../../packages/lyrics/src/dictionary/trie';

const key = fc.string({ unit: fc.constantFrom(...'あぢ空𠮟\0'), minLength: 1, maxLength: 5 });
// Enough keys to outgrow the trie's initial capacity.
const table = fc.dictionary(key, fc.array(fc.string()), { minKeys: 60, maxKeys: 120 });

test('an index returns the fields that it was built from', () => {
  fc.assert(
    fc.property(table, fieldsByKey => {
      const index = buildTextIndex(Object.entries(fieldsByKey));
      const actual = Object.keys(fieldsByKey).map(each => getFields(index, each));
      expect(actual).toEqual(Object.values(fieldsByKey));
    }),
  );
});

test.each(['空', '空色の', '海'])('the missing key %s has no fields', missingKey => {
  expect(getFields(buildTextIndex([['空色', ['そらいろ']]]), missingKey)).toEqual([]);
});

test('the trie has exactly the prefixes of its keys', () => {
  fc.assert(
    fc.property(table, key, (fieldsByKey, prefix) => {
      const { trie } = buildTextIndex(Object.entries(fieldsByKey));
      const expected = Object.keys(fieldsByKey).some(each => each.startsWith(prefix));
      expect(hasPrefix(trie, prefix)).toBe(expected);
    }),
  );
});
