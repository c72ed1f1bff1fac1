import { string, type InferType } from 'yup';
import { SONG_LIMITS } from './catalog';
import { exactly, id, text } from './fields';

export const WORD_FAULTS = ['reading', 'meaning', 'split', 'level'] as const;
export type WordFault = (typeof WORD_FAULTS)[number];

export const WORD_FAULT_NAMES: Record<WordFault, string> = {
  reading: '읽는 법이 달라요',
  meaning: '뜻이 달라요',
  split: '단어가 잘못 나뉘었어요',
  level: '급수가 이상해요',
};

export const wordReportSchema = exactly({
  songId: id(),
  lemma: text(SONG_LIMITS.lineLength).required(),
  fault: string().required().oneOf(WORD_FAULTS),
});

export type WordReport = InferType<typeof wordReportSchema>;
