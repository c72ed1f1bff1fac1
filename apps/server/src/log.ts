import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream } from 'pino';

const PERSONAL = /[^\s<>"(]+@[^\s<>")]+|\+?\d{6,}/g;

// A query error repeats its parameters, and a mail server's reply repeats the recipient.
function describe(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { query: error.query, ...describe(error.cause) };
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message.slice(0, 500).replace(PERSONAL, '[removed]'),
    stack: error.stack?.split('\n').filter(line => line.startsWith('    at ')),
    cause: error.cause === undefined ? undefined : describe(error.cause),
  };
}

export const createLog = (destination?: DestinationStream) =>
  pino(
    {
      serializers: { err: describe },
      formatters: { level: level => ({ level }) },
      timestamp: pino.stdTimeFunctions.isoTime,
    },
    destination,
  );
