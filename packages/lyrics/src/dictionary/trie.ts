/**
 * A trie over UTF-16 units with one integer value per node. It is stored in a typed array, because
 * a large `Map` of strings costs several cache misses per lookup and is slow to load from disk.
 */
export interface Trie {
  /** An open-addressing hash table of nodes, keyed by parent and unit. A node is its offset here. */
  table: Int32Array;
  nodeCount: number;
}

// The offsets of a node's fields.
const PARENT = 0;
const UNIT = 1;
const VALUE = 2;
/** A 32-bit Bloom filter of the children's units, so that most failed lookups probe nothing. */
const CHILD_FILTER = 3;
const NODE_SIZE = 4;

/** The result of a failed lookup. It has no children, and its value is 0. */
export const NO_NODE = 0;
export const ROOT_NODE = NODE_SIZE;

// The `PARENT` of an empty slot, and that of `NO_NODE` and `ROOT_NODE`.
const EMPTY = 0;
const RESERVED = -1;

const MAX_LOAD_FACTOR = 0.6;

function createTable(length: number): Int32Array {
  const table = new Int32Array(length);
  table[NO_NODE + PARENT] = RESERVED;
  table[ROOT_NODE + PARENT] = RESERVED;
  return table;
}

/** The table holds `expectedNodeCount` nodes before it first grows. */
export function createTrie(expectedNodeCount = 0): Trie {
  // A power of two, so that a bit mask selects the slot.
  const capacity = 2 ** Math.ceil(Math.log2(Math.max(expectedNodeCount / MAX_LOAD_FACTOR, 64)));
  return { table: createTable(capacity * NODE_SIZE), nodeCount: 2 };
}

const getFilterBit = (unit: number) => 1 << (unit % 32);

/** The slot that holds the child, or the empty slot where it belongs. */
function findSlot(table: Int32Array, parent: number, unit: number): number {
  const mask = table.length - NODE_SIZE;
  const hash = Math.imul(Math.imul(parent, 0x85ebca6b) ^ unit, 0x9e3779b1) >>> Math.clz32(mask);
  for (let slot = hash & mask; ; slot = (slot + NODE_SIZE) & mask) {
    const slotParent = table[slot + PARENT];
    if (slotParent === EMPTY || (slotParent === parent && table[slot + UNIT] === unit)) return slot;
  }
}

function writeChild(table: Int32Array, parent: number, unit: number): number {
  const child = findSlot(table, parent, unit);
  table[child + PARENT] = parent;
  table[child + UNIT] = unit;
  table[parent + CHILD_FILTER] = (table[parent + CHILD_FILTER] ?? 0) | getFilterBit(unit);
  return child;
}

/** Copies `node` and its ancestors from `source`, and returns its offset in `target`. */
function copyNode(source: Int32Array, target: Int32Array, node: number): number {
  const parent = source[node + PARENT] ?? RESERVED;
  const copy =
    parent === RESERVED
      ? node
      : writeChild(target, copyNode(source, target, parent), source[node + UNIT] ?? 0);
  target[copy + VALUE] = source[node + VALUE] ?? 0;
  return copy;
}

/**
 * `parent` must not have a child for `unit` yet. The table may grow, which invalidates every node
 * that was returned earlier.
 */
export function addChild(trie: Trie, parent: number, unit: number): number {
  const { table } = trie;
  trie.nodeCount++;
  if (trie.nodeCount * NODE_SIZE <= table.length * MAX_LOAD_FACTOR)
    return writeChild(table, parent, unit);
  trie.table = createTable(2 * table.length);
  for (let node = ROOT_NODE; node < table.length; node += NODE_SIZE)
    if (table[node + PARENT] !== EMPTY) copyNode(table, trie.table, node);
  return writeChild(trie.table, copyNode(table, trie.table, parent), unit);
}

export function findChild({ table }: Trie, parent: number, unit: number): number {
  if (!((table[parent + CHILD_FILTER] ?? 0) & getFilterBit(unit))) return NO_NODE;
  const slot = findSlot(table, parent, unit);
  return table[slot + PARENT] === EMPTY ? NO_NODE : slot;
}

/** The node of `key`, which exists if any inserted key starts with `key`. */
export function findNode(trie: Trie, key: string): number {
  let node = ROOT_NODE;
  for (let index = 0; index < key.length && node !== NO_NODE; index++)
    node = findChild(trie, node, key.charCodeAt(index));
  return node;
}

export const hasPrefix = (trie: Trie, prefix: string) => findNode(trie, prefix) !== NO_NODE;

/** Returns the node of `key`, whether it is new or not. Invalidates nodes as `addChild` does. */
export function insertKey(trie: Trie, key: string): number {
  let node = ROOT_NODE;
  for (let index = 0; index < key.length; index++) {
    const unit = key.charCodeAt(index);
    const child = findChild(trie, node, unit);
    node = child === NO_NODE ? addChild(trie, node, unit) : child;
  }
  return node;
}

export function getKey({ table }: Trie, lastNode: number): string {
  let key = '';
  for (let node = lastNode; node !== ROOT_NODE; node = table[node + PARENT] ?? ROOT_NODE)
    key = String.fromCharCode(table[node + UNIT] ?? 0) + key;
  return key;
}

/** 0 until it is set. */
export const getValue = ({ table }: Trie, node: number): number => table[node + VALUE] ?? 0;

export function setValue({ table }: Trie, node: number, value: number): void {
  table[node + VALUE] = value;
}
