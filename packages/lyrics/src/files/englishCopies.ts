import { groupsOf, isJapanese, isKorean, type Row } from './rows';

const lettersOf = (text: string) => text.toLowerCase().replace(/[^\p{L}\d]/gu, '');

const repeats = (row: Row, original: Row) =>
  row.language === 'other' && lettersOf(row.text) === lettersOf(original.text);

/** The rows after `originals`, if they answer them one for one, `times` over. */
function answersTo(originals: Row[], following: Row[], times: number): Row[] {
  const expected = Array.from({ length: times }, () => originals).flat();
  const answered = expected.every((original, index) => {
    const row = following[index];
    return (
      row &&
      (isKorean(row) ||
        (repeats(row, original) && (row.startMs ?? original.startMs) === original.startMs))
    );
  });
  return answered ? following.slice(0, expected.length) : [];
}

/**
 * Fans copy an English line into the places of its pronunciation and translation. Such copies are
 * counted with the Korean rows from here on, so that the line is not sung two or three times.
 */
export function markEnglishCopies(rows: Row[]): Row[] {
  const ratio = rows.filter(isKorean).length / Math.max(1, rows.filter(isJapanese).length);
  const koreanPerLine = Math.min(2, Math.round(ratio));
  const answers = new Set<Row>();

  for (const [index, row] of rows.entries()) {
    if (row.language !== 'other' || answers.has(row)) continue;
    // Twice in a row is as likely to be sung twice, unless the pair stands apart.
    const standsApart = [rows[index - 1], rows[index + 2]].every(
      near => near?.passage !== row.passage,
    );
    if (koreanPerLine === 1 && !(standsApart && rows[index + 1]?.passage === row.passage)) continue;
    for (const answer of answersTo([row], rows.slice(index + 1), koreanPerLine))
      answers.add(answer);
  }

  for (const { sung, korean } of groupsOf(rows)) {
    const [firstKorean] = korean;
    if (!firstKorean || sung.filter(isJapanese).length < 2) continue;
    // A stanza translated as a whole; copies that open its translation were grouped with it.
    const stanza = sung.filter(row => !answers.has(row));
    const rest = rows.slice(rows.indexOf(firstKorean));
    for (let end = stanza.findLastIndex(isJapanese) + 1; end <= stanza.length; end++) {
      const found = answersTo(stanza.slice(0, end), [...stanza.slice(end), ...rest], koreanPerLine);
      for (const answer of found) answers.add(answer);
      if (found.length > 0) break;
    }
  }

  return rows.map(row => (answers.has(row) ? { ...row, language: 'korean' } : row));
}
