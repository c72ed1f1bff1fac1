import type { RowDecision } from '../../../../karaoke/importReleases';
import type { PreviewRow } from '../../../../karaoke/previewImport';

/** By song number. */
export type RowDecisions = Record<string, RowDecision>;

export type Group = 'unsure' | 'taken' | 'skipped';

export const hasUnlinkedCandidates = ({ song, candidates }: PreviewRow) =>
  !song && candidates.length > 0;

/** Where the preview lists a row. It stays there whatever the editor decides. */
export function getRowGroup(row: PreviewRow): Group {
  if (row.verdict === 'notJapanese') return 'skipped';
  return row.verdict === 'doubtful' || hasUnlinkedCandidates(row) ? 'unsure' : 'taken';
}

export const isTaken = (row: PreviewRow, decisions: RowDecisions) =>
  decisions[row.chainSongNo]?.japanese ?? row.verdict === 'japanese';

export function songIdOf(row: PreviewRow, decisions: RowDecisions): string | null {
  const { songId = row.song?.id ?? null } = decisions[row.chainSongNo] ?? {};
  return songId;
}

export const decide = (
  decisions: RowDecisions,
  rows: PreviewRow[],
  decision: RowDecision,
): RowDecisions => ({
  ...decisions,
  ...Object.fromEntries(
    rows.map(({ chainSongNo }) => [chainSongNo, { ...decisions[chainSongNo], ...decision }]),
  ),
});
