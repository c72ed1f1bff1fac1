import { sortBy } from 'es-toolkit';
import type { AnalysedLine, AnalysedToken } from '../analyser/types';
import { alignFurigana } from '../furigana';
import { hasKanji, getScript, toHiragana, withoutBracketedKana } from '../japanese';
import { withHangul } from './forLearners';
import type { Correction } from './schema';

const tidy = (text?: string) => text?.normalize('NFC').trim();
const tidyKana = (text?: string) => text && toHiragana(text.normalize('NFC'));

/** Neighbouring tokens as one word, about which only the sound is known. */
function joined(pieces: AnalysedToken[], surface: string, charStart: number): AnalysedToken {
  const reading = pieces.map(piece => piece.reading).join('');
  const lemma = withoutBracketedKana(surface);
  return {
    surface,
    lemma,
    reading,
    lemmaReading: reading,
    meaningKo: '',
    jlpt: 'none',
    script: getScript(lemma),
    charStart,
    charEnd: charStart + surface.length,
    isParticle: false,
    furigana: [],
    forms: [],
  };
}

function corrected({ doubt, ...analysed }: AnalysedToken, correction: Correction): AnalysedToken {
  const [lemma, reading] = [tidy(correction.lemma), tidyKana(correction.reading)];
  // Choosing からい for 辛い brings that word's meaning along.
  const chosen = doubt?.alternatives.find(other =>
    lemma && lemma !== analysed.lemma
      ? other.lemma === lemma
      : reading !== analysed.reading && reading && other.reading === reading,
  );
  const token = { ...analysed, ...chosen };
  const sung = reading ?? token.reading;
  const headword = lemma ?? token.lemma;
  const isUnlisted = headword !== token.lemma || !token.meaningKo;
  const spelled = hasKanji(headword) ? token.lemmaReading : toHiragana(headword);
  return {
    ...token,
    reading: sung,
    lemma: headword,
    lemmaReading:
      tidyKana(correction.lemmaReading) ??
      (isUnlisted && headword === token.surface ? sung : spelled),
    meaningKo: tidy(correction.meaningKo) ?? token.meaningKo,
    jlpt: correction.jlpt ?? token.jlpt,
    isParticle: token.isParticle && headword === token.lemma,
    furigana: alignFurigana(token.surface, sung),
  };
}

function correctLine(text: string, before: AnalysedToken[], correction: Correction) {
  const surface = correction.surface.normalize('NFC');
  let tokens = before;
  for (const { charStart } of before) {
    if ((correction.charStart ?? charStart) !== charStart || !text.startsWith(surface, charStart))
      continue;
    const first = tokens.findIndex(token => token.charStart === charStart);
    const last = tokens.findIndex(token => token.charEnd === charStart + surface.length);
    if (first < 0 || last < first) continue;
    const word =
      (first === last && tokens[first]) ||
      joined(tokens.slice(first, last + 1), surface, charStart);
    tokens = tokens.toSpliced(first, last - first + 1, corrected(word, correction));
  }
  return tokens;
}

/**
 * Corrections for one line or place win over those for the whole song. One that matches nothing
 * is skipped, so that corrections outlive a change to the lyrics.
 */
export function applyCorrections(lines: AnalysedLine[], corrections: Correction[]): AnalysedLine[] {
  const generalFirst = sortBy(corrections, [
    ({ line, charStart }) => Number(line !== undefined) + Number(charStart !== undefined),
  ]);
  return lines.map((line, index) => {
    const tokens = generalFirst
      .filter(correction => (correction.line ?? index + 1) === index + 1)
      .reduce((words, correction) => correctLine(line.text, words, correction), line.tokens);
    return tokens === line.tokens ? line : withHangul({ ...line, tokens });
  });
}
