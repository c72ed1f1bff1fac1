import { field, SONG_LIMITS } from '@hansojeol/study';
import { REQUIRED, type Column, type Columns } from './columns';
import type { ListedDate } from './dates';
import { quoted, RowFault } from './rowFault';
import type { RowLocation } from './rowLocation';
import type { Cell } from './sheet';

export interface ListedSong {
  chainSongNo: string;
  /** As listed, and so is the artist. */
  title: string;
  artist: string;
  /** The rest is empty where the list has no such column. */
  titleKo: string;
  artistKo: string;
  country: string;
  writers: string;
}

export type ListedRow = RowLocation & ListedSong & ListedDate;

const EXCEL_ERROR = /^#(?:NAME\?|REF!|VALUE!|N\/A|DIV\/0!|ERROR)/;
/** How Excel writes a name that it took for a date, such as 22/7, to CSV. */
const EXCEL_SHORT_DATE =
  /^(?:\d\d월 \d\d일|\d\d?-(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec))$/;
/** A shorter number beside names without letters is more likely a count in a totals row. */
const MIN_SONG_NUMBER_DIGITS = 4;
const REMARK =
  /^(?:[※*#]|(?:총|합\s*계|소계|총계|총합|계|전체|출처|비고|(?:grand |sub)?total|sum|source)(?!\p{L}))/iu;

export const textIn = (cells: Cell[], index = -1) => String(cells[index] ?? '');

/** Also as a spreadsheet formats a number: 52,503 and 52503.0. */
export function songNumberIn(text: string): string | undefined {
  const parts = /^(?:no\.? ?|#)?(\d{1,8}|\d{1,3}[,. ']\d{3})(?:[.,]00?)? ?번?$/i.exec(
    text.normalize('NFKC'),
  );
  return parts?.[1]?.replace(/\D/g, '');
}

/** A heading, rule, total or footnote. A song that merely lacks a cell is none of these. */
export function isRemark(cells: Cell[], columns: Columns): boolean {
  const filled = cells.map(String).filter(text => /[\p{L}\p{N}]/u.test(text));
  const has = (column: Column) => /\p{L}/u.test(textIn(cells, columns[column]));
  if (has('title') && has('artist') && !/^\d+ ?[곡건]$/.test(filled.at(-1) ?? '')) return false;
  const songNumber = songNumberIn(textIn(cells, columns.chainSongNo)) ?? '';
  const hasBothNames = textIn(cells, columns.title) && textIn(cells, columns.artist);
  if (hasBothNames && songNumber.length >= MIN_SONG_NUMBER_DIGITS) return false;
  if (REMARK.test(filled[0] ?? '')) return true;
  return filled.length <= 1 && !songNumber && (columns.title === 0 || !has('title'));
}

function readName(cell: Cell, label: string): string {
  const isDate = cell instanceof Date || EXCEL_SHORT_DATE.test(cell);
  if (isDate || EXCEL_ERROR.test(cell)) {
    const cellType = isDate ? '날짜' : '수식 오류';
    throw new RowFault(
      `${label} 칸이 엑셀에서 ${cellType}로 바뀌었으니 텍스트로 다시 입력해 주세요.`,
    );
  }
  if (cell.length > SONG_LIMITS.nameLength) {
    throw new RowFault(`${label} 칸이 ${SONG_LIMITS.nameLength}자를 넘어요.`);
  }
  if (cell.includes('\ufffd') || !field.isStorable(cell)) {
    throw new RowFault(`${label} 칸의 글자가 깨져 있어요.`);
  }
  return cell;
}

export function readSong(cells: Cell[], columns: Columns): ListedSong {
  const text = (column: Column) => textIn(cells, columns[column]);
  function required(column: keyof typeof REQUIRED) {
    const cell = cells[columns[column] ?? -1];
    if (!cell) throw new RowFault(`${REQUIRED[column]} 칸이 비어 있어요.`);
    return readName(cell, REQUIRED[column]);
  }

  const chainSongNo = songNumberIn(required('chainSongNo'));
  if (!chainSongNo) {
    throw new RowFault(
      `곡번호(${quoted(text('chainSongNo'))})가 여덟 자리 이하의 숫자가 아니에요.`,
    );
  }
  if (/^\d{4}[-./] ?\d/.test(text('artist'))) {
    throw new RowFault('가수 칸에 날짜가 들어 있으니 빠진 칸이 없는지 확인해 주세요.');
  }
  return {
    chainSongNo,
    title: required('title'),
    artist: required('artist'),
    titleKo: readName(text('titleKo'), '한글 제목'),
    artistKo: readName(text('artistKo'), '한글 가수명'),
    country: text('country'),
    writers: `${text('lyricist')} ${text('composer')}`.trim(),
  };
}

/** CP949 has neither 駆 nor ー, so Korean Excel saves 夜に駆ける as 夜に?ける. A question ends in か? or a space. */
export const hasLostLetters = ({ title, artist }: ListedSong) =>
  /^\?|(?<![か!?])\?+[ぁ-ヺ\p{sc=Han}]/u.test(title) ||
  /^\?|\?[ぁ-ヺ\p{sc=Han}]|[ァ-ヺ\p{sc=Han}]\?/u.test(artist);
