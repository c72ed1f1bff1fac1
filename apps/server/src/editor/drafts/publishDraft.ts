import { forLearners } from '@hansojeol/lyrics/corrections';
import { Refusal } from '@hansojeol/study';
import { eq } from 'drizzle-orm';
import { omitBy } from 'es-toolkit';
import { publishSong } from '../../catalog/publish';
import { lockCatalogue } from '../../catalog/saveSong';
import type { SongRecord } from '../../catalog/songRecord';
import { songDetail } from '../../catalog/songs';
import { songs } from '../../catalog/tables';
import type { Queries } from '../../database/connect';
import { closeAnsweredReports } from '../../feedback/wordReports';
import type { Services } from '../../services';
import { artistNamed, songIdByName } from '../songs';
import { draftBlockers, videoOf } from './blockers';
import { draftFor, removeDraft, type DraftRow, type Turn } from './store';
import { withAliasChanges } from './wire';

async function recordOf(tx: Queries, { details, songId }: DraftRow): Promise<SongRecord> {
  const artist = await artistNamed(tx, details.artist);
  const optional = {
    artworkId: details.artworkId,
    videoId: videoOf(details).id,
    externalTrackId: details.externalTrackId.trim() || null,
    rightsNote: details.rightsNote.trim() || null,
  };
  // A draft that began from pasted lyrics never showed its namesake's details, so it clears none.
  const clears = songId !== null;
  return {
    title: details.title,
    artist: details.artist,
    aliases: clears || details.aliases.length > 0 ? details.aliases : undefined,
    artistAliases: withAliasChanges(artist?.aliases ?? [], details.artistAliases),
    genre: details.genre ?? undefined,
    ...omitBy(optional, value => value === null && !clears),
  };
}

/** What publishing would undo that this draft's editor may not have seen. It locks the song. */
async function overwriteWarning(tx: Queries, draft: DraftRow, songId: string) {
  const [song] = await tx.select().from(songs).where(eq(songs.id, songId)).for('no key update');
  if (song?.takenDownAt) return '내려 둔 노래라서, 공개하면 가사가 다시 보여요.';
  if (!song || song.lyricsVersion === draft.baseVersion) return undefined;
  return draft.songId
    ? `이 초안을 시작한 뒤에 버전 ${song.lyricsVersion} 가사가 공개됐어요.`
    : '제목과 아티스트가 같은 노래가 이미 공개돼 있어요.';
}

/** Publishes and ends the draft, unless there is a warning that the editor has yet to accept. */
export async function publishDraft({ db, desk }: Services, turn: Turn, overwrite: boolean) {
  const draft = await draftFor(db, turn);
  const lines = draft.lines.map(line =>
    forLearners({ ...line, translationKo: line.translationKo.normalize('NFC').trim() }),
  );
  const [blocker] = draftBlockers(draft.details, lines);
  if (blocker) throw new Refusal('invalid', blocker.message);
  // Indexing needs the analyser, which should not be loading while the catalogue is locked.
  await desk.worker.run('warmUp');

  return db.transaction(async tx => {
    await lockCatalogue(tx);
    const songId = draft.songId ?? (await songIdByName(tx, draft.details));
    const warning = songId && (await overwriteWarning(tx, draft, songId));
    if (warning && !overwrite) return { warning };
    await removeDraft(tx, turn);
    if (songId) await closeAnsweredReports(tx, await songDetail(tx, songId), lines);
    return publishSong(tx, desk.worker, { record: await recordOf(tx, draft), lines, songId });
  });
}
