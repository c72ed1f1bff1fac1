import { stripVTControlCharacters } from 'node:util';

/** Only a workbook has date cells. */
export type Cell = string | Date;

export interface SheetRow {
  /** As the editor's own program counts it, from 1. */
  number: number;
  cells: Cell[];
}

/** What every kind of file is turned into before its columns are looked for. */
export interface Sheet {
  /** Only in a workbook of several sheets. */
  name?: string;
  /** Saved in an encoding such as CP949, which turns the letters it lacks into question marks. */
  isLossy?: boolean;
  rows: SheetRow[];
}

/** One line of NFC text, without the invisible marks that come along with a paste. */
export const tidyCell = (text: string) =>
  stripVTControlCharacters(text)
    .replace(/[\t\n\r\u00a0]+/g, ' ')
    .replace(/(?!\u200d)[\p{Cc}\p{Cf}]/gu, '')
    .trim()
    .normalize('NFC');
