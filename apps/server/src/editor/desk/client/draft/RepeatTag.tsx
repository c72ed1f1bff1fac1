import type { DraftLine } from '../../../drafts/wire';
import { firstSungAt } from './translations/translate';

export function RepeatTag({ lines, index }: { lines: DraftLine[]; index: number }) {
  const first = firstSungAt(lines, index);
  return first < index && <span className="tag">{first + 1}번 줄과 같음</span>;
}
