/** Lines in any other language, usually English, are sung like the Japanese ones. */
export type Language = 'japanese' | 'korean' | 'other';

const HANGUL = /[가-힣]/;
const JAPANESE = /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/u;
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;

/** What people put between two languages on one line, the least ambiguous first. */
const SEPARATORS = [/\t/, /\s(?:\/+|[|｜／])\s/, /\s(?:[-–—=:→]|[-=]>)\s/, /[|｜/／→]/];
const BRACKETED_END = /^(.+?)[(（[【<〈《「]([^(（[【<〈《「]+)[)）\]】>〉》」]$/;
const WORD_BORDER = /(?<=\s)|(?<=[ぁ-ヶ\p{sc=Han}])(?=[가-힣])/u;
/** One for the pronunciation and one for the translation. */
const MAX_BRACKETS = 2;

export function languageOf(text: string): Language {
  if (HANGUL.test(text)) return 'korean';
  return JAPANESE.test(text) ? 'japanese' : 'other';
}

const mixesLanguages = (text: string) => HANGUL.test(text) && KANA.test(text);

const has = (language: Language, parts: string[]) =>
  parts.some(part => languageOf(part) === language);

function splitAtSeparator(text: string): string[] | undefined {
  return SEPARATORS.map(separator => text.split(separator).filter(part => part.trim())).find(
    parts => parts.length > 1 && !parts.some(mixesLanguages),
  );
}

function splitAtBracket(text: string, brackets: number): string[] | undefined {
  const [, before, korean = ''] = BRACKETED_END.exec(text) ?? [];
  if (!before || brackets === 0 || !HANGUL.test(korean)) return undefined;
  return [...split(before.trim(), brackets - 1), korean];
}

function splitAtSpace(text: string): string[] | undefined {
  const words = text.split(WORD_BORDER);
  const languages = words.map(languageOf);
  const japaneseFirst = languages.indexOf('japanese') < languages.indexOf('korean');
  const firstEnd = languages.lastIndexOf(japaneseFirst ? 'japanese' : 'korean') + 1;
  const secondStart = languages.indexOf(japaneseFirst ? 'korean' : 'japanese');
  const endsInHanja = !japaneseFirst && !KANA.test(text);
  if (firstEnd === 0 || firstEnd > secondStart || endsInHanja) return undefined;
  // English that opens the line opens its translation too: Oh 君よ Oh 그대여.
  const echo = words.slice(0, secondStart).indexOf(words[0] ?? '', firstEnd);
  const cut = echo < 0 ? secondStart : echo;
  return [words.slice(0, cut).join(''), words.slice(cut).join('')];
}

function split(text: string, brackets = MAX_BRACKETS): string[] {
  if (!HANGUL.test(text)) return [text];
  return splitAtSeparator(text) ?? splitAtBracket(text, brackets) ?? splitAtSpace(text) ?? [text];
}

/**
 * The parts of each line, where a file sets original, pronunciation and translation side by side.
 * The whole file decides, because a single "Yeah (그래)" or "너 / 나" is just a translated line.
 */
export function splitSideBySide(lines: string[]): string[][] {
  const candidates = lines.map(text => ({ text, parts: split(text) }));
  const korean = candidates.filter(({ text }) => HANGUL.test(text));
  const parted = korean.filter(({ parts }) => parts.length > 1);
  const nearlyAll = parted.length > 1 && parted.length >= 0.8 * korean.length;
  const besideOriginal = parted.filter(({ text }) => KANA.test(text)).length > korean.length / 3;

  return candidates.map(({ text, parts }) => {
    const holdsOriginal = has('japanese', parts) || has('other', parts);
    const isEvident = has('japanese', parts) && splitAtSeparator(text);
    return nearlyAll || (besideOriginal && holdsOriginal) || isEvident ? parts : [text];
  });
}
