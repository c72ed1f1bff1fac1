import type { faces } from '../../tokens';
import charsByWidth from './glyphWidths.json' with { type: 'json' };

export type Script = keyof typeof faces;

/** `width` is in ems of the script's bold face. */
export interface Glyph {
  char: string;
  script: Script;
  width: number;
}

const HANGUL_WIDTH = 0.864;

const groups = (['korean', 'japanese'] as const).flatMap(script =>
  Object.entries(charsByWidth[script]).map(([hundredths, chars]) => ({
    script,
    width: Number(hundredths) / 100,
    chars,
  })),
);

function glyphOf(char: string): Glyph | undefined {
  if (/[가-힣]/.test(char)) return { char, script: 'korean', width: HANGUL_WIDTH };
  if (/\p{Unified_Ideograph}/u.test(char)) return { char, script: 'japanese', width: 1 };
  const group = groups.find(({ chars }) => chars.includes(char));
  return group && { char, script: group.script, width: group.width };
}

function drawable(char: string) {
  if (glyphOf(char)) return char;
  if (/[\p{M}\p{Cf}]/u.test(char)) return '';
  const plain = char.normalize('NFKC');
  return [...plain].every(glyphOf) ? plain : ' ';
}

/** What the two fonts can draw of a text, so that all renderers agree: 𝐀 is A, an emoji a gap. */
export function glyphsOf(text: string): Glyph[] {
  const kept = [...text.normalize()].map(drawable).join('').replace(/ +/g, ' ').trim();
  return [...kept].flatMap(char => glyphOf(char) ?? []);
}

export const widthOf = (glyphs: Glyph[]) => glyphs.reduce((sum, { width }) => sum + width, 0);

export const textOf = (glyphs: Glyph[]) => glyphs.map(({ char }) => char).join('');
