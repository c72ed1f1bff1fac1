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
