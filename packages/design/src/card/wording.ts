import { GRADE_THRESHOLDS, SONGS_PER_ARTIST_CARD } from '@hansojeol/study';
import type { CardFace } from './face';
import { GRADE_LOOKS, KIND_NAMES } from './looks';

type Award = Pick<CardFace, 'kind' | 'grade'>;

export const TAGLINE = '노래 가사로 배우는 일본어';

/** 골드 노래 카드 */
export const cardName = ({ kind, grade }: Award) =>
  `${GRADE_LOOKS[grade].name} ${KIND_NAMES[kind]}`;

/** What the card was earned for: one sentence, in two lines. */
export function achievement({ kind, grade }: Award): [string, string] {
  const what = kind === 'song' ? '이 노래의 가사를' : `이 아티스트의 ${SONGS_PER_ARTIST_CARD}곡을`;
  return [what, `${GRADE_THRESHOLDS[grade]}% 이상 이해했어요`];
}
