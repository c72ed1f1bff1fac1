import { eligibleLemmas } from '../rules/comprehension';
import { nextSchedule, type ReviewGrade } from '../rules/schedule';
import { isMarked, type ReviewItem } from '../rules/words';
import type { SongDetail, Token } from '../wire/catalog';
import type { SongFacts, StudyAction } from './events';
import type { Tables } from './rows';

/** One word at one place in a song. */
export interface WordPlace {
  lineIndex: number;
  token: Token;
}

export function factsOf(song: Omit<SongDetail, 'kanji'>): SongFacts {
  const { id, title, artist, artistId, artworkUrl, karaoke, revision } = song;
  const lemmas = eligibleLemmas(song.lines);
  return { id, title, artist, artistId, artworkUrl, karaoke, revision, lemmas };
}

export function markAction(
  tables: Pick<Tables, 'word'>,
  song: SongDetail,
  { lineIndex, token }: WordPlace,
): StudyAction<'mark'> {
  const word = tables.word.get(token.lemma);
  const line = song.lines[lineIndex];
  const { charStart, charEnd } = token;
  return {
    type: 'mark',
    songId: song.id,
    lemma: token.lemma,
    startsOver: word !== undefined && !isMarked(word),
    snapshot: {
      reading: token.lemmaReading,
      meaningKo: token.meaningKo,
      jlpt: token.jlpt,
      line: line
        ? {
            index: lineIndex,
            text: line.text,
            translationKo: line.translationKo,
            charStart,
            charEnd,
          }
        : null,
    },
  };
}

/** A review carries its result. Replaying two phones' grades would compound the interval. */
export const reviewAction = (item: ReviewItem, grade: ReviewGrade): StudyAction<'review'> => ({
  type: 'review',
  lemma: item.lemma,
  grade,
  isFirst: item.lastReviewedAt === null,
  schedule: nextSchedule(item.schedule, grade),
});
