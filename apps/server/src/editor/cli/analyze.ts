import { pipeline } from 'node:stream/promises';
import { loadAnalyser, refuseOversized, type Analyser } from '@hansojeol/lyrics/analyser';
import { decodeText, readLyrics, type SourceLine } from '@hansojeol/lyrics/files';
import { BYTES_PER_MEGABYTE, Refusal, SONG_LIMITS } from '@hansojeol/study';
import { chunk } from 'es-toolkit/array/chunk';
import { readInput } from './readInput';

const MOST_RAW_LINES = 100_000;
const MAX_MEGABYTES = 100;
const MAX_BYTES = MAX_MEGABYTES * BYTES_PER_MEGABYTE;

async function readBytes(file: string): Promise<Uint8Array> {
  const bytes = await readInput(file, MAX_BYTES);
  if (bytes.length > MAX_BYTES) {
    throw new Refusal('too_large', `${MAX_MEGABYTES}MB가 넘는 파일은 분석할 수 없어요.`);
  }
  return bytes;
}

function rawLines(bytes: Uint8Array): SourceLine[] {
  const texts = decodeText(bytes)
    .normalize('NFC')
    .split(/\r\n|[\r\n]/);
  if (texts.at(-1) === '') texts.pop();
  refuseOversized(texts, MOST_RAW_LINES);
  return texts.map(text => ({ text, translationKo: '', startMs: null, endMs: null }));
}

function* asJsonLines(analyser: Analyser, lines: SourceLine[]) {
  for (const batch of chunk(lines, SONG_LIMITS.lines)) {
    yield analyser
      .analyse(batch)
      .map(line => `${JSON.stringify(line)}\n`)
      .join('');
  }
}

export async function analyze(file: string, { raw = false }): Promise<void> {
  const bytes = await readBytes(file);
  const lines = raw ? rawLines(bytes) : readLyrics(bytes);
  const output = asJsonLines(await loadAnalyser(), lines);
  await pipeline(output, process.stdout).catch((error: NodeJS.ErrnoException) => {
    // A reader such as `head` has seen enough.
    if (error.code !== 'EPIPE') throw error;
  });
}
