import { Refusal } from '@hansojeol/study';
import { Semaphore } from 'es-toolkit';

// Each job takes a whole core, and other requests need theirs.
export const CONCURRENT_IMAGE_JOBS = 2;
export const MAX_IMAGE_JOBS = 64;

export type ImageQueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

export function createImageQueue(): ImageQueue {
  const turns = new Semaphore(CONCURRENT_IMAGE_JOBS);
  let jobs = 0;
  return async job => {
    if (jobs >= MAX_IMAGE_JOBS) {
      throw new Refusal('unavailable', '카드를 찾는 분이 많으니 잠시 뒤에 다시 시도해 주세요.');
    }
    jobs++;
    await turns.acquire();
    try {
      return await job();
    } finally {
      jobs--;
      turns.release();
    }
  };
}
