import { alignFurigana } from '../../furigana';
import { hasKanjiOrDigit, getScript, toHiragana, withoutBracketedKana } from '../../japanese';
import { isGrammar } from '../../lexicon';
import { is, type Context, type Piece } from '../morpheme';
import type { AnalysedToken } from '../types';
import { chooseHomophone } from './chooseHomophone';
import { getOkurigana } from '../readings/substitutes';
import { doubtAbout } from './doubtAbout';
import type { Word } from './groupWords';
import type { NormalisedLine } from '../normalise';

const asSung = (kana: string) =>
  /[ァ-ヴ〜]/.test(kana) ? toHiragana(kana).replaceAll('〜', 'ー') : kana;

/** Kanji sound as the dictionary says, and kana as they are written: 届け〜 is とどけー. */
export function getSound({ morpheme, start, end, sung }: Piece, text: string): string {
  const written = text.slice(start, end);
  if (sung) return sung;
  if (!hasKanjiOrDigit(written)) return asSung(written);
  if (written === morpheme.spelling) return morpheme.reading;
  const stem = morpheme.reading.slice(0, morpheme.reading.length - getOkurigana(morpheme).length);
  return stem + asSung(/[ぁ-ゖァ-ヴー〜]*$/.exec(written)?.[0] ?? '');
}

/** How everything after the word's head sounds, including a trailing stretch mark. */
function readEndings({ head, endings, end }: Word, text: string): string {
  if (end === head.end) return '';
  const sounds = endings.reduce((sound, ending) => sound + getSound(ending, text), '');
  return asSung(sounds + text.slice((endings.at(-1) ?? head).end, end));
}

export function createToken(
  word: Word,
  source: string,
  line: NormalisedLine,
  context: Context,
): AnalysedToken {
  const { head } = word;
  const { text } = context;
  const [charStart = 0, charEnd = 0] = [line.starts[head.start], line.ends[word.end - 1]];
  const surface = source.slice(charStart, charEnd);
  const tail = readEndings(word, text);
  const reading = getSound(head, text) + tail;

  const match = chooseHomophone(head, context);
  const entry = match?.entry;

  const token: AnalysedToken = {
    surface,
    lemma: entry?.lemma ?? head.morpheme.base,
    reading,
    lemmaReading: entry?.reading ?? head.morpheme.baseReading,
    meaningKo: entry?.meaningKo ?? '',
    jlpt: entry?.jlpt ?? 'none',
    script: getScript(line.inlineReadings.length ? withoutBracketedKana(surface) : surface),
    charStart,
    charEnd,
    isParticle: entry ? isGrammar(entry.pos) : is(head, /^助/),
    furigana: alignFurigana(surface, reading),
    forms: match?.forms.length ? [...match.forms, ...word.forms] : word.forms,
  };
  const doubt = token.isParticle ? undefined : doubtAbout(head, match, tail, context);
  if (doubt) token.doubt = doubt;
  return token;
}
