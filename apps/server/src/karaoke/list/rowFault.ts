const SHOWN_LENGTH = 30;

/** What is wrong with one row. The reader adds where the row is and goes on to the next. */
export class RowFault extends Error {}

export function quoted(value: string): string {
  const shown = [...value.slice(0, 2 * SHOWN_LENGTH)].slice(0, SHOWN_LENGTH).join('');
  return `'${shown}${shown === value ? '' : '…'}'`;
}
