import type { LocalDate } from '../dates';
import type { Link, Tables, Word } from '../sync/rows';
import type { Jlpt } from '../wire/catalog';
import { NEW_SCHEDULE, stageOf, type Schedule } from './schedule';

/** A marked word, with everything about it that is derived rather than stored. */
export interface ReviewItem {
  lemma: string;
  jlpt: Jlpt;
  /** Earliest mark first. */
  songIds: string[];
  /** The song whose line the card shows. */
  sourceSongId: string;
  state: 'learning' | 'review' | 'known' | 'suspended';
  schedule: Schedule;
  dueDate: LocalDate;
  /** The date of the last review, or of the mark while the word is new. */
  scheduledOn: LocalDate;
  markedAt: number;
  /** Null while the word is new. */
  lastReviewedAt: number | null;
}

export const isMarkedIn = (word: Word | undefined, songId: string) =>
  Boolean(word?.links[songId]?.value);

export const isMarked = (word: Word) => Object.values(word.links).some(link => link.value);

const isStopped = (tables: Pick<Tables, 'study'>, songId: string) =>
  tables.study.get(songId)?.status.value === 'stopped';

function linksOf(word: Word) {
  const links: { songId: string; at: number; link: Link }[] = [];
  for (const [songId, { at, value }] of Object.entries(word.links)) {
    if (value) links.push({ songId, at, link: value });
  }
  return links.sort((a, b) => a.at - b.at || (a.songId < b.songId ? -1 : 1));
}

export function reviewItemOf(tables: Pick<Tables, 'study'>, word: Word): ReviewItem | null {
  const links = linksOf(word);
  const [first] = links;
  if (!first) return null;
  const active = links.find(({ songId }) => !isStopped(tables, songId));
  const source = active ?? first;
  const progress = word.progress?.value;
  const schedule = progress ?? NEW_SCHEDULE;
  return {
    lemma: word.lemma,
    jlpt: source.link.jlpt,
    songIds: links.map(({ songId }) => songId),
    sourceSongId: source.songId,
    state: active ? stageOf(schedule) : 'suspended',
    schedule,
    dueDate: progress?.dueDate ?? first.link.markedOn,
    scheduledOn: progress?.reviewedOn ?? first.link.markedOn,
    markedAt: first.at,
    lastReviewedAt: progress && word.progress ? word.progress.at : null,
  };
}

export function reviewItems(tables: Pick<Tables, 'word' | 'study'>): ReviewItem[] {
  const items: ReviewItem[] = [];
  for (const word of tables.word.values()) {
    const item = reviewItemOf(tables, word);
    if (item) items.push(item);
  }
  return items;
}
