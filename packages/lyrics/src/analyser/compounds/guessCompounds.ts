import { getKanjiReadings } from '../../furigana';
import { halfVoiced, hasKanji } from '../../japanese';
import { difficultyOf, isAffix } from '../../lexicon';
import { matchOf } from '../matchOf';
import { is, NOUN, spanning, spellingOf, uninflected, type Piece } from '../morpheme';
import { joining } from '../step';

const isLoneKanji = (piece?: Piece): piece is Piece =>
  piece?.morpheme.spelling.length === 1 &&
  hasKanji(piece.morpheme.spelling) &&
  piece.morpheme.spelling !== '々' &&
  is(piece, /^(名詞|接頭詞)/) &&
  !is(piece, /代名詞|非自立|副詞可能|,数|人名$/);

/** KANJIDIC lists readings alphabetically, so IPADIC's order says which is usual. */
function onReadingOf({ morpheme, rivals }: Piece): string | undefined {
  const { on } = getKanjiReadings(morpheme.spelling);
  return (
    [morpheme, ...rivals.map(rival => rival.morpheme)].find(({ reading }) => on.includes(reading))
      ?.reading ?? on[0]
  );
}

/** 鉄 + 板 is てっぱん, and 忍 + 法 is にんぽう. */
function soundedTogether(first: string, second: string): string {
  const doubles =
    (/.[つち]$/.test(first) && /^[かきくけこさしすせそたちつてとはひふへほ]/.test(second)) ||
    (/.く$/.test(first) && /^[かきくけこ]/.test(second));
  if (doubles) return `${first.slice(0, -1)}っ${halfVoiced(second)}`;
  return first + (first.endsWith('ん') ? halfVoiced(second) : second);
}

/** Two kanji that no dictionary joins are most often one coined word, read the Chinese way. */
export const guessCompounds = joining(/\p{sc=Han}{2}/u, (pieces, index, { lexicon }) => {
  const [previous, first, second] = [pieces[index - 1], pieces[index], pieces[index + 1]];
  if (!isLoneKanji(first) || !isLoneKanji(second) || second.readBy) return undefined;
  if (is(first, /接尾/) && is(previous, /^名詞/)) return undefined;

  const [front, back] = [first, second].map(({ morpheme }) => matchOf(lexicon, morpheme)?.entry);
  const [frontSound, backSound] = [onReadingOf(first), onReadingOf(second)];
  if (!frontSound || !backSound) return undefined;
  // Everyday words also just stand side by side in songs (夢 花), or take a suffix (星 達).
  const isNative = frontSound !== first.morpheme.reading || backSound !== second.morpheme.reading;
  const areWords =
    front &&
    back &&
    !isAffix(front.pos) &&
    isNative &&
    (backSound !== second.morpheme.reading || difficultyOf(back) < 3);
  if (areWords || (is(second, /接頭/) && back)) return undefined;

  const word = uninflected(
    spellingOf([first, second]),
    soundedTogether(frontSound, backSound),
    NOUN,
  );
  return { ...spanning([first, second], word), readBy: 'guess' };
});
