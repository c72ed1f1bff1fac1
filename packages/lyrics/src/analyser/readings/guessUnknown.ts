import { getKanjiReadings } from '../../furigana';
import { hasHiragana, hasKanji, voiced } from '../../japanese';
import { is, NOUN, spanning, spellingOf, uninflected, UNKNOWN, type Piece } from '../morpheme';
import { joining, runFrom } from '../step';

function guessKanji(kanji: string, following: string, inCompound: boolean): string {
  const { on, kun } = getKanjiReadings(kanji);
  const stems = kun.map(reading => reading.split('.'));
  const fitting = stems.find(
    ([, okurigana]) => okurigana && following.startsWith(okurigana.charAt(0)),
  );
  const native = (fitting ?? stems.find(([, okurigana]) => !okurigana) ?? stems[0])?.[0];
  return (inCompound ? (on[0] ?? native) : (native ?? on[0])) ?? kanji;
}

/** A compound voices its second half unless that already holds a voiced sound: 星々, but 鍵々. */
const repeated = (reading: string) =>
  reading + (/\u3099/.test(reading.normalize('NFD')) ? reading : voiced(reading));

const isUnknownKana = ({ morpheme }: Piece) =>
  morpheme.tag === UNKNOWN && hasHiragana(morpheme.spelling);

/** Gives a reading to what no dictionary lists, and keeps unknown kana together. */
export const guessUnknown = joining(/[\p{sc=Han}ぁ-ゖ〆]/u, (pieces, index, { text }) => {
  const [piece, next] = [pieces[index], pieces[index + 1]];
  if (!piece || (piece.morpheme.tag !== UNKNOWN && next?.morpheme.spelling !== '々'))
    return undefined;
  const { morpheme, start, end } = piece;

  if (next?.morpheme.spelling === '々' && is(piece, /^名詞/) && morpheme.reading) {
    const plural = {
      ...morpheme,
      spelling: `${morpheme.spelling}々`,
      reading: repeated(morpheme.reading),
      form: '複数',
    };
    return { ...spanning([piece, next], plural), readBy: 'guess' };
  }
  if (!morpheme.reading) {
    const inCompound = hasKanji(text.charAt(start - 1) + text.charAt(end));
    const reading = guessKanji(morpheme.spelling, text.slice(end), inCompound);
    return { ...piece, morpheme: uninflected(morpheme.spelling, reading, NOUN), readBy: 'guess' };
  }
  const kana = runFrom(pieces, index, isUnknownKana);
  return kana.length > 1
    ? spanning(kana, uninflected(spellingOf(kana), spellingOf(kana), UNKNOWN))
    : undefined;
});
