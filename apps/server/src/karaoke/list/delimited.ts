import { Refusal } from '@hansojeol/study';
import { CsvError, parse } from 'csv-parse/sync';
import { maxBy } from 'es-toolkit';
import { headerScore } from './columns';
import { tidyCell, type Sheet } from './sheet';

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

export function delimitedSheet(text: string, mostRows: number): Sheet {
  try {
    const records = parse(text.replace(/([,;|]) +(?="[^"\n]*"\s*(?:\1|$))/gm, '$1'), {
      delimiter: delimiterOf(text),
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      // Text pasted from a page quotes nothing: 明日は来るから ("ONE PIECE"ED).
      relax_quotes: true,
      to: mostRows,
    });
    const rows = records.map((record, index) => ({
      number: index + 1,
      cells: record.map(cell => tidyCell(cell).replace(TEXT_GUARD, '$1')),
    }));
    return { rows };
  } catch (cause) {
    if (!(cause instanceof CsvError)) throw cause;
    const message = `${Number(cause.records) + 1}행: 큰따옴표가 닫히지 않았어요.`;
    throw new Refusal('invalid', message, { cause });
  }
}
