import { forLearners } from '@hansojeol/lyrics/corrections';
import { readLyrics } from '@hansojeol/lyrics/files';
import type { SongDetail } from '@hansojeol/study';
import { saveArtwork } from '../../apps/server/src/catalog/artwork';
import { publishSong } from '../../apps/server/src/catalog/publish';
import { saveSong } from '../../apps/server/src/catalog/saveSong';
import { songDetail } from '../../apps/server/src/catalog/songs';
import type { Queries } from '../../apps/server/src/database/connect';
import type { Analysis } from '../../apps/server/src/editor/analysis';
import { indexSongs } from '../../apps/server/src/search/indexSongs';
import { sampleArtwork } from './artwork';
import { sampleLyrics, type SampleSong } from './catalogue';

/** Takes the same path as an editor's song, with no corrections. */
export async function publishSample(
  db: Queries,
  analysis: Analysis,
  sample: SampleSong,
): Promise<SongDetail> {
  const { slug, hasLyrics, ...details } = sample;
  const record = { ...details, artworkId: await saveArtwork(db, await sampleArtwork(slug)) };
  if (!hasLyrics) {
    const songId = await saveSong(db, record);
    await indexSongs(db, analysis, [songId]);
    return songDetail(db, songId);
  }
  const lines = (await analysis.analyse(readLyrics(sampleLyrics(slug)))).map(forLearners);
  const { songId } = await publishSong(db, analysis, { record, lines });
  return songDetail(db, songId);
}
