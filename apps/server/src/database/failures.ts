import { Refusal } from '@hansojeol/study';
import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// SQLSTATEs that say nothing against the statement: connection, sign-in, a missing or read-only
// database, deadlock, resources, lock time-out, shutdown and system errors.
const PASSING = /^(08|28|3D|25006|25P03|40|53|55|57|58)/;
const UNDEFINED_TABLE_OR_COLUMN = /^(42P01|42703)$/;

const hasState = ({ cause }: DrizzleQueryError, states: RegExp) =>
  cause instanceof pg.DatabaseError && states.test(cause.code ?? '');

/** The database gave no answer, or one that may well differ on a later try. */
export const isOutage = (error: unknown) =>
  error instanceof DrizzleQueryError &&
  (!(error.cause instanceof pg.DatabaseError) || hasState(error, PASSING));

export const lacksTableOrColumn = (error: unknown) =>
  error instanceof DrizzleQueryError && hasState(error, UNDEFINED_TABLE_OR_COLUMN);

export const databaseUnavailable = (cause: unknown) =>
  new Refusal('unavailable', '데이터베이스가 응답하지 않으니 잠시 뒤에 다시 시도해 주세요.', {
    cause,
  });
