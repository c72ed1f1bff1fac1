import { field, Refusal, SONG_LIMITS } from '@hansojeol/study';
import { object } from 'yup';
import { openArchive } from './archive';
import { readBank } from './banks';
import { mergeFindings, type Finding, type Suggestion } from './suggestions';

export interface YomitanDictionary {
  title: string;
  revision: string;
  /** The dictionary's own credit and licence notice; empty if it has none. */
  attribution: string;
  /** No two have the same term and reading. */
  suggestions: Suggestion[];
}

const MAX_ATTRIBUTION_LENGTH = 10_000;
/** A dictionary in another language is refused after this many banks, not after all of them. */
const TRIAL_BANKS = 2;

const indexSchema = object({
  title: field.text(SONG_LIMITS.nameLength).required(),
  revision: field.text(SONG_LIMITS.nameLength),
  attribution: field.text(MAX_ATTRIBUTION_LENGTH).notRequired(),
})
  .strict()
  .required();

/** Reads the Korean meanings and JLPT levels of a Yomitan dictionary. Progress counts its banks. */
export function readYomitan(
  zip: Uint8Array,
  onProgress?: (done: number, total: number) => void,
): YomitanDictionary {
  const { index, banks } = openArchive(zip);
  const about = index.read();
  if (!indexSchema.isValidSync(about)) {
    throw new Refusal(
      'invalid',
      `${index.name} 파일에서 사전의 이름, 버전, 출처를 읽을 수 없어요.`,
    );
  }

  const findings: Finding[][] = [];
  const foundNothing = () => findings.every(bank => bank.length === 0);
  for (const bank of banks) {
    if (findings.length === TRIAL_BANKS && foundNothing()) break;
    findings.push(readBank(bank));
    onProgress?.(findings.length, banks.length);
  }

  const suggestions = mergeFindings(findings.flat());
  if (suggestions.length === 0) {
    throw new Refusal(
      'invalid',
      '일본어 단어의 한국어 뜻이나 JLPT 급수가 들어 있는 사전이 아니에요.',
    );
  }
  const { title, revision, attribution } = about;
  return { title, revision, attribution: attribution ?? '', suggestions };
}
