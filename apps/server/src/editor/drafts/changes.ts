import { Refusal } from '@hansojeol/study';
import { gt, sql } from 'drizzle-orm';
import { zipWith } from 'es-toolkit';
import type { Services } from '../../services';
import { allOwnEntries, entryFor, saveOwnEntry } from '../lexicon/entries';
import { ownEntries } from '../lexicon/tables';
import { changeDraft, draftFor, isAt, type DraftRow, type Turn } from './store';
import { drafts } from './tables';
import type { Autosave, WordEdit } from './wire';

export async function autosave({ db }: Services, turn: Turn, { details, cues }: Autosave) {
  const draft = await draftFor(db, turn);
  if (cues.length !== draft.lines.length) {
    throw new Refusal('invalid', '가사 줄 수가 초안과 달라요.');
  }
  const lines = zipWith(draft.lines, cues, (line, cue) => ({ ...line, ...cue }));
  return changeDraft(db, turn, { details, lines });
}

export async function replaceLyrics(
  { db, desk }: Services,
  turn: Turn,
  lyrics: Uint8Array | string,
) {
  const { lines: replacedLines } = await draftFor(db, turn);
  const entries = await allOwnEntries(db);
  const lines = await desk.worker.run('analyseLyrics', lyrics, entries, replacedLines);
  return changeDraft(db, turn, { lines, replacedLines });
}

export async function undoLyrics({ db }: Services, turn: Turn) {
  const { replacedLines } = await draftFor(db, turn);
  if (!replacedLines) throw new Refusal('invalid', '되돌릴 가사가 없어요.');
  return changeDraft(db, turn, { lines: replacedLines });
}

/**
 * Brings in the answers given in other drafts since this one was looked up. It is not a revision,
 * because it overwrites nobody's work.
 */
export async function withNewAnswers({ db, desk }: Services, draft: DraftRow): Promise<DraftRow> {
  const hasGaps = draft.lines.some(({ tokens }) => tokens.some(token => !token.meaningKo));
  const isNew = gt(ownEntries.updatedAt, draft.lookedUpAt);
  if (!hasGaps || !(await db.$count(ownEntries, isNew))) return draft;
  const lines = await desk.worker.run('answerMissing', draft.lines, await allOwnEntries(db));
  await db
    .update(drafts)
    .set({ lines, lookedUpAt: sql`now()` })
    .where(isAt(draft));
  return { ...draft, lines };
}

export async function changeWord(services: Services, turn: Turn, edit: WordEdit) {
  const { db, desk } = services;
  const draft = await draftFor(db, turn);
  const entries = edit.type === 'correct' ? [] : await allOwnEntries(db);
  const lines = await desk.worker.run('editWord', draft.lines, edit, entries);
  const word = lines[edit.line]?.tokens[edit.token];
  const changed = await db.transaction(async tx => {
    if (word && edit.type === 'correct' && edit.scope === 'lexicon') {
      await saveOwnEntry(tx, entryFor(word, edit.pos));
    }
    return changeDraft(tx, turn, { lines });
  });
  return withNewAnswers(services, changed);
}
