import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream } from 'pino';

const PRIVATE = [
  /\w+:\/\/\S+/, // URLs
  /[^\s<>"(]+@[^\s<>")]+/, // e-mail addresses
  /\d+(\.\d+){3}/, // IPv4
  /([\dA-Fa-f]{0,4}:){2,}[\dA-Fa-f.]*/, // IPv6
  /(?=[\w-]*[A-Z\d])[\w-]{32,}/, // tokens, hashes, ids and share slugs
  /\+?\d([ -]?\d){5,}/, // codes and phone numbers
];
const ANYTHING_PRIVATE = new RegExp(PRIVATE.map(({ source }) => source).join('|'), 'g');

// A query error repeats its parameters, and a mail server's reply repeats the recipient.
function describe(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query.slice(0, 500), ...describe(error.cause) };
  }
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message.slice(0, 1000).replace(ANYTHING_PRIVATE, '[removed]').slice(0, 500),
    stack: error.stack?.split('\n').filter(line => line.startsWith('    at ')),
    cause: error.cause === undefined ? undefined : describe(error.cause),
  };
}

export const createLog = (destination?: DestinationStream) =>
  pino(
    {
      // Without the host's name, which in many clouds is its address.
      base: { pid: process.pid },
      serializers: { err: describe },
      formatters: { level: level => ({ level }) },
      timestamp: pino.stdTimeFunctions.isoTime,
    },
    destination,
  );
