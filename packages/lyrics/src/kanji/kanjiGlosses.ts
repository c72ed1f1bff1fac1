import { readFileSync } from 'node:fs';
import { once } from 'es-toolkit';
import { dataPath } from '../dataPath';
import { withModernKanji } from '../japanese';

const loadGlosses = once(() => {
  const [, ...rows] = readFileSync(dataPath('lexicon', 'kanji.tsv'), 'utf8').trim().split(/\r?\n/);
  return new Map(rows.map(row => row.split('\t')).map(([kanji, gloss]) => [kanji, gloss]));
});

/** The Korean 훈음 of each kanji in the text that has one: 約束 → { 約: '맺을 약', 束: '묶을 속' }. */
export function kanjiGlosses(text: string): Record<string, string> {
  const glosses = loadGlosses();
  return Object.fromEntries(
    [...text].flatMap(char => {
      const gloss = glosses.get(char) ?? glosses.get(withModernKanji(char.normalize('NFC')));
      return gloss ? [[char, gloss]] : [];
    }),
  );
}
