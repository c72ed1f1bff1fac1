import { hasKanji, vowelOf } from '@hansojeol/lyrics/japanese';
import type { PartOfSpeech } from '@hansojeol/lyrics/lexicon';
import type { Token } from '@hansojeol/study';

export const PART_OF_SPEECH_NAMES: Record<PartOfSpeech, string> = {
  noun: '명사',
  'suru-noun': '동작 명사',
  pronoun: '대명사',
  godan: '5단 동사',
  ichidan: '1단 동사',
  'irregular-verb': '불규칙 동사',
  'i-adjective': 'い형용사',
  'na-adjective': 'な형용사',
  adverb: '부사',
  adnominal: '연체사',
  conjunction: '접속사',
  interjection: '감탄사',
  prefix: '접두사',
  suffix: '접미사',
  counter: '조수사',
  numeral: '수사',
  expression: '관용 표현',
  name: '고유 명사',
  particle: '조사',
  'conjunctive-particle': '접속 조사',
  'final-particle': '종조사',
  auxiliary: '조동사',
};

/** Judged by the okurigana. It matters because verbs and adjectives are also found inflected. */
export function likelyPartOfSpeech({
  lemma,
  isParticle,
}: Pick<Token, 'lemma' | 'isParticle'>): PartOfSpeech {
  if (isParticle) return 'particle';
  const hasOkurigana = hasKanji(lemma) || /^[ァ-ヺー]+[いる]$/.test(lemma);
  if (!hasOkurigana) return 'noun';
  if (lemma.endsWith('い')) return 'i-adjective';
  const vowel = vowelOf(lemma.slice(-2, -1));
  if (lemma.endsWith('る') && (vowel === 'i' || vowel === 'e')) return 'ichidan';
  return /[うくぐすつぬぶむる]$/.test(lemma) ? 'godan' : 'noun';
}
