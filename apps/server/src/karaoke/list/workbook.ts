import { Refusal } from '@hansojeol/study';
import AdmZip from 'adm-zip';
import { sumBy } from 'es-toolkit';
import readExcelFile from 'read-excel-file/node';
import { normalizeText } from '../../normalizeText';
import type { Cell, Sheet } from './sheet';

const MOST_UNPACKED_BYTES = 200_000_000;

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return value;
  // Excel takes the singer TRUE for a truth value.
  return typeof value === 'boolean'
    ? String(value).toUpperCase()
    : normalizeText(String(value ?? ''));
}

async function unpack(file: Buffer) {
  if (sumBy(new AdmZip(file).getEntries(), entry => entry.header.size) > MOST_UNPACKED_BYTES) {
    throw new Refusal('too_large', '엑셀 파일의 내용이 너무 많으니 나눠서 가져와 주세요.');
  }
  return readExcelFile(file);
}

export async function workbookSheets(file: Buffer): Promise<Sheet[]> {
  const sheets = await unpack(file).catch((cause: unknown) => {
    if (cause instanceof Refusal) throw cause;
    throw new Refusal('invalid', '엑셀(xlsx) 파일이 아니거나 손상되어 읽을 수 없어요.', { cause });
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheets.length > 1 ? normalizeText(sheet) : undefined,
    rows: data.map((values, index) => ({ number: index + 1, cells: values.map(cellOf) })),
  }));
}
