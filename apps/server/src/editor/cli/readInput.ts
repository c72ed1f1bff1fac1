import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { Refusal } from '@hansojeol/study';

/** Stops one byte past `maxBytes`, which is enough for the file's reader to refuse it. */
export const readInput = (path: string, maxBytes?: number) =>
  buffer(createReadStream(path, { end: maxBytes })).catch((cause: unknown) => {
    throw new Refusal('not_found', `${path} 파일을 열 수 없어요.`, { cause });
  });
