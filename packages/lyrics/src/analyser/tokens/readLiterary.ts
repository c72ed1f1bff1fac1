import type { Lexicon } from '../../lexicon';
import { NEGATIVE } from '../rules/endings';
import { LITERARY_INTENT } from '../rules/extraEndings';
import type { AnalysedLine, AnalysedToken } from '../types';

type Line = Omit<AnalysedLine, 'hangul'>;

/** Phrases that are classical in any song. */
const CLASSICAL_PHRASE = /いざ|んと(す|し|欲)|んが(ため|為)|んばかり/;

/** Classical words that are spelled like a modern form. They count only before a noun. */
const LOOKALIKES = new Map([['います', '在す']]);

const countLinesWithForm = (lines: Line[], form: RegExp) =>
  lines.filter(({ tokens }) => tokens.some(({ forms }) => forms.some(name => form.test(name))))
    .length;

function isClassical(lines: Line[]): boolean {
  const classicalCount = countLinesWithForm(lines, /^(?!부정).*\(문어\)/);
  return (
    classicalCount >= lines.length / 6 &&
    classicalCount > 2 * countLinesWithForm(lines, /^(과거|진행·상태|희망)$/)
  );
}

function reread(
  token: AnalysedToken,
  next: AnalysedToken | undefined,
  lexicon: Lexicon,
): AnalysedToken {
  const { surface, forms, charEnd } = token;
  if (forms.at(-1) === NEGATIVE && /(?<!ませ)ん$/.test(surface))
    return { ...token, forms: forms.with(-1, LITERARY_INTENT) };
  const entry = lexicon
    .spelled(LOOKALIKES.get(surface) ?? '')
    .find(({ reading }) => reading === surface);
  if (!entry || next?.charStart !== charEnd || next.isParticle) return token;
  const { lemma, reading, meaningKo, jlpt } = entry;
  return { ...token, lemma, lemmaReading: reading, meaningKo, jlpt, forms: [] };
}

/** 帰らん is "won't go home" in speech and "shall go home" in an old song; the whole song tells which. */
export function readLiterary(lines: Line[], lexicon: Lexicon): Line[] {
  const isOldSong = isClassical(lines);
  return lines.map(line =>
    isOldSong || CLASSICAL_PHRASE.test(line.text)
      ? {
          ...line,
          tokens: line.tokens.map((token, index) => reread(token, line.tokens[index + 1], lexicon)),
        }
      : line,
  );
}
