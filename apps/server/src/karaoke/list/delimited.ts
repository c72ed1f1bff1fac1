import { Refusal } from '@hansojeol/study';
import { CsvError, parse } from 'csv-parse/sync';
import { maxBy, trimEnd } from 'es-toolkit';
import { normalizeText } from '../../normalizeText';
import { headerScore } from './columns';
import { checkListLength } from './limits';
import type { Sheet } from './sheet';

const DELIMITERS = [',', '\t', ';', '|', '，'] as const;
const HEADER_WITHIN_LINES = 50;
/** How exporters keep Excel from reading text as a number or a formula: ="0123", '=LOVE. */
const TEXT_GUARD = /^="(.*)"$|^'(?=[=+@-]|\d+$)/;

/** The header tells the separator, which also makes Excel's `sep=` line one more title row. */
function delimiterOf(text: string): string {
  const lines = text.split(/[\r\n]+/, HEADER_WITHIN_LINES);
  return maxBy(DELIMITERS, delimiter =>
    Math.max(...lines.map(line => headerScore(line.split(delimiter, 100)))),
  );
}

const unclosedQuote = (row: number) =>
  new Refusal('invalid', `${row}행: 큰따옴표가 닫히지 않았어요.`);

function recordsOf(text: string, delimiter: string): string[][] {
  const spaceBeforeQuoted = new RegExp(
    `(?<=[${delimiter}]) +(?="[^"\\n]*" *(?:[${delimiter}]|$))`,
    'gm',
  );
  try {
    return parse(text.replace(spaceBeforeQuoted, ''), {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      // Text pasted from a page quotes nothing: 明日は来るから ("ONE PIECE"ED).
      relax_quotes: true,
    });
  } catch (error) {
    throw error instanceof CsvError ? unclosedQuote(Number(error.records) + 1) : error;
  }
}

export function delimitedSheet(text: string): Sheet {
  const delimiter = delimiterOf(text);
  // Excel saves every row that was ever formatted, which can be a million empty ones.
  const filled = trimEnd(text, [delimiter, '\r', '\n']);
  checkListLength(filled.split(/\r\n?|\n/).length);
  const rows = recordsOf(filled, delimiter).map((record, index) => {
    // A stray quotation mark that a later one closes makes one cell of the rows between them.
    const holdsRows = (cell: string) =>
      /[\r\n]/.test(cell) &&
      /\d{4}/.test(cell) &&
      cell.split(delimiter).length >= Math.max(record.length, 3);
    if (record.some(holdsRows)) throw unclosedQuote(index + 1);
    return {
      number: index + 1,
      cells: record.map(cell => normalizeText(cell).replace(TEXT_GUARD, '$1')),
    };
  });
  return { rows };
}
