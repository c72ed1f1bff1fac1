import { headerScore } from './columns';
import { songNumberIn } from './readRow';
import type { Sheet, SheetRow } from './sheet';

/** A header and the rows under it. Pages pasted one after another each bring their own. */
export interface Section {
  sheet?: string;
  isLossy?: boolean;
  header: SheetRow;
  body: SheetRow[];
}

const hasNumber = ({ cells }: SheetRow) => cells.some(cell => songNumberIn(String(cell)));

const isHeader = (row: SheetRow) => !hasNumber(row) && headerScore(row.cells) >= 2;

/** A number as long as the chains' own, beside at least two names. */
const looksLikeSong = ({ cells }: SheetRow) =>
  cells.some(cell => /^\d{5}$/.test(String(cell))) &&
  cells.filter(cell => typeof cell === 'string' && /\p{L}/u.test(cell)).length >= 2;

/** Title rows are dropped. Songs above any header get an empty one, which is then reported. */
export function sectionsOf({ name, isLossy, rows }: Sheet): Section[] {
  const sections: Section[] = [];
  for (const row of rows) {
    const current = sections.at(-1);
    if (isHeader(row)) sections.push({ header: row, body: [] });
    else if (current) current.body.push(row);
    else if (looksLikeSong(row)) {
      sections.push({ header: { number: row.number, cells: [] }, body: [row] });
    }
  }
  return sections.map(section => ({ ...section, sheet: name, isLossy }));
}
