import { snapshotId, type Row, type StudyEvent } from '@hansojeol/study';
import { and, eq, inArray, like, sql } from 'drizzle-orm';
import { songs } from '../catalog/tables';
import type { Database, Queries } from '../database/connect';
import { saveRows, withLearner } from './rows';
import { studyEvents, studyRows } from './tables';

/** A phone that was offline may still send lines of a song that has since been taken down. */
export async function withoutWithdrawnLines(tx: Queries, events: StudyEvent[]) {
  const songIds = events.flatMap(event => (event.type === 'mark' ? event.songId : []));
  if (songIds.length === 0) return events;
  // The lock makes a take-down wait for this sync, so that its blanking then sees these marks.
  const marked = await tx
    .select({ id: songs.id, takenDownAt: songs.takenDownAt })
    .from(songs)
    .where(inArray(songs.id, [...new Set(songIds)]))
    .orderBy(songs.id)
    .for('share');
  const withdrawn = new Set(marked.filter(song => song.takenDownAt).map(song => song.id));
  return events.map(event =>
    event.type === 'mark' && withdrawn.has(event.songId)
      ? { ...event, snapshot: { ...event.snapshot, line: null } }
      : event,
  );
}

async function blankForLearner(tx: Queries, userId: string, songId: string) {
  const isMarkInSong = sql`${studyEvents.event} @> ${JSON.stringify({ type: 'mark', songId })}`;
  await tx
    .update(studyEvents)
    .set({ event: sql`jsonb_set(${studyEvents.event}, '{snapshot,line}', 'null')` })
    .where(and(eq(studyEvents.userId, userId), isMarkInSong));
  const { kind, id, value } = studyRows;
  const blanked = await tx
    .select({ kind, id, value: sql`jsonb_set(${value}, '{value,line}', 'null')` })
    .from(studyRows)
    .where(
      and(eq(studyRows.userId, userId), eq(kind, 'snapshot'), like(id, snapshotId(songId, '%'))),
    );
  await saveRows(tx, userId, blanked as Row[]);
}

/**
 * Removes a song's lines from every learner's snapshots and events; words and schedules stay.
 * Call it after the take-down has committed. It is safe to run again.
 */
export async function blankSourceLines(db: Database, songId: string) {
  const learners = await db
    .select({ userId: studyRows.userId })
    .from(studyRows)
    .where(and(eq(studyRows.kind, 'study'), eq(studyRows.id, songId)));
  for (const { userId } of learners) {
    await withLearner(db, userId, tx => blankForLearner(tx, userId, songId));
  }
}
