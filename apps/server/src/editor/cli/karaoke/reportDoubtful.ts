import type { ListedRow } from '../../../karaoke/list/readRow';
import { formatRowLocation } from '../../../karaoke/list/rowLocation';

export function reportDoubtful(rows: ListedRow[]): void {
  if (rows.length === 0) return;
  const lines = rows.map(
    row => `  ${formatRowLocation(row)}: ${row.chainSongNo} ${row.title} / ${row.artist}`,
  );
  const advice = '일본 곡이면 편집 데스크에서 고르거나, 그 행만 남겨 --all로 가져와 주세요.';
  console.error(
    [`다음 ${rows.length}곡은 일본 곡인지 알 수 없어요. ${advice}`, ...lines].join('\n'),
  );
}
