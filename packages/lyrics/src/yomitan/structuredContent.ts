import { isPlainObject } from 'es-toolkit';

/** A node of Yomitan's structured content, which is a small HTML tree written in JSON. */
export type Element = Record<string, unknown>;

export const isElement = (node: unknown): node is Element => isPlainObject(node);

/** What the dictionary says an element is for: glosses, synonyms, backlink. */
export const roleOf = ({ data }: Element) => (isElement(data) ? data.content : undefined);

/** The outermost elements that pass the test, in reading order. */
export function findElements(node: unknown, test: (element: Element) => boolean): Element[] {
  if (Array.isArray(node)) return node.flatMap(child => findElements(child, test));
  if (!isElement(node)) return [];
  return test(node) ? [node] : findElements(node.content, test);
}

export function textOf(node: unknown, skip?: (element: Element) => boolean): string {
  if (typeof node === 'string') return node;
  if (Array.isArray(node)) return node.map(child => textOf(child, skip)).join('');
  return isElement(node) && !skip?.(node) ? textOf(node.content ?? node.text, skip) : '';
}
