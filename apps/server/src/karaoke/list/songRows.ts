import type { LocalDate } from '@hansojeol/study';
import type { Columns } from './columns';
import { asMonth, isDateCell } from './dates';
import { isRemark, textIn } from './readRow';
import type { Section } from './sections';
import type { Cell, SheetRow } from './sheet';

/** The rows that are not remarks, each with its own date cell or else the date heading above it. */
export function selectSongRows(
  { header, body }: Section,
  columns: Columns,
  defaultDate?: LocalDate,
) {
  const isMonthColumn = /월$|month/i.test(textIn(header.cells, columns.date));
  const songRows: (SheetRow & { dateCell: Cell })[] = [];
  let headingDate: Cell = '';
  for (const row of body) {
    if (isRemark(row.cells, columns)) {
      const heading = row.cells.find(cell => /[\p{L}\p{N}]/u.test(String(cell)));
      if (heading) headingDate = isDateCell(heading, defaultDate) ? heading : '';
    } else {
      const cell = row.cells[columns.date ?? -1] || headingDate;
      songRows.push({ ...row, dateCell: isMonthColumn && defaultDate ? asMonth(cell) : cell });
    }
  }
  return songRows;
}
