import { array, mixed } from 'yup';
import type { Row } from '../sync/rows';
import { exactly, whole } from './fields';

export const SYNC_LIMITS = { events: 200, bytes: 2_000_000, rows: 2000 };

const hasId = (event: unknown): event is { id: string } => typeof Object(event).id === 'string';

/** Events are checked one by one later, so that a bad one cannot block those behind it. */
export const syncRequestSchema = exactly({
  cursor: whole(0, Number.MAX_SAFE_INTEGER),
  events: array(mixed(hasId).required()).required().max(SYNC_LIMITS.events),
});

export interface SyncRequest {
  cursor: number;
  events: { id: string }[];
}

export interface SyncResponse {
  accepted: string[];
  rejected: { id: string; reason: string }[];
  /** What changed after the cursor, and always every row that the batch touches. */
  rows: Row[];
  cursor: number;
  more: boolean;
  serverTime: number;
}
