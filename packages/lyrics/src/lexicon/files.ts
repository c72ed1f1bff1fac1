import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { JLPT_LEVELS } from '@hansojeol/study';
import { PARTS_OF_SPEECH, type LexiconEntry } from './entry';

function parseRow(row: string): LexiconEntry {
  const [lemma, reading, variants, partOfSpeech, level, meaningKo] = row.split('\t');
  const pos = PARTS_OF_SPEECH.find(known => known === partOfSpeech);
  const jlpt = JLPT_LEVELS.find(known => known === level);
  if (!lemma || !reading || !pos || !jlpt || !meaningKo) {
    throw new Error(`Malformed lexicon row: ${row}`);
  }
  return { lemma, reading, variants: variants ? variants.split(',') : [], pos, jlpt, meaningKo };
}

async function readEntries(path: string): Promise<LexiconEntry[]> {
  const [, ...rows] = (await readFile(path, 'utf8')).trimEnd().split(/\r?\n/);
  return rows.map(parseRow);
}

/** Every entry that ships with the package: particles and endings first, then words. */
export async function readShippedEntries(): Promise<LexiconEntry[]> {
  // Resolved by name, because the server's bundle does not sit beside the data.
  const manifest = createRequire(import.meta.url).resolve('@hansojeol/lyrics/package.json');
  const folder = join(dirname(manifest), 'lexicon');
  const wordFiles = (await readdir(join(folder, 'words'))).filter(name => name.endsWith('.tsv'));
  const files = ['grammar.tsv', ...wordFiles.sort().map(name => join('words', name))];
  return (await Promise.all(files.map(file => readEntries(join(folder, file))))).flat();
}
