import { createTrie, findNode, getValue, insertKey, setValue, type Trie } from './trie';

/** A trie in which exactly the nodes of `keys` have a value. */
export function buildStringSet(keys: Iterable<string>): Trie {
  const trie = createTrie();
  for (const key of keys) setValue(trie, insertKey(trie, key), 1);
  return trie;
}

export const hasString = (trie: Trie, key: string) => getValue(trie, findNode(trie, key)) !== 0;
