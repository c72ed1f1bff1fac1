import { isUtf8 } from 'node:buffer';
import { decodeText } from '@hansojeol/lyrics/files';
import { Refusal } from '@hansojeol/study';
import { sumBy } from 'es-toolkit';
import { delimitedSheet } from './delimited';
import { jsonSheet } from './json';
import { checkListLength, checkListSize } from './limits';
import type { Sheet } from './sheet';

const ZIP_SIGNATURE = '504b0304';
/** Both an .xls file and a workbook with a password. */
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';
/** A title row may open with a bracket too: [TJ] 5월 신곡. */
const JSON_START = /^\s*(?:\{\s*["}]|\[\s*[{\]])/;
/** JSON under a comment or code fence is reported as a syntax error, not as a missing header. */
const LEADING_COMMENT = /^\s*(?:\/\/|```).*/;

async function parseSheets(file: Buffer): Promise<Sheet[]> {
  const signature = file.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return (await import('./workbook')).workbookSheets(file);
  if (signature === OLD_OFFICE_SIGNATURE) {
    const message = '예전 형식(xls)이거나 암호가 걸린 파일이니 암호 없는 xlsx로 저장해 주세요.';
    throw new Refusal('invalid', message);
  }
  const text = file.length > 0 ? decodeText(file) : '';
  if (/^\s*<(?:!doctype|\?xml|html|meta|table)/i.test(text)) {
    throw new Refusal('invalid', '웹 페이지는 읽을 수 없으니 표를 xlsx나 CSV로 저장해 주세요.');
  }
  if (JSON_START.test(text.replace(LEADING_COMMENT, ''))) return [jsonSheet(text)];
  // Of the encodings that are not UTF-8, only UTF-16 has zero bytes.
  return [{ ...delimitedSheet(text), isLossy: !isUtf8(file) && !file.includes(0) }];
}

/** The filled rows of a file. Its content tells its format. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  checkListSize(bytes.length);
  const sheets = await parseSheets(Buffer.from(bytes));
  checkListLength(sumBy(sheets, sheet => sheet.rows.length));
  return sheets
    .map(sheet => ({ ...sheet, rows: sheet.rows.filter(row => row.cells.some(Boolean)) }))
    .filter(sheet => sheet.rows.length > 0);
}
