import type { AnalysedLine, AnalysedToken } from '@hansojeol/lyrics/analyser';
import { applyCorrections } from '@hansojeol/lyrics/corrections';
import { field, Refusal } from '@hansojeol/study';
import { zipWith } from 'es-toolkit';
import { asWritten } from './asWritten';
import type { Word, WordEdit } from './wire';

/** The analyser, with the editors' own entries already in it. */
export type AnalyseText = (text: string) => AnalysedLine;

type Span = Pick<AnalysedToken, 'surface' | 'charStart'>;

const correctAt = (line: AnalysedLine, { surface, charStart }: Span, word: Partial<Word> = {}) =>
  applyCorrections([line], [{ ...word, surface, charStart }])[0] ?? line;

/** Puts words in place of those they overlap. Correcting them rewrites the line's pronunciation. */
function withWords(line: AnalysedLine, words: AnalysedToken[]): AnalysedLine {
  const isApart = (token: AnalysedToken) =>
    words.every(word => token.charEnd <= word.charStart || token.charStart >= word.charEnd);
  const tokens = [...line.tokens.filter(isApart), ...words].sort(
    (a, b) => a.charStart - b.charStart,
  );
  const { hangul } = words.reduce((each, word) => correctAt(each, word), { ...line, tokens });
  return { ...line, tokens, hangul };
}

const movedBy = (token: AnalysedToken, offset: number) => ({
  ...token,
  charStart: token.charStart + offset,
  charEnd: token.charEnd + offset,
});

/** The Japanese in a piece of text as one word, which has a meaning only if the analyser agrees. */
function oneWord(text: string, analyse: AnalyseText): AnalysedToken {
  const line = analyse(text);
  const charStart = line.tokens[0]?.charStart ?? 0;
  const surface = text.slice(charStart, line.tokens.at(-1)?.charEnd);
  const [word] =
    line.tokens.length > 1 ? correctAt(line, { surface, charStart }).tokens : line.tokens;
  if (!word || !field.isStorable(text))
    throw new Refusal('invalid', '그 자리에서는 나눌 수 없어요.');
  return word;
}

/** A change to one occurrence of a word. It leaves alone a token that it is not about. */
type Change = (line: AnalysedLine, token: AnalysedToken) => AnalysedLine;

const isSameWord = (a: Partial<Word>, b: Word) =>
  a.lemma === b.lemma && a.lemmaReading === b.lemmaReading;

const correcting =
  (chosen: AnalysedToken, word: Word): Change =>
  (line, token) => {
    if (!isSameWord(token, chosen) || token.isParticle !== chosen.isParticle) return line;
    if (token.surface === chosen.surface && token.reading === chosen.reading) {
      return correctAt(line, token, word);
    }
    // Another form of the word has its own sound: 辛く follows 辛い to からく, not からい.
    const sound = isSameWord(word, chosen)
      ? token
      : token.doubt?.alternatives.find(other => isSameWord(other, word));
    return sound ? correctAt(line, token, { ...word, reading: sound.reading }) : line;
  };

function splitting(written: string, offset: number, analyse: AnalyseText): Change {
  const halves = [
    oneWord(written.slice(0, offset), analyse),
    movedBy(oneWord(written.slice(offset), analyse), offset),
  ];
  return (line, token) => {
    const placed = halves.map(half => movedBy(half, token.charStart));
    return asWritten(line, token) === written ? withWords(line, placed) : line;
  };
}

/** The word and the next as one piece of text, if nothing stands between them. */
function withNext(line: AnalysedLine, token: AnalysedToken) {
  const written = asWritten(line, token);
  const next = line.tokens.find(({ charStart }) => charStart === token.charStart + written.length);
  return next && written + next.surface;
}

function merging(surface: string | undefined, analyse: AnalyseText): Change {
  if (!surface) throw new Refusal('invalid', '바로 뒤에 붙은 단어하고만 합칠 수 있어요.');
  const known = analyse(surface).tokens.find(word => word.surface === surface && word.meaningKo);
  return (line, token) => {
    const { charStart } = token;
    if (withNext(line, token) !== surface) return line;
    return known
      ? withWords(line, [movedBy(known, charStart)])
      : correctAt(line, { surface, charStart });
  };
}

export function editWord(lines: AnalysedLine[], edit: WordEdit, analyse: AnalyseText) {
  const home = lines[edit.line];
  const chosen = home?.tokens[edit.token];
  if (!home || !chosen) throw new Refusal('invalid', '초안에 없는 단어예요.');
  const { text } = home;

  if (edit.type === 'reset') {
    const fresh = analyse(text);
    return lines.map(line =>
      line.text === text ? { ...line, tokens: fresh.tokens, hangul: fresh.hangul } : line,
    );
  }

  let change: Change;
  if (edit.type === 'correct') change = correcting(chosen, edit.word);
  else if (edit.type === 'split') change = splitting(asWritten(home, chosen), edit.offset, analyse);
  else change = merging(withNext(home, chosen), analyse);

  const isInScope = (line: AnalysedLine, token: AnalysedToken) =>
    line.tokens.includes(token) &&
    (edit.scope !== 'place' || (line.text === text && token.charStart === chosen.charStart));
  return lines.map(original =>
    original.tokens.reduce(
      (line, token) => (isInScope(line, token) ? change(line, token) : line),
      original,
    ),
  );
}

/** Fills in the missing words that a fresh analysis knows. No word moves or changes size. */
export const answerMissing = (lines: AnalysedLine[], fresh: AnalysedLine[]) =>
  zipWith(lines, fresh, (line, { tokens }) => {
    const isWanted = ({ charStart, charEnd }: AnalysedToken) =>
      line.tokens.some(
        old => !old.meaningKo && old.charStart === charStart && old.charEnd === charEnd,
      );
    return withWords(
      line,
      tokens.filter(token => token.meaningKo && isWanted(token)),
    );
  });
