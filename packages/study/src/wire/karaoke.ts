import type { LocalDate } from '../dates';
import type { Chain, KaraokeNumber, Song } from './catalog';

/** Both chains date their releases by the Korean calendar, wherever the learner is. */
export const KARAOKE_TIME_ZONE = 'Asia/Seoul';

export const CHAIN_NAMES: Record<Chain, string> = { tj: 'TJ', ky: '금영' };

export interface KaraokeRelease extends KaraokeNumber {
  /** Without its tie-in. */
  title: string;
  artist: string;
  /** The anime, drama or game that the song is from. */
  tieIn: string | null;
  releaseDate: LocalDate;
  song: Song;
}

export interface ReleaseQuery {
  /** Both ends are included. */
  from: LocalDate;
  to: LocalDate;
  /** Both chains when left out. */
  chain?: Chain;
  /** The `next` of the page before. */
  after?: string;
}

export interface ReleasePage {
  /** Newest date first. */
  releases: KaraokeRelease[];
  next: string | null;
  /** The nearest dates outside the range that have releases, so that empty days can be skipped. */
  earlier: LocalDate | null;
  later: LocalDate | null;
}
