import { readFile } from 'node:fs/promises';
import { Refusal } from '@hansojeol/study';

export const readInput = (path: string) =>
  readFile(path).catch((cause: unknown) => {
    throw new Refusal('not_found', `${path} 파일을 열 수 없어요.`, { cause });
  });
