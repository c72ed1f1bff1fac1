import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseEnv } from 'node:util';
import { DOMParser } from '@xmldom/xmldom';

export const APP_ID = 'app.hansojeol';

/** Paths in these tests start at apps/mobile. */
export const locate = (...parts: string[]) =>
  resolve(import.meta.dirname, '../../apps/mobile', ...parts);

export const read = (...parts: string[]) => readFileSync(locate(...parts), 'utf8');

export function readXml(...parts: string[]) {
  const errorHandler = (_level: string, message: string) => {
    throw new Error(`${locate(...parts)}: ${message}`);
  };
  return new DOMParser({ errorHandler }).parseFromString(read(...parts), 'text/xml');
}

export const elements = (parent: Document | Element, tag: string) =>
  Array.from(parent.getElementsByTagName(tag));

export const attributes = (element: Element) =>
  Object.fromEntries(Array.from(element.attributes, ({ localName, value }) => [localName, value]));

export const captures = (text: string, pattern: RegExp) =>
  Array.from(text.matchAll(pattern), match => match[1]);

export const app = JSON.parse(read('app.json'));
export const { version } = JSON.parse(read('package.json'));
export const settingNames = Object.keys(parseEnv(read('.env.example')));
