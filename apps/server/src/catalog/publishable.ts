import { eligibleLemmas, field, SONG_LIMITS, type LyricLine, type Token } from '@hansojeol/study';
import { uniqBy } from 'es-toolkit';

const fits = (text: string, most: number) => text.length <= most && field.isStorable(text);

// The same bounds as a learner's mark, which would otherwise be rejected when it syncs.
const isMarkable = (token: Token) =>
  token.lemma !== '' &&
  fits(token.lemma, SONG_LIMITS.lineLength) &&
  fits(token.lemmaReading, SONG_LIMITS.readingLength) &&
  fits(token.meaningKo, SONG_LIMITS.meaningLength);

const isSound = ({ text, translationKo, tokens }: LyricLine) =>
  fits(text, SONG_LIMITS.lineLength) &&
  fits(translationKo, SONG_LIMITS.translationLength) &&
  tokens.every(
    (token, index) =>
      isMarkable(token) &&
      token.charStart >= (tokens[index - 1]?.charEnd ?? 0) &&
      text.slice(token.charStart, token.charEnd) === token.surface,
  );

const named = ({ lemma, lemmaReading }: Token) =>
  lemmaReading && lemmaReading !== lemma ? `${lemma}(${lemmaReading})` : lemma;

/** One sentence for each thing that keeps these lines from learners. */
export function publishingBlockers(lines: LyricLine[]): string[] {
  const tokens = lines.flatMap(line => line.tokens);
  const unglossed = uniqBy(
    tokens.filter(token => !token.meaningKo.trim()),
    token => token.lemma,
  );
  const unsound = lines.findIndex(line => !isSound(line));
  const isTooLong =
    lines.length > SONG_LIMITS.lines || eligibleLemmas(lines).length > SONG_LIMITS.lemmas;
  return [
    tokens.length === 0 && '일본어 가사가 없어요.',
    isTooLong &&
      `가사는 ${SONG_LIMITS.lines}줄, 단어는 ${SONG_LIMITS.lemmas}개까지 넣을 수 있어요.`,
    unglossed.length > 0 &&
      `뜻이 없는 단어가 ${unglossed.length}개 있어요: ${unglossed.map(named).join(', ')}`,
    unsound >= 0 && `${unsound + 1}번째 줄이 너무 길거나 단어와 맞지 않아요.`,
  ].filter(blocker => blocker !== false);
}
