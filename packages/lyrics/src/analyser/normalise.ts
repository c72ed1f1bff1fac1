import { splitByKanji } from '../furigana';
import { bracketedKanaIn, KANJI, toHiragana, unvoiced, voiced, withModernKanji } from '../japanese';

/** An author's reading, which followed the text that ends at `end`. */
export interface InlineReading {
  end: number;
  reading: string;
}

/** A line in standard characters, with where each of its UTF-16 units starts and ends in the source. */
export interface NormalisedLine {
  text: string;
  starts: number[];
  ends: number[];
  inlineReadings: InlineReading[];
}

const WORD_BEFORE = new RegExp(`([${KANJI}]+)\\p{VS}?([ぁ-ゖ]*)$`, 'u');
const CALLS =
  /^(?:[あぁー]{2,}|(?:はい|へい|ほい|おい|おー|ふー|いぇい|いえい|うぉー|らら|それ|よいしょ|ねえ|ねぇ|ほら|そう|ずっと|もっと|きっと)[らーっ]*)+$/;
const SENTENCE_END = /..(?:[だたるてい][よね]|てる|です|ます)$/;

/** Tells a reading from backing vocals, by what it follows and how it sounds. */
function isReading(before: string, kana: string): boolean {
  const [, kanji, okurigana] = WORD_BEFORE.exec(before.slice(-30)) ?? [];
  if (!kanji) return false;
  if (okurigana) return kana.length > okurigana.length && kana.endsWith(okurigana);
  if (splitByKanji(kanji, kana)) return true;
  return kana.length <= 4 * kanji.length + 4 && !CALLS.test(kana) && !SENTENCE_END.test(kana);
}

const CHARACTER = /[^][ﾞﾟ\p{VS}]?/uy;
const PLAIN_LINE = /^[ -'*-}ぁ-ゖァ-ヺー、。々一-鿿]*$/;
const WIDTH_OR_RADICAL = /[\u2e80-\u2fdf\uff00-\uffef]/;
const INVISIBLE = /^[\u00ad\u200b\u2060\ufeff]/;

function standardised(character: string, previous: string): string {
  if (INVISIBLE.test(character)) return '';
  const [letter = ''] = WIDTH_OR_RADICAL.test(character) ? character.normalize('NFKC') : character;
  if (letter === '~') return '〜';
  if (/[ゝヽゞヾ]/.test(letter) && /[ぁ-ゖァ-ヺ]/.test(previous)) {
    return /[ゞヾ]/.test(letter) ? voiced(previous) : unvoiced(previous);
  }
  return withModernKanji(letter);
}

/** Folds widths, old kanji and repeat marks, and lifts authors' readings out of the text. */
export function normalise(source: string): NormalisedLine {
  const line: NormalisedLine = { text: '', starts: [], ends: [], inlineReadings: [] };
  if (PLAIN_LINE.test(source)) {
    for (let at = 0; at < source.length; at++) {
      line.starts.push(at);
      line.ends.push(at + 1);
    }
    line.text = withModernKanji(source);
    return line;
  }
  const brackets = new Map(bracketedKanaIn(source).map(match => [match.index, match[0]]));
  let standard = '';
  for (let at = 0; at < source.length;) {
    const bracket = brackets.get(at);
    const reading =
      bracket && toHiragana(bracket.slice(1, -1).normalize('NFKC')).replaceAll('・', '');
    if (reading && isReading(source.slice(0, at), reading)) {
      line.inlineReadings.push({ end: line.text.length, reading });
      at += bracket.length;
      continue;
    }
    CHARACTER.lastIndex = at;
    CHARACTER.test(source);
    const end = CHARACTER.lastIndex;
    standard = standardised(source.slice(at, end), standard);
    line.text += standard;
    while (line.starts.length < line.text.length) {
      line.starts.push(at);
      line.ends.push(end);
    }
    at = end;
  }
  return line;
}
