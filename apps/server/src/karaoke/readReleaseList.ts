import { CHAIN_NAMES, isLocalDate, Refusal, type Chain, type LocalDate } from '@hansojeol/study';
import {
  chainNamedIn,
  columnsOf,
  listsBothChains,
  mayCountRows,
  missingColumns,
} from './list/columns';
import { createDateReader } from './list/dates';
import { hasLostLetters, readSong, textIn, type ListedRow } from './list/readRow';
import { readSheets } from './list/readSheets';
import { RowFault } from './list/rowFault';
import { formatRowLocation, type RowLocation } from './list/rowLocation';
import { sectionsOf, type Section } from './list/sections';
import type { Cell } from './list/sheet';
import { selectSongRows } from './list/songRows';

export interface ListOptions {
  chain: Chain;
  /** Dates the rows that lack a day. */
  date?: LocalDate;
}

export interface RowError extends RowLocation {
  message: string;
}

export interface ReleaseList {
  chain: Chain;
  /** One for each song number. */
  rows: ListedRow[];
  errors: RowError[];
}

const JAPANESE_CHAINS = /^(?:joysound|dam)$/i;

function requiredColumns({ sheet, header, body }: Section, chain: Chain) {
  const columns = columnsOf(header.cells, body, chain);
  const missing = missingColumns(columns).join(', ');
  if (!missing) return columns;
  const location = formatRowLocation({ sheet, row: Math.max(header.number, 1) });
  const instead =
    columns.chainSongNo === undefined && header.cells.some(mayCountRows) ? '순번만 있고 ' : '';
  const cause =
    header.cells.length > 0
      ? `${CHAIN_NAMES[chain]} 목록에 ${instead}${missing} 열이`
      : `이 행 위에 머리글(${missing})이`;
  throw new Refusal('invalid', `${location}: ${cause} 없어요.`);
}

function readSection(section: Section, { chain, date }: ListOptions) {
  const { sheet, isLossy, header } = section;
  const columns = requiredColumns(section, chain);
  const songRows = selectSongRows(section, columns, date);
  const readDate = createDateReader(
    songRows.map(row => row.dateCell),
    date,
  );
  const mayLackNumber = listsBothChains(header.cells);

  function isOfOtherChain(cells: Cell[]) {
    const brand = textIn(cells, columns.brand);
    if (JAPANESE_CHAINS.test(brand) || (chainNamedIn(brand) ?? chain) !== chain) return true;
    return mayLackNumber && !/\p{N}/u.test(textIn(cells, columns.chainSongNo));
  }

  return songRows
    .filter(({ cells }) => !isOfOtherChain(cells))
    .map(({ number: row, cells, dateCell }): ListedRow | RowError => {
      try {
        if (cells.slice(header.cells.length).some(Boolean)) {
          throw new RowFault('머리글보다 칸이 많으니 쉼표가 든 값은 큰따옴표로 묶어 주세요.');
        }
        const song = readSong(cells, columns);
        if (isLossy && hasLostLetters(song)) {
          throw new RowFault(
            '저장하면서 일부 글자가 ?로 바뀌었으니 원본을 xlsx나 CSV UTF-8로 저장해 주세요.',
          );
        }
        return { sheet, row, ...song, ...readDate(dateCell) };
      } catch (error) {
        if (!(error instanceof RowFault)) throw error;
        return { sheet, row, message: error.message };
      }
    });
}

function gather(chain: Chain, results: (ListedRow | RowError)[]): ReleaseList {
  const rows = new Map<string, ListedRow>();
  const errors: RowError[] = [];
  const factsOf = (row: ListedRow) => [row.title, row.artist, row.releaseDate].join('\n');
  for (const result of results) {
    if ('message' in result) {
      errors.push(result);
      continue;
    }
    const first = rows.get(result.chainSongNo);
    if (!first) rows.set(result.chainSongNo, result);
    else if (factsOf(first) !== factsOf(result)) {
      const message = `${formatRowLocation(first)}과 곡번호(${first.chainSongNo})가 같은데 내용이 달라요.`;
      errors.push({ sheet: result.sheet, row: result.row, message });
    }
  }
  return { chain, rows: [...rows.values()], errors };
}

/** Reads CSV, TSV, xlsx or JSON. A file that is no list at all is refused. */
export async function readReleaseList(bytes: Uint8Array, options: ListOptions) {
  const { chain, date } = options;
  if (date !== undefined && !isLocalDate(date)) {
    throw new Refusal('invalid', '기준 날짜(--date)는 2026-11-18처럼 실제 있는 날짜로 써 주세요.');
  }
  const sheets = await readSheets(bytes);
  const sections = sheets.flatMap(sectionsOf);
  if (sheets.length > 0 && sections.length === 0) {
    throw new Refusal('invalid', '곡번호, 곡명, 가수가 적힌 머리글 행을 찾을 수 없어요.');
  }
  const results = sections
    .filter(({ sheet = '', body }) => body.length > 0 && (chainNamedIn(sheet) ?? chain) === chain)
    .flatMap(section => readSection(section, options));
  if (results.length === 0) {
    throw new Refusal('invalid', `파일에 ${CHAIN_NAMES[chain]} 곡이 하나도 없어요.`);
  }
  return gather(chain, results);
}

/** Refuses a list with a bad row, naming the first. */
export function refuseBadRows({ errors }: ReleaseList): void {
  const [first] = errors;
  if (!first) return;
  const others = errors.length > 1 ? `(잘못된 ${errors.length}개 행 중 첫째)` : '';
  throw new Refusal('invalid', `${formatRowLocation(first)}${others}: ${first.message}`);
}
