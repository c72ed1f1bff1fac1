import { Presets, SingleBar } from 'cli-progress';

export type OnProgress = (done: number, total: number) => void;

/** Draws a bar on standard error while `work` runs. A log file gets a line every two seconds. */
export async function withProgress<Result>(
  label: string,
  work: (onProgress: OnProgress) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar(
    {
      format: `${label} {bar} {percentage}% ({value}/{total})`,
      noTTYOutput: true,
      // Left alone, the terminal needs no restoring after Ctrl+C.
      linewrap: true,
    },
    Presets.shades_classic,
  );
  try {
    return await work((done, total) => (bar.isActive ? bar.update(done) : bar.start(total, done)));
  } finally {
    bar.stop();
  }
}
