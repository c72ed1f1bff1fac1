import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ankiFile } from '../../apps/mobile/src/lib/ankiFile';

const rowsOf = file =>
  parse(file, { delimiter: '\t', comment: '#', comment_no_infix: true, record_delimiter: '\n' });

test('a word becomes a front, a back and tags, with HTML off and the lemma as its identity', () => {
  const line = { text: '<b>夢</b>の"約束"', translationKo: '꿈의 약속' };
  const file = ankiFile([
    { lemma: '夢', jlpt: 'N4', snapshots: [{ reading: 'ゆめ', meaningKo: '꿈', line }] },
  ]);
  expect(file).toMatch(/^#separator:Tab\n#html:false\n/);
  expect(rowsOf(file)).toEqual([['夢', `ゆめ\n꿈\n\n${line.text}\n꿈의 약속`, '한소절 JLPT_N4']]);
});

test('no text can break out of its cell or start a formula', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@#"\t\r\n a夢'), minLength: 1 });
  const staysText = fc.property(text, text, (lemma, reading) => {
    const rows = rowsOf(
      ankiFile([{ lemma, jlpt: 'none', snapshots: [{ reading, meaningKo: reading, line: null }] }]),
    );
    expect(rows).toEqual([Array(3).fill(expect.not.stringMatching(/^\s*[=+\-@]/))]);
  });
  fc.assert(staysText, { seed: 1, numRuns: 500 });
});
