import { toHiragana } from 'wanakana';
import { kanaToHangul } from '../hangul';
import { isJapanese, type Row } from './rows';
import { ALIKE, likeness, spelledSound, writtenSound } from './sounds';

/** How far under its line romaji may stand: after a translation and a pronunciation. */
const REACH = 3;

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[a-z]+/g) ?? [];

function romanises(latin: Row, japanese: Row): boolean {
  const english = wordsOf(japanese.text);
  const words = wordsOf(latin.text).filter(word => !english.includes(word));
  const kana = toHiragana(
    words
      .join(' ')
      .replaceAll('tch', 'cch')
      .replace(/m(?=[bp])/g, 'n'),
  );
  return (
    !/[a-z]/.test(kana) &&
    likeness(writtenSound(japanese.text), spelledSound(kanaToHangul(kana))) >= ALIKE
  );
}

/** Drops romaji where most lines have it; a lone "Sayonara" after さよなら is sung. */
export function withoutRomaji(rows: Row[]): Row[] {
  const romaji = new Set<Row>();
  for (const [index, row] of rows.entries()) {
    if (!isJapanese(row)) continue;
    const next = rows
      .slice(index + 1, index + 1 + REACH)
      .find(({ language }) => language !== 'korean');
    if (next?.language === 'other' && romanises(next, row)) romaji.add(next);
  }
  return romaji.size > rows.filter(isJapanese).length / 2
    ? rows.filter(row => !romaji.has(row))
    : rows;
}
