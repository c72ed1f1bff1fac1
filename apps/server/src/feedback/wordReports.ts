import {
  Refusal,
  type LyricLine,
  type SongDetail,
  type WordFault,
  type WordReport,
} from '@hansojeol/study';
import { and, countDistinct, desc, eq, inArray, isNotNull, min, sql } from 'drizzle-orm';
import { groupBy, isEqual, mapValues, pick } from 'es-toolkit';
import { songDetail } from '../catalog/songs';
import { artists, songs } from '../catalog/tables';
import type { Queries } from '../database/connect';
import { wordReports } from './tables';

const MOST_RANKED = 50;

/** A learner who reports the same fault again still counts once. */
export async function reportWord(db: Queries, userId: string, report: WordReport) {
  const { lines } = await songDetail(db, report.songId);
  const lemma = report.lemma.normalize('NFC');
  if (!lines.some(({ tokens }) => tokens.some(token => token.lemma === lemma))) {
    throw new Refusal('not_found', '지금 공개된 가사에는 없는 단어예요.');
  }
  await db
    .insert(wordReports)
    .values({ ...report, lemma, userId })
    .onConflictDoNothing();
}

export function mostReportedWords(db: Queries) {
  const learners = countDistinct(wordReports.userId);
  return db
    .select({
      songId: songs.id,
      title: songs.title,
      artist: artists.name,
      lemma: wordReports.lemma,
      faults: sql<WordFault[]>`array_agg(distinct ${wordReports.fault})`,
      learners,
    })
    .from(wordReports)
    .innerJoin(songs, eq(songs.id, wordReports.songId))
    .innerJoin(artists, eq(artists.id, songs.artistId))
    .where(isNotNull(songs.lyricsVersion))
    .groupBy(songs.id, artists.id, wordReports.lemma)
    .orderBy(desc(learners), min(wordReports.createdAt))
    .limit(MOST_RANKED);
}

export async function closeReports(db: Queries, songId: string, lemmas: string[]) {
  await db
    .delete(wordReports)
    .where(and(eq(wordReports.songId, songId), inArray(wordReports.lemma, lemmas)));
}

/** By lemma, everything about its occurrences that a learner can report. */
const reportables = (lines: LyricLine[]) =>
  mapValues(
    groupBy(
      lines.flatMap(line => line.tokens),
      token => token.lemma,
    ),
    tokens =>
      tokens.map(token => pick(token, ['surface', 'reading', 'lemmaReading', 'meaningKo', 'jlpt'])),
  );

/** Closes the reports about the words that a song's new lines change or remove. */
export function closeAnsweredReports(db: Queries, song: SongDetail, lines: LyricLine[]) {
  const [before, after] = [reportables(song.lines), reportables(lines)];
  const changed = Object.keys(before).filter(lemma => !isEqual(before[lemma], after[lemma]));
  return closeReports(db, song.id, changed);
}
