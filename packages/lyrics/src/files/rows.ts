import { zip } from 'es-toolkit/array/zip';
import { cleanText } from './cleanText';
import { isDebris, withoutOrnaments } from './debris';
import { headingOf } from './heading';
import { languageOf, splitSideBySide, type Language } from './languages';
import { checkRowCount } from './limits';
import type { Passage, PlacedLine } from './passages';

/** Text in one language: a sung line, its pronunciation or its translation. */
export type Row = PlacedLine & { language: Language };

/** Sung rows in a run, and the Korean rows that follow them. */
export interface Group {
  sung: Row[];
  korean: Row[];
}

const ROLE_PREFIX = /^[[(]?(?:원문|가사|일본어|발음|독음|해석|번역|한국어|뜻) ?[:：\])]\s*(?=\S)/;
const FOOTNOTE_MARK = /(?<=\S)\[\d{1,2}\]/g;
const FOOTNOTE = /^(?:[*※]|\[?\d{1,2}[)\]]).*[가-힣]/;
const BULLET = /^(?:[-=]?>|[→⇒▶↳└]|[-:=ㄴ] )\s*/;

export const isJapanese = (row: Row) => row.language === 'japanese';
export const isKorean = (row: Row) => row.language === 'korean';

/** "해석: …" credits a translator when it stands once, and labels a line when it recurs. */
function withoutRolePrefixes(lines: PlacedLine[]): PlacedLine[] {
  const prefixes = lines.map(({ text }) => ROLE_PREFIX.exec(text)?.[0]).filter(Boolean);
  if (prefixes.length < lines.length / 3 || new Set(prefixes).size === prefixes.length)
    return lines;
  return lines.map(line => ({ ...line, text: line.text.replace(ROLE_PREFIX, '') }));
}

function splitIntoRows(lines: PlacedLine[]): Row[] {
  return zip(lines, splitSideBySide(lines.map(({ text }) => text))).flatMap(([line, parts]) =>
    parts.flatMap(part => {
      const language = languageOf(part);
      const text = withoutOrnaments(part).replace(/\t+/g, ' ');
      if (text !== line.text && isDebris(text)) return [];
      return { ...line, language, text: language === 'korean' ? text.replace(BULLET, '') : text };
    }),
  );
}

/** A ※ that the original has too marks a refrain; otherwise it opens a translator's note. */
function withoutFootnotes(lines: PlacedLine[]): PlacedLine[] {
  let original = '';
  return lines.filter(({ text }) => {
    if (languageOf(text) !== 'korean') original = text;
    return !FOOTNOTE.test(text) || original.startsWith(text.charAt(0));
  });
}

/** The passages' text, one language to a row, without what is no part of the song. */
export function rowsOf(passages: Passage[]): Row[] {
  checkRowCount(passages.flat().length);
  const lines = passages.flatMap((passageLines, passage) =>
    passageLines.map(line => {
      // Entities may have spelled characters that the file's own cleaning could not see.
      const text = cleanText(line.text).replaceAll('\n', ' ').replace(FOOTNOTE_MARK, '');
      return { ...line, passage, text: text.trim() };
    }),
  );
  const unlabelled = withoutRolePrefixes(lines);
  const heading = headingOf(unlabelled);
  const body = unlabelled.filter(line => !heading.includes(line) && !isDebris(line.text));
  return splitIntoRows(withoutFootnotes(body));
}

export function groupsOf(rows: Row[]): Group[] {
  const groups: Group[] = [];
  for (const row of rows) {
    const group = groups.at(-1);
    if (isKorean(row)) group?.korean.push(row);
    else if (group?.korean.length === 0) group.sung.push(row);
    else groups.push({ sung: [row], korean: [] });
  }
  return groups;
}
