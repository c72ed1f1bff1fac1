import type { AnalysedLine } from '@hansojeol/lyrics/analyser';
import { forLearners } from '@hansojeol/lyrics/corrections';
import { diffArrays } from 'diff';

/** For each new text, the old line that it continues. A repeated line has a time at each place. */
function predecessors(before: AnalysedLine[], texts: string[]) {
  const remaining = [...before];
  return diffArrays(
    before.map(line => line.text),
    texts,
  ).flatMap(({ added, removed, value }) => {
    if (added) return value.map(() => undefined);
    const passed = remaining.splice(0, value.length);
    return removed ? [] : passed;
  });
}

/**
 * New lyrics, with the work already done on the lines that did not change. A translation or
 * times that come with the new lyrics win. A chorus that is translated once is so everywhere.
 */
export function carryOver(before: AnalysedLine[], fresh: AnalysedLine[]): AnalysedLine[] {
  const known = new Map(before.map(line => [line.text, line]));
  // A published line has lost the brackets of an author's reading, but not its sound.
  const texts = fresh.map(line => {
    const published = known.get(forLearners(line).text);
    return !known.has(line.text) && published?.hangul === line.hangul ? published.text : line.text;
  });
  const continued = predecessors(before, texts);
  const isTimed = fresh.some(line => line.startMs !== null);

  return fresh.map((line, index) => {
    const same = continued[index] ?? known.get(texts[index] ?? '') ?? line;
    const { startMs, endMs } = (!isTimed && continued[index]) || line;
    const repeat = fresh.find(other => other.text === line.text && other.translationKo) ?? line;
    const translationKo = line.translationKo || same.translationKo || repeat.translationKo;
    return { ...same, translationKo, startMs, endMs };
  });
}
