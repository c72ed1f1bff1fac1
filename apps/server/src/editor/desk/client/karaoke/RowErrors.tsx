import { groupBy } from 'es-toolkit';
import { formatRowLocation } from '../../../../karaoke/list/rowLocation';
import type { RowError } from '../../../../karaoke/readReleaseList';
import { Notice } from '../kit/Notice';

const MAX_LISTED_ROWS = 10;

function formatLocations(errors: RowError[]): string {
  const listed = errors.slice(0, MAX_LISTED_ROWS).map(formatRowLocation).join(', ');
  const omittedCount = errors.length - MAX_LISTED_ROWS;
  return omittedCount > 0 ? `${listed} 외 ${omittedCount}개 행` : listed;
}

/** Grouped by message, because one cause, such as a missing date, often affects every row. */
export const RowErrors = ({ errors }: { errors: RowError[] }) => (
  <Notice tone="danger">
    <strong>{errors.length}개 행을 읽지 못해 아직 가져올 수 없어요.</strong>
    <ul>
      {Object.entries(groupBy(errors, error => error.message)).map(([message, group]) => (
        <li key={message}>
          {formatLocations(group)}: {message}
        </li>
      ))}
    </ul>
  </Notice>
);
