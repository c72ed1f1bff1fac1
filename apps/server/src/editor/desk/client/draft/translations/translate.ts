import { field, Refusal, SONG_LIMITS } from '@hansojeol/study';
import { uniqBy } from 'es-toolkit';
import type { DraftLine } from '../../../../drafts/wire';

const SECTION_LABEL = /^[[【].*[\]】]$/;

export const firstSungAt = (lines: DraftLine[], index: number) =>
  lines.findIndex(line => line.text === lines[index]?.text);

/** Translates a line wherever it is sung. */
export const translate = (lines: DraftLine[], text: string, translationKo: string) =>
  lines.map(line => (line.text === text ? { ...line, translationKo } : line));

/** One translation to a row. The block may leave out repeats, lines without Japanese, or both. */
export function translateAll(lines: DraftLine[], block: string): DraftLine[] {
  const rows = block
    .normalize('NFC')
    .split(/[\r\n]+/)
    .map(row => row.trim())
    .filter(Boolean);
  const unlabelled = rows.filter(row => !SECTION_LABEL.test(row));
  const japanese = lines.filter(line => line.tokens.length > 0);
  const distinct = (some: DraftLine[]) => uniqBy(some, line => line.text);

  for (const given of [unlabelled, rows]) {
    const targets = [lines, japanese, distinct(lines), distinct(japanese)].filter(
      some => some.length === given.length,
    );
    const [first] = targets;
    if (!first) continue;
    if (targets.some(other => other.some((line, index) => line !== first[index]))) {
      throw new Refusal(
        'invalid',
        '어느 줄을 뺀 해석인지 알 수 없으니 모든 줄의 해석을 넣어 주세요.',
      );
    }
    return lines.map(line => {
      const row =
        given[first.indexOf(line)] ?? given[first.findIndex(({ text }) => text === line.text)];
      const translationKo = field.parse(
        field.text(SONG_LIMITS.translationLength),
        row ?? line.translationKo,
      );
      return { ...line, translationKo };
    });
  }
  const expected = `${lines.length}줄(반복을 빼면 ${distinct(lines).length}줄)`;
  throw new Refusal('invalid', `가사는 ${expected}인데 해석은 ${unlabelled.length}줄이에요.`);
}
