import { groupBy } from 'es-toolkit/array/groupBy';

/**
 * One pattern that matches wherever any of `patterns` does, factored by first character for speed.
 * Each pattern must start with ^ or a space and have no top-level alternation.
 */
export function combinePatterns(patterns: RegExp[]): RegExp {
  const groups = Object.entries(groupBy(patterns, ({ source }) => source.charAt(0)));
  const alternatives = groups.map(
    ([first, group]) => `${first}(?:${group.map(({ source }) => source.slice(1)).join('|')})`,
  );
  return new RegExp(alternatives.join('|'), patterns.some(({ unicode }) => unicode) ? 'u' : '');
}
