import { field, JLPT_LEVELS, SONG_LIMITS, type Jlpt } from '@hansojeol/study';
import { groupBy, uniq } from 'es-toolkit';
import { HIRAGANA, KANJI, KATAKANA, toHiragana } from '../japanese';

export interface Suggestion {
  term: string;
  /** In hiragana; empty when the dictionary does not say how the kanji are read. */
  reading: string;
  meaningKo?: string;
  jlpt?: Exclude<Jlpt, 'none'>;
}

/** What one row says about a word. Of several meanings, the lowest rank comes first. */
export type Finding = Suggestion & { rank?: number };

export const LEVELS = JLPT_LEVELS.filter(level => level !== 'none');

const MAX_WORD_LENGTH = 100;
const MAX_MEANINGS = 3;
const JAPANESE = new RegExp(`[${KANJI}${HIRAGANA}${KATAKANA}]`, 'u');
const KANA_ONLY = new RegExp(`^[${HIRAGANA}${KATAKANA}ー・]+$`);

const tidy = (text: string) => text.normalize('NFC').replace(/\s+/g, ' ').trim();

function inStandardForm(finding: Finding): Finding {
  const term = tidy(finding.term);
  const kana = [tidy(finding.reading), term].find(text => KANA_ONLY.test(text)) ?? '';
  const reading = toHiragana(kana);
  return { ...finding, term, reading, meaningKo: finding.meaningKo && tidy(finding.meaningKo) };
}

const isUsable = ({ term, reading, meaningKo = '' }: Finding) =>
  JAPANESE.test(term) &&
  Math.max(term.length, reading.length) <= MAX_WORD_LENGTH &&
  meaningKo.length <= SONG_LIMITS.meaningLength &&
  [term, meaningKo].every(field.isStorable);

function bestMeanings(findings: Finding[]): string {
  const ranked = findings.toSorted((a, b) => (a.rank ?? 0) - (b.rank ?? 0));
  const meanings = uniq(ranked.flatMap(({ meaningKo }) => meaningKo || [])).slice(0, MAX_MEANINGS);
  while (meanings.join('; ').length > SONG_LIMITS.meaningLength) meanings.pop();
  return meanings.join('; ');
}

/** One suggestion for each term and reading, with its best meanings and its easiest level. */
export function mergeFindings(findings: Finding[]): Suggestion[] {
  const standard = findings.filter(isUsable).map(inStandardForm);
  const words = groupBy(standard, ({ term, reading }) => `${term}\t${reading}`);
  return Object.entries(words).map(([word, found]) => {
    const [term = '', reading = ''] = word.split('\t');
    const meaningKo = bestMeanings(found);
    const jlpt = LEVELS.find(level => found.some(finding => finding.jlpt === level));
    return { term, reading, ...(meaningKo && { meaningKo }), ...(jlpt && { jlpt }) };
  });
}
