import { faces } from '../../tokens';
import { rounded } from '../svg';
import { glyphsOf, widthOf, type Script } from './glyphs';

// The app takes the first name and resvg the second. iOS needs the weight even with the first.
const FAMILIES: Record<Script, string> = {
  korean: `${faces.korean.bold}, Pretendard`,
  japanese: `${faces.japanese.bold}, BIZ UDPGothic`,
};

/** All that a renderer has to load. */
export const CARD_FONTS = [faces.korean.bold, faces.japanese.bold];

export const SHARE_LEFT_OF_X = { left: 0, centre: 0.5, right: 1 };

export interface Setting {
  x: number;
  /** The baseline. */
  y: number;
  size: number;
  fill: string;
  opacity?: number;
  align?: keyof typeof SHARE_LEFT_OF_X;
}

// react-native-svg decodes no entities and would print `&amp;`, but every parser reads CDATA.
const literal = (text: string) => `<![CDATA[${text.replaceAll(']]>', ']]]]><![CDATA[>')}]]>`;

export const measure = (text: string, size: number) => widthOf(glyphsOf(text)) * size;

/** One line. Each script's run is placed by itself, which leaves renderers no font to choose. */
export function lettering(text: string, setting: Setting): string {
  const { x, y, size, fill, opacity = 1, align = 'left' } = setting;
  const glyphs = glyphsOf(text);
  const runs: { script: Script; left: number; chars: string }[] = [];
  let left = x - widthOf(glyphs) * size * SHARE_LEFT_OF_X[align];
  for (const { char, script, width } of glyphs) {
    const run = runs.at(-1);
    // A run never starts with a space, which only some renderers would keep.
    if (run?.script === script && run.chars !== ' ') run.chars += char;
    else runs.push({ script, left, chars: char });
    left += width * size;
  }
  const paint = `fill="${fill}" fill-opacity="${opacity}"`;
  return runs
    .filter(run => run.chars !== ' ')
    .map(run => {
      const font = `font-family="${FAMILIES[run.script]}" font-weight="bold" font-size="${size}"`;
      const place = `x="${rounded(run.left)}" y="${rounded(y)}"`;
      return `<text ${place} ${font} ${paint}>${literal(run.chars.trimEnd())}</text>`;
    })
    .join('');
}
