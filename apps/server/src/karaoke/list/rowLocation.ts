export interface RowLocation {
  /** Only in a workbook of several sheets. */
  sheet?: string;
  row: number;
}

export const formatRowLocation = ({ sheet, row }: RowLocation) =>
  sheet ? `'${sheet}' 시트 ${row}행` : `${row}행`;
