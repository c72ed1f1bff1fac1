import { CHAINS, type Chain } from '@hansojeol/study';
import type { Cell, SheetRow } from './sheet';

/** What headers call each column, the surest name first. */
const NAMES = {
  chainSongNo: `곡번호 노래번호 노래방번호 반주번호 선곡번호 곡코드 곡no chainsongno songno songnumber songnum
    karaokeno karaokenumber pro 曲番号 曲番 번호 no number num 番号 코드 code songid`,
  title: `곡명 곡제목 노래제목 제목 노래명 곡이름 타이틀 indextitle title songtitle songname 曲名 タイトル
    노래 곡 song track name`,
  artist: `가수 가수명 가수이름 아티스트 아티스트명 indexsong artist artists artistname singer singername
    performer 歌手 歌手名 アーティスト アーティスト名`,
  date: `등록일 등록일자 등록날짜 등록일시 수록일 수록일자 신곡등록일 업데이트일 업데이트일자 업데이트 추가일
    반영일 출시일 출시일자 출시날짜 날짜 일자 등록월 수록월 출시월 출시년월 출시연월 발매일 발매일자 발매월 년월
    연월 publishdate dateadded addeddate added releasedate release released releasedon releasedat
    published registered regdate date releasemonth month 配信日 登録日 発売日 日付`,
  brand: '브랜드 노래방 업체 반주기 기기 brand chain',
  country: '국가 언어 나라 nationalcode country nation language 구분 분류 장르 genre',
  lyricist: '작사 작사가 작사자 lyricist word 作詞',
  composer: '작곡 작곡가 작곡자 composer com 作曲',
  titleKo: 'sorttitleko 한글제목 한국어제목 번역제목 독음 발음',
  artistKo: 'sortsongko 한글가수명',
};

export type Column = keyof typeof NAMES;
export type Columns = Partial<Record<Column, number>>;

const COLUMNS = Object.keys(NAMES) as Column[];
const KNOWN = new Map(
  COLUMNS.flatMap(column =>
    NAMES[column].split(/\s+/).map((name, doubt) => [name, { column, doubt }] as const),
  ),
);

export const REQUIRED = { chainSongNo: '곡번호', title: '곡명', artist: '가수' };
const REQUIRED_COLUMNS = Object.keys(REQUIRED) as (keyof typeof REQUIRED)[];

const BRANDS: Record<Chain, RegExp> = {
  tj: /(?<![a-z])(?:tj(?:media|미디어)?|taejin|chaina)|태진/,
  ky: /(?<![a-z])(?:ky|kumyoung|chainb)|금영/,
};
const SOME_DATE =
  /(?:일자|날짜|월일|date|(?:등록|수록|출시|발매|공개|배포|입고|업로드|신곡)[일월])$|^(?:updated|created)/;
const LONGEST_HEADER = 60;

const bare = (text: string) => text.normalize('NFKC').toLowerCase().replace(/\P{L}/gu, '');

/** The one chain that a sheet's name, a header or a cell names. */
export function chainNamedIn(text: string): Chain | undefined {
  const named = CHAINS.filter(chain => BRANDS[chain].test(text.normalize('NFKC').toLowerCase()));
  return named.length === 1 ? named[0] : undefined;
}

function meaningOf(header: Cell): { column: Column; doubt: number; chain?: Chain } | undefined {
  if (typeof header !== 'string' || header.length > LONGEST_HEADER) return undefined;
  const chain = chainNamedIn(header);
  const unbranded = (text: string) => (chain ? bare(text).replace(BRANDS[chain], '') : bare(text));
  // 곡명(원제) and 가수/Artist are known by one of their parts.
  const names = [header, ...header.split(/[(（[/]/)].map(unbranded);
  const known = names.map(name => KNOWN.get(name)).find(Boolean);
  const holdsNumbers = chain && (names[0] === '' || known?.column === 'chainSongNo');
  if (holdsNumbers) return { column: 'chainSongNo', doubt: -1, chain };
  const isDate = known ? known.column === 'date' : names.some(name => SOME_DATE.test(name));
  return isDate ? { column: 'date', doubt: known?.doubt ?? KNOWN.size, chain } : known;
}

/** How many of the number, the title and the artist a row names. A header names two or more. */
export function headerScore(cells: Cell[]): number {
  const named = cells.map(cell => meaningOf(cell)?.column);
  return REQUIRED_COLUMNS.filter(column => named.includes(column)).length;
}

/** Whether each chain has a column of numbers, so that a song may lack one of them. */
export const listsBothChains = (header: Cell[]) =>
  CHAINS.every(chain => header.some(cell => meaningOf(cell)?.chain === chain));

/** Names that editors also give to the column that counts the rows. */
export const mayCountRows = (header: Cell) =>
  /^(?:번호|no|number|num|番号)$/.test(bare(String(header)));

function countsRows(body: SheetRow[], index: number): boolean {
  const numbers = body.map(({ cells }) => Number(cells[index])).filter(number => number > 0);
  const counted = numbers.filter(number => number <= body.length);
  return numbers.length > 1 && counted.length > numbers.length / 2;
}

export function columnsOf(header: Cell[], body: SheetRow[], chain: Chain): Columns {
  const meanings = header.flatMap((cell, index) => {
    const meaning = meaningOf(cell);
    const isRank = mayCountRows(cell) && countsRows(body, index);
    return meaning && !isRank && (meaning.chain ?? chain) === chain ? { ...meaning, index } : [];
  });
  const columns: Columns = {};
  for (const { column, index } of meanings.sort((a, b) => a.doubt - b.doubt)) {
    columns[column] ??= index;
  }
  return columns;
}

export const missingColumns = (columns: Columns) =>
  REQUIRED_COLUMNS.filter(column => columns[column] === undefined).map(column => REQUIRED[column]);
