import type { LyricLine } from '@hansojeol/study';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { AnalysedLine } from '../analyser/types';
import { transcribeLine } from '../hangul';
import { BRACKETED_KANA, bracketedKanaIn, withoutBracketedKana } from '../japanese';

type Words = Pick<AnalysedLine, 'text' | 'tokens'>;

function withoutInlineReadings({ text, tokens }: Words): Words {
  // Backing vocals have words of their own inside the brackets; a reading has none.
  const readings = bracketedKanaIn(text).filter(
    ({ index, 0: bracket }) =>
      !tokens.some(({ charStart }) => charStart > index && charStart < index + bracket.length),
  );
  if (!readings.length) return { text, tokens };
  const shifted = (offset: number) =>
    offset - sumBy(readings, ({ index, 0: bracket }) => (index < offset ? bracket.length : 0));
  return {
    text: text.replace(BRACKETED_KANA, (bracket, at: number) =>
      readings.some(({ index }) => index === at) ? '' : bracket,
    ),
    tokens: tokens.map(token => ({
      ...token,
      surface: withoutBracketedKana(token.surface),
      charStart: shifted(token.charStart),
      charEnd: shifted(token.charEnd),
      furigana: token.furigana
        .map(segment => ({ ...segment, ruby: withoutBracketedKana(segment.ruby) }))
        .filter(({ ruby }) => ruby),
    })),
  };
}

/** Adds the pronunciation, in which an author's reading is sung once. */
export function withHangul(line: Omit<AnalysedLine, 'hangul'>): AnalysedLine {
  const sung = withoutInlineReadings(line);
  return { ...line, hangul: transcribeLine(sung.text, sung.tokens) };
}

/** The line as published: no doubts, and authors' readings as furigana only. */
export function forLearners(line: AnalysedLine): LyricLine {
  const { text, tokens } = withoutInlineReadings(line);
  return { ...line, text, tokens: tokens.map(({ doubt, ...token }) => token) };
}
