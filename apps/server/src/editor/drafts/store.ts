import { Refusal } from '@hansojeol/study';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Queries } from '../../database/connect';
import { only } from '../../database/only';
import { drafts } from './tables';

export type DraftRow = typeof drafts.$inferSelect;

/** Who changes which draft, and the revision of it that they are looking at. */
export interface Turn {
  id: string;
  revision: number;
  editor: string;
}

export const isAt = ({ id, revision }: Pick<Turn, 'id' | 'revision'>) =>
  and(eq(drafts.id, id), eq(drafts.revision, revision));

// The lines are nearly all of a row, and whoever writes them has them already.
const withoutLines = omit(getTableColumns(drafts), ['lines']);

export async function addDraft(db: Queries, draft: typeof drafts.$inferInsert): Promise<DraftRow> {
  const added = await db.insert(drafts).values(draft).returning(withoutLines);
  return { ...only(added), lines: draft.lines };
}

export async function findDraft(db: Queries, id: string): Promise<DraftRow> {
  const [draft] = await db.select().from(drafts).where(eq(drafts.id, id));
  if (!draft) throw new Refusal('not_found', '이미 공개됐거나 지워진 초안이에요.');
  return draft;
}

function overtaken({ updatedBy }: DraftRow, { editor }: Turn) {
  const by = updatedBy === editor ? '다른 창에서' : `${updatedBy} 님이`;
  return new Refusal('conflict', `${by} 이 초안을 먼저 고쳤어요.`);
}

export async function draftFor(db: Queries, turn: Turn): Promise<DraftRow> {
  const draft = await findDraft(db, turn.id);
  if (draft.revision !== turn.revision) throw overtaken(draft, turn);
  return draft;
}

/** One statement both checks the revision and raises it, so of two racing changes one is refused. */
export async function changeDraft(
  db: Queries,
  turn: Turn,
  changes: Pick<DraftRow, 'lines'> & Partial<Pick<DraftRow, 'details' | 'replacedLines'>>,
): Promise<DraftRow> {
  const [changed] = await db
    .update(drafts)
    .set({
      replacedLines: null,
      ...changes,
      revision: turn.revision + 1,
      updatedBy: turn.editor,
      updatedAt: sql`now()`,
    })
    .where(isAt(turn))
    .returning(withoutLines);
  if (!changed) throw overtaken(await findDraft(db, turn.id), turn);
  return { ...changed, lines: changes.lines };
}

export async function removeDraft(db: Queries, turn: Turn) {
  const { rowCount } = await db.delete(drafts).where(isAt(turn));
  if (!rowCount) throw overtaken(await findDraft(db, turn.id), turn);
}

export function listDrafts(db: Queries) {
  const { id, details, baseVersion, updatedBy, updatedAt } = drafts;
  return db
    .select({ id, details, baseVersion, updatedBy, updatedAt })
    .from(drafts)
    .orderBy(desc(updatedAt));
}
