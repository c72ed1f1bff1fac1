/**
 * A trie over UTF-16 units with one integer value per node. It is stored in typed arrays, because
 * a large `Map` of strings costs several cache misses per lookup and cannot be loaded from disk.
 */
export interface Trie {
  /** `NODE_SIZE` integers per node: its parent, its unit, its value and its child filter. */
  nodes: Int32Array;
  /** An open-addressing hash table from a parent and a unit to the child node. */
  buckets: Int32Array;
  nodeCount: number;
}

/** The result of a failed lookup. It has no children, and its value is 0. */
export const NO_NODE = 0;
export const ROOT_NODE = 1;

const PARENT = 0;
const UNIT = 1;
const VALUE = 2;
/** A 32-bit Bloom filter of the children's units, so that most failed lookups read no bucket. */
const CHILD_FILTER = 3;
const NODE_SIZE = 4;

const getFilterBit = (unit: number) => 1 << (unit % 32);

/** Both are powers of two, so that a bit mask selects the bucket. */
const INITIAL_CAPACITY = 64;
const BUCKETS_PER_NODE = 2;

export const createTrie = (): Trie => ({
  nodes: new Int32Array(INITIAL_CAPACITY * NODE_SIZE),
  buckets: new Int32Array(INITIAL_CAPACITY * BUCKETS_PER_NODE),
  nodeCount: ROOT_NODE + 1,
});

export const getParent = ({ nodes }: Trie, node: number): number =>
  nodes[node * NODE_SIZE + PARENT] ?? NO_NODE;

export const getUnit = ({ nodes }: Trie, node: number): number =>
  nodes[node * NODE_SIZE + UNIT] ?? 0;

/** The bucket that holds the child, or the empty bucket where it belongs. */
function findBucket({ nodes, buckets }: Trie, parent: number, unit: number): number {
  const mask = buckets.length - 1;
  const hash = Math.imul(Math.imul(parent, 0x85ebca6b) ^ unit, 0x9e3779b1) >>> Math.clz32(mask);
  for (let bucket = hash; ; bucket = (bucket + 1) & mask) {
    const node = buckets[bucket] ?? NO_NODE;
    if (node === NO_NODE) return bucket;
    const offset = node * NODE_SIZE;
    if (nodes[offset + PARENT] === parent && nodes[offset + UNIT] === unit) return bucket;
  }
}

function doubleCapacity(trie: Trie): void {
  const { nodes, buckets, nodeCount } = trie;
  trie.nodes = new Int32Array(2 * nodes.length);
  trie.nodes.set(nodes);
  trie.buckets = new Int32Array(2 * buckets.length);
  for (let node = ROOT_NODE + 1; node < nodeCount; node++)
    trie.buckets[findBucket(trie, getParent(trie, node), getUnit(trie, node))] = node;
}

export function findChild(trie: Trie, parent: number, unit: number): number {
  const filter = trie.nodes[parent * NODE_SIZE + CHILD_FILTER] ?? 0;
  if (!(filter & getFilterBit(unit))) return NO_NODE;
  return trie.buckets[findBucket(trie, parent, unit)] ?? NO_NODE;
}

/** `parent` must not have a child for `unit` yet. */
export function addChild(trie: Trie, parent: number, unit: number): number {
  if (trie.nodeCount * NODE_SIZE === trie.nodes.length) doubleCapacity(trie);
  const child = trie.nodeCount++;
  trie.nodes[child * NODE_SIZE + PARENT] = parent;
  trie.nodes[child * NODE_SIZE + UNIT] = unit;
  const filterOffset = parent * NODE_SIZE + CHILD_FILTER;
  trie.nodes[filterOffset] = (trie.nodes[filterOffset] ?? 0) | getFilterBit(unit);
  trie.buckets[findBucket(trie, parent, unit)] = child;
  return child;
}

/** The node of `key`, which exists if any inserted key starts with `key`. */
export function findNode(trie: Trie, key: string): number {
  let node = ROOT_NODE;
  for (let index = 0; index < key.length && node !== NO_NODE; index++)
    node = findChild(trie, node, key.charCodeAt(index));
  return node;
}

export const hasPrefix = (trie: Trie, prefix: string) => findNode(trie, prefix) !== NO_NODE;

/** Returns the node of `key`, whether it is new or not. */
export function insertKey(trie: Trie, key: string): number {
  let node = ROOT_NODE;
  for (let index = 0; index < key.length; index++) {
    const unit = key.charCodeAt(index);
    const child = findChild(trie, node, unit);
    node = child === NO_NODE ? addChild(trie, node, unit) : child;
  }
  return node;
}

export const getKey = (trie: Trie, node: number): string =>
  node === ROOT_NODE
    ? ''
    : getKey(trie, getParent(trie, node)) + String.fromCharCode(getUnit(trie, node));

/** 0 until it is set. */
export const getValue = ({ nodes }: Trie, node: number): number =>
  nodes[node * NODE_SIZE + VALUE] ?? 0;

export function setValue({ nodes }: Trie, node: number, value: number): void {
  nodes[node * NODE_SIZE + VALUE] = value;
}
