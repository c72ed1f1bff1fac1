import { createHash, createHmac } from 'node:crypto';

/** For values too long to guess, such as tokens and files. */
export const plainHash = (value: string | Uint8Array) =>
  createHash('sha256').update(value).digest('base64url');

/** For guessable values, such as codes and addresses: a stolen table alone cannot test guesses. */
export const keyedHash = (secret: string, value: string) =>
  createHmac('sha256', secret).update(value).digest('base64url');
