import { readFile } from 'node:fs/promises';
import { loadAnalyser } from '@hansojeol/lyrics/analyser';
import { decodeText, readLyrics, type SourceLine } from '@hansojeol/lyrics/files';
import { Refusal, SONG_LIMITS } from '@hansojeol/study';
import { chunk } from 'es-toolkit';

function rawLines(bytes: Uint8Array): SourceLine[] {
  const texts = decodeText(bytes)
    .replace(/\r?\n$/, '')
    .split(/\r?\n/);
  return texts.map(text => ({ text, translationKo: '', startMs: null, endMs: null }));
}

export async function analyze(file: string, { raw = false }): Promise<void> {
  const bytes = await readFile(file).catch((cause: unknown) => {
    throw new Refusal('not_found', `${file} 파일을 열 수 없어요.`, { cause });
  });
  const lines = raw ? rawLines(bytes) : readLyrics(bytes);
  const analyser = await loadAnalyser();
  for (const batch of chunk(lines, SONG_LIMITS.lines)) {
    console.log(
      analyser
        .analyse(batch)
        .map(line => JSON.stringify(line))
        .join('\n'),
    );
  }
}
