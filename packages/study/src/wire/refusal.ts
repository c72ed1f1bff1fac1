export type RefusalCode =
  | 'invalid'
  | 'too_large'
  | 'wrong_credentials'
  | 'unauthenticated'
  | 'account_deleted'
  | 'forbidden'
  | 'not_found'
  | 'conflict'
  | 'rate_limited'
  | 'unavailable'
  | 'internal';

/** A request or file turned down on purpose. The message is one Korean sentence, fit to show. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string, options?: { cause: unknown }) {
    super(message, options);
    this.code = code;
  }
}

/** The body of every API error. */
export interface RefusalBody {
  error: { code: RefusalCode; message: string };
}
