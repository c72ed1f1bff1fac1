import { BYTES_PER_MEGABYTE, Refusal } from '@hansojeol/study';

const MAX_MEGABYTES = 50;
export const MAX_LIST_BYTES = MAX_MEGABYTES * BYTES_PER_MEGABYTE;
const MAX_ROWS = 200_000;

export function checkListSize(bytes: number): void {
  if (bytes <= MAX_LIST_BYTES) return;
  throw new Refusal('too_large', `목록 파일은 ${MAX_MEGABYTES}MB까지 가져올 수 있어요.`);
}

export function checkListLength(rows: number): void {
  if (rows <= MAX_ROWS) return;
  throw new Refusal(
    'too_large',
    `한 번에 ${MAX_ROWS.toLocaleString('ko')}행까지 가져올 수 있어요.`,
  );
}
