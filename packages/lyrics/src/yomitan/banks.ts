import { Refusal } from '@hansojeol/study';
import type { PackedJson } from './archive';
import { invertEntry } from './krdict';
import { isElement } from './structuredContent';
import { LEVELS, type Finding } from './suggestions';
import { koreanSenses } from './wiktionary';

/** Gives undefined for a row that has not the shape which Yomitan prescribes. */
type RowReader = (row: unknown[]) => Finding[] | undefined;

const readTermRow: RowReader = ([term, reading, tags, , , glossary]) => {
  if (typeof term !== 'string' || typeof reading !== 'string' || !Array.isArray(glossary)) {
    return undefined;
  }
  const headword = reading || term;
  return /\p{sc=Hangul}/u.test(headword)
    ? invertEntry(headword, typeof tags === 'string' ? tags : '', glossary)
    : koreanSenses(glossary).map(meaningKo => ({ term, reading, meaningKo }));
};

/** JLPT lists pose as frequency lists whose displayed frequency is the level. */
const readMetaRow: RowReader = ([term, mode, data]) => {
  if (typeof term !== 'string' || typeof mode !== 'string') return undefined;
  const { reading, frequency = data } = isElement(data) ? data : {};
  const shown = isElement(frequency) ? frequency.displayValue : frequency;
  const jlpt = LEVELS.find(level => level === shown);
  return jlpt ? [{ term, reading: typeof reading === 'string' ? reading : '', jlpt }] : [];
};

export function readBank({ name, read }: PackedJson): Finding[] {
  const malformed = (part: string) =>
    new Refusal('invalid', `사전 안의 ${name} ${part} Yomitan 형식에 맞지 않아요.`);
  const readRow = name.startsWith('term_meta') ? readMetaRow : readTermRow;
  const rows = read();
  if (!Array.isArray(rows)) throw malformed('파일이');
  return rows.flatMap((row: unknown, index) => {
    const findings = Array.isArray(row) && readRow(row);
    if (!findings) throw malformed(`파일 ${index + 1}번째 항목이`);
    return findings;
  });
}
