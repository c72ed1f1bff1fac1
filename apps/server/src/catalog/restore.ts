import { sql } from 'drizzle-orm';
import type { Queries } from '../database/connect';
import { songs } from './tables';

/** More edits than one song gets between a backup and its restore. */
const REVISION_GAP = 1000;

/** After a restore, phones may have cached revisions that the database would otherwise issue again. */
export async function advanceSongRevisions(db: Queries) {
  await db.update(songs).set({ revision: sql`${songs.revision} + ${REVISION_GAP}` });
}
