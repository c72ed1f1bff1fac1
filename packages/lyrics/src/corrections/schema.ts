import { field, JLPT_LEVELS, SONG_LIMITS } from '@hansojeol/study';
import { array, string, type InferType } from 'yup';

const words = (maxLength: number) => field.text(maxLength).matches(/\S/, '빈칸으로 둘 수 없어요.');

const kana = () =>
  field
    .text(SONG_LIMITS.readingLength)
    .matches(/^(?:[ぁ-ゖァ-ヺー]\p{Mn}?)+$/u, '읽는 법은 가나로만 써 주세요.');

const correctionSchema = field.exactly({
  /** The word as the lyrics write it. Text that is not one token yet becomes one. */
  surface: words(SONG_LIMITS.lineLength),
  /** Only in this line, counted from 1. */
  line: field.whole(1, SONG_LIMITS.lines).optional(),
  /** Only at this offset. */
  charStart: field.whole(0, SONG_LIMITS.lineLength).optional(),
  reading: kana().optional(),
  lemma: words(SONG_LIMITS.lineLength).optional(),
  lemmaReading: kana().optional(),
  meaningKo: words(SONG_LIMITS.meaningLength).optional(),
  jlpt: string().oneOf(JLPT_LEVELS, '급수는 N5부터 N1까지, 또는 none이에요.'),
});

export type Correction = InferType<typeof correctionSchema>;

export const correctionsSchema = array(correctionSchema)
  .strict()
  .required()
  .max(SONG_LIMITS.lemmas, `수정은 한 곡에 ${SONG_LIMITS.lemmas}개까지 할 수 있어요.`);
