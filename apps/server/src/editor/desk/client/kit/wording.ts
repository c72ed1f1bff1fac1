import type { Genre, Jlpt } from '@hansojeol/study';

export const GENRE_NAMES: Record<Genre, string> = {
  jpop: 'J-POP',
  anime: '애니메이션',
  vocaloid: '보컬로이드',
  other: '기타',
};

export const LEVEL_NAMES: Record<Jlpt, string> = {
  N5: 'N5',
  N4: 'N4',
  N3: 'N3',
  N2: 'N2',
  N1: 'N1',
  none: '없음',
};

const moment = new Intl.DateTimeFormat('ko', { dateStyle: 'long', timeStyle: 'short' });

export const momentText = (iso: string) => moment.format(new Date(iso));
