import { Refusal } from '@hansojeol/study';

const MOST_MEGABYTES = 50;
const MOST_ROWS = 200_000;

export function checkListSize(bytes: number): void {
  if (bytes <= MOST_MEGABYTES * 1_000_000) return;
  throw new Refusal('too_large', `목록 파일은 ${MOST_MEGABYTES}MB까지 가져올 수 있어요.`);
}

export function checkListLength(rows: number): void {
  if (rows <= MOST_ROWS) return;
  throw new Refusal(
    'too_large',
    `한 번에 ${MOST_ROWS.toLocaleString('ko')}행까지 가져올 수 있어요.`,
  );
}
