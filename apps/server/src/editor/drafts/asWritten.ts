import type { AnalysedLine, AnalysedToken } from '@hansojeol/lyrics/analyser';
import { BRACKETED_KANA } from '@hansojeol/lyrics/japanese';

/** The word together with an author's reading that follows it: 運命(さだめ). */
export function asWritten({ text, tokens }: AnalysedLine, { surface, charEnd }: AnalysedToken) {
  const gap = text.slice(charEnd, tokens.find(next => next.charStart >= charEnd)?.charStart);
  const [reading] = gap.matchAll(BRACKETED_KANA);
  return reading?.index === 0 ? surface + reading[0] : surface;
}
