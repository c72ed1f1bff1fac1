import type { PreviewRow } from '../../../../karaoke/previewImport';
import { Empty } from '../kit/Empty';
import { decide, hasUnlinkedCandidates, isTaken, songIdOf, type RowDecisions } from './decisions';

const STATUS_NAMES = { new: '추가', changed: '변경', unchanged: '그대로' };

interface Props {
  decisions: RowDecisions;
  onChange(decisions: RowDecisions): void;
}

function ReleaseRow({ row, decisions, onChange }: Props & { row: PreviewRow }) {
  const songs = [row.song ?? [], row.candidates].flat();
  return (
    <tr>
      <td>
        <input
          type="checkbox"
          aria-label={`${row.title} 가져오기`}
          checked={isTaken(row, decisions)}
          onChange={({ target }) =>
            onChange(decide(decisions, [row], { japanese: target.checked }))
          }
        />
      </td>
      <td className="caption">{row.chainSongNo}</td>
      <td>
        <span className="grow">
          <span className="inline wrap">
            <strong lang="ja">{row.title}</strong>
            {row.verdict === 'doubtful' && (
              <span className="tag" data-tone="caution">
                일본 곡인가요?
              </span>
            )}
            {hasUnlinkedCandidates(row) && (
              <span className="tag" data-tone="caution">
                같은 제목이 있어요
              </span>
            )}
          </span>
          <span className="caption" lang="ja">
            {row.artist}
          </span>
        </span>
      </td>
      <td className="caption">{row.releaseDate}</td>
      <td className="caption">{STATUS_NAMES[row.status]}</td>
      <td>
        {songs.length === 0 ? (
          <span className="caption">새 노래로 등록</span>
        ) : (
          <select
            lang="ja"
            aria-label={`${row.title}에 연결할 노래`}
            value={songIdOf(row, decisions) ?? ''}
            onChange={({ target }) =>
              onChange(decide(decisions, [row], { songId: target.value || null }))
            }
          >
            <option value="">새 노래로 등록</option>
            {songs.map(({ id, title, artist }) => (
              <option key={id} value={id}>
                {title} · {artist}
              </option>
            ))}
          </select>
        )}
      </td>
    </tr>
  );
}

export function ReleaseTable({ rows, decisions, onChange }: Props & { rows: PreviewRow[] }) {
  if (rows.length === 0) {
    return (
      <Empty icon="check">
        <p>해당하는 곡이 없어요.</p>
      </Empty>
    );
  }
  return (
    <table className="releases">
      <thead>
        <tr>
          <th>
            <label>
              <span className="unseen">모두 가져오기</span>
              <input
                type="checkbox"
                checked={rows.every(row => isTaken(row, decisions))}
                onChange={({ target }) =>
                  onChange(decide(decisions, rows, { japanese: target.checked }))
                }
              />
            </label>
          </th>
          {['곡번호', '곡', '수록일', '상태', '연결할 노래'].map(heading => (
            <th key={heading}>{heading}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map(row => (
          <ReleaseRow key={row.chainSongNo} row={row} decisions={decisions} onChange={onChange} />
        ))}
      </tbody>
    </table>
  );
}
