import type { Tables } from '../sync/rows';
import { comprehensionOf } from './comprehension';
import { CARD_GRADES, cardId, type CardGrade, type CardIdentity } from './grades';
import { isMarkedIn } from './words';

export const SONGS_PER_ARTIST_CARD = 3;

const gradesFrom = (grade: CardGrade) => CARD_GRADES.slice(CARD_GRADES.indexOf(grade));

/** The artist's songs that hold a card of this grade or a higher one, stopped songs included. */
export function songsAtGrade(
  tables: Pick<Tables, 'card' | 'song'>,
  artistId: string,
  grade: CardGrade,
): Set<string> {
  const qualifying = [...tables.card.values()].filter(
    card =>
      card.kind === 'song' &&
      gradesFrom(grade).includes(card.grade) &&
      tables.song.get(card.refId)?.value.artistId === artistId,
  );
  return new Set(qualifying.map(card => card.refId));
}

/** The cards not yet held that a song at this grade brings: its own, then its artist's. */
export function cardsForGrade(tables: Tables, songId: string, grade: CardGrade): CardIdentity[] {
  const song = tables.song.get(songId)?.value;
  if (!song) return [];
  const artistGrade = CARD_GRADES.findLast(candidate => {
    const songs = songsAtGrade(tables, song.artistId, candidate);
    if (gradesFrom(candidate).includes(grade)) songs.add(songId);
    return songs.size >= SONGS_PER_ARTIST_CARD;
  });
  const cards: CardIdentity[] = [{ kind: 'song', refId: songId, grade }];
  if (artistGrade) cards.push({ kind: 'artist', refId: song.artistId, grade: artistGrade });
  return cards.filter(card => !tables.card.get(cardId(card)));
}

export function hasMarkedWords(tables: Pick<Tables, 'word'>, songId: string): boolean {
  for (const word of tables.word.values()) if (isMarkedIn(word, songId)) return true;
  return false;
}

/**
 * What opening a song or ending a review earns. A mark is no checkpoint: the first of three marks
 * in a ten-word song would pass through 90% and earn gold.
 */
export function cardsAtCheckpoint(tables: Tables, songId: string): CardIdentity[] {
  const song = tables.song.get(songId)?.value;
  if (!song || tables.study.get(songId)?.status.value !== 'active') return [];
  const { grade } = comprehensionOf(tables, song.lemmas);
  const cards = grade ? cardsForGrade(tables, songId, grade) : [];
  return cards.length > 0 && hasMarkedWords(tables, songId) ? cards : [];
}
