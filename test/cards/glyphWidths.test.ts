import { faces } from '@hansojeol/design/tokens';
import { groupBy, mapValues } from 'es-toolkit';
import { openSync } from 'fontkit';
import { expect, test } from 'vitest';
import { fontPath } from '../../apps/server/src/fontPath';

const UNIFORM = /[가-힣\p{Unified_Ideograph}]/u;
const INKLESS = /[\p{C}\p{M}\p{Z}]/u;
const JAPANESE = /[\u3001-\u30FF\uFF01-\uFF9F]/u;

const korean = openSync(fontPath(faces.korean.bold));
const japanese = openSync(fontPath(faces.japanese.bold));

const charsOf = font => font.characterSet.map(code => String.fromCodePoint(code));
const has = (font, char) => font.hasGlyphForCodePoint(char.codePointAt(0));
const widthIn = (font, char) =>
  Math.round((100 * font.glyphForCodePoint(char.codePointAt(0)).advanceWidth) / font.unitsPerEm);

const fontFor = char =>
  has(korean, char) && !(JAPANESE.test(char) && has(japanese, char)) ? korean : japanese;

function charsByWidth(font) {
  const chars = charsOf(font)
    .filter(char => fontFor(char) === font && char === char.normalize())
    .filter(char => char === ' ' || !(UNIFORM.test(char) || INKLESS.test(char)));
  return mapValues(
    groupBy(chars, char => widthIn(font, char)),
    group => group.join(''),
  );
}

test('the table of glyph widths matches the fonts (vitest -u rewrites it)', async () => {
  const table = { korean: charsByWidth(korean), japanese: charsByWidth(japanese) };
  await expect(`${JSON.stringify(table, null, 2)}\n`).toMatchFileSnapshot(
    '../../packages/design/src/card/text/glyphWidths.json',
  );
});
