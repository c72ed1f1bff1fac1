import type { AnalysedLine } from '@hansojeol/lyrics/analyser';
import { applyCorrections, type Correction } from '@hansojeol/lyrics/corrections';
import { omit, uniq } from 'es-toolkit';
import { createEntryRefusal } from './correctionsFile';

/** `publish` lists missing words by lemma, so an entry for a lemma covers its inflected forms. */
function expandInflections(lines: AnalysedLine[], correction: Correction): Correction[] {
  const surfaces = lines
    .flatMap(line => line.tokens)
    .filter(token => !token.meaningKo && token.lemma === correction.surface)
    .map(token => token.surface);
  const lemmaReading = correction.lemmaReading ?? correction.reading;
  const sharedFields = { ...omit(correction, ['reading']), lemmaReading };
  return [...uniq(surfaces).map(surface => ({ ...sharedFields, surface })), correction];
}

const matchesAnyLine = (lines: AnalysedLine[], corrections: Correction[]) =>
  applyCorrections(lines, corrections).some((line, index) => line !== lines[index]);

/** Applies a corrections file. An entry that matches no word is refused, as it is likely a typo. */
export function correctLyrics(lines: AnalysedLine[], entries: Correction[]): AnalysedLine[] {
  const corrections = entries.flatMap((entry, index) => {
    const expanded = expandInflections(lines, entry);
    if (matchesAnyLine(lines, expanded)) return expanded;
    const scope = entry.line ? `가사 ${entry.line}번째 줄` : '가사';
    const offset = entry.charStart === undefined ? '' : `의 charStart ${entry.charStart}`;
    throw createEntryRefusal(index, `${scope}${offset}에 없는 단어(${entry.surface})예요.`);
  });
  return applyCorrections(lines, corrections);
}
