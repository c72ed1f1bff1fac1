import { loadAnalyser, type AnalysedLine, type Analyser } from '@hansojeol/lyrics/analyser';
import { readLyrics } from '@hansojeol/lyrics/files';
import { readShippedEntries, spellingsOf, type LexiconEntry } from '@hansojeol/lyrics/lexicon';
import { once } from 'es-toolkit';
import { readReleaseList } from '../../karaoke/readReleaseList';
import { carryOver } from '../drafts/carryOver';
import { answerMissing, editWord, type AnalyseText } from '../drafts/wordEdits';
import type { WordEdit } from '../drafts/wire';

const analyser = once(loadAnalyser);
const shipped = once(readShippedEntries);

async function analyseWith(entries: LexiconEntry[]): Promise<AnalyseText> {
  const loaded = await analyser();
  return text => {
    const line = { text, translationKo: '', startMs: null, endMs: null };
    return loaded.analyse([line], { entries })[0] ?? { ...line, hangul: '', tokens: [] };
  };
}

/** Everything too slow or too large for the process that answers learners. */
export const tasks = {
  warmUp: async () => void (await analyser()),

  analyse: async (...input: Parameters<Analyser['analyse']>) =>
    (await analyser()).analyse(...input),

  async readingsOf(names: string[]) {
    const loaded = await analyser();
    return names.map(name => loaded.readingsOf(name));
  },

  async analyseLyrics(
    lyrics: Uint8Array | string,
    entries: LexiconEntry[],
    before: AnalysedLine[] = [],
  ) {
    const lines = readLyrics(lyrics);
    return carryOver(before, (await analyser()).analyse(lines, { entries }));
  },

  editWord: async (lines: AnalysedLine[], edit: WordEdit, entries: LexiconEntry[]) =>
    editWord(lines, edit, await analyseWith(entries)),

  answerMissing: async (lines: AnalysedLine[], entries: LexiconEntry[]) =>
    answerMissing(lines, (await analyser()).analyse(lines, { entries })),

  shippedEntries: async (spelling: string) =>
    (await shipped()).filter(entry => spellingsOf(entry).includes(spelling)),

  readReleaseList,
};

export type Tasks = typeof tasks;
