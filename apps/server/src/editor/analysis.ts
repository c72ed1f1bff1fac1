import type { Analyser } from '@hansojeol/lyrics/analyser';
import { once } from 'es-toolkit';

/** The analyser as services see it: asynchronous, so that it can run in another thread. */
export interface Analysis {
  analyse(...input: Parameters<Analyser['analyse']>): Promise<ReturnType<Analyser['analyse']>>;
  /** The likely hiragana readings of each name. */
  readingsOf(names: string[]): Promise<string[][]>;
}

/** Runs on the caller's thread, and loads the dictionaries on first use. */
export function inlineAnalysis(): Analysis {
  const load = once(async () => (await import('@hansojeol/lyrics/analyser')).loadAnalyser());
  return {
    analyse: async (...input) => (await load()).analyse(...input),
    async readingsOf(names) {
      const analyser = await load();
      return names.map(name => analyser.readingsOf(name));
    },
  };
}
