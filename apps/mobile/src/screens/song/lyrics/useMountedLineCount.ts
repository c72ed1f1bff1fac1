import { startTransition, useEffect, useState } from 'react';

const LINE_BATCH_SIZE = 4;
const BATCH_DELAY_MS = 16;

/** Mounts the lines in batches. All are mounted in the end, so a fling never shows a blank. */
export function useMountedLineCount(lineCount: number) {
  const [mountedCount, setMountedCount] = useState(LINE_BATCH_SIZE);
  useEffect(() => {
    if (mountedCount >= lineCount) return;
    const mountNextBatch = () =>
      startTransition(() => setMountedCount(mountedCount + LINE_BATCH_SIZE));
    const timer = setTimeout(mountNextBatch, BATCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [mountedCount, lineCount]);
  return mountedCount;
}
