import { findElements, isElement, roleOf, textOf, type Element } from './structuredContent';

/** Entries that only point at another word: "…의 어간의 하나", "…의 한자 표기". */
const STUB =
  /(?:어간의 하나|의 (?:(?:한자|가나|히라가나|가타카나|다른) 표기|구자체|활용형|연용형))$/;

const isAside = (element: Element) =>
  ['details', 'ol', 'ul', 'rt', 'rp'].some(tag => tag === element.tag) ||
  roleOf(element) === 'tags';

const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/** An English or Japanese gloss may quote a Korean word too. */
function isKorean(gloss: string): boolean {
  const main = gloss.replace(/\([^()]*\)/g, '');
  return count(main, /[가-힣]/g) > count(main, /\p{L}/gu) / 2;
}

function sensesOf(item: unknown): string[] {
  if (Array.isArray(item)) return [];
  if (!isElement(item) || item.type !== 'structured-content') return [textOf(item)];
  const lists = findElements(item, element => roleOf(element) === 'glosses');
  return findElements(lists, ({ tag }) => tag === 'li').map(sense => textOf(sense, isAside));
}

/** The Korean senses in a Japanese word's glossary. Arrays in it are redirects, and have none. */
export const koreanSenses = (glossary: unknown[]): string[] =>
  glossary
    .flatMap(sensesOf)
    .map(sense => sense.normalize('NFC').trim().replace(/\.$/, ''))
    .filter(sense => isKorean(sense) && !STUB.test(sense));
