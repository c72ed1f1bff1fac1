import type { AnalysedLine } from '@hansojeol/lyrics/analyser';
import { forLearners } from '@hansojeol/lyrics/corrections';
import { readLyrics } from '@hansojeol/lyrics/files';
import { MAX_UPLOAD_BYTES, type Genre } from '@hansojeol/study';
import { zipWith } from 'es-toolkit';
import { saveArtwork } from '../../catalog/artwork';
import { publishSong } from '../../catalog/publish';
import { lockCatalogue } from '../../catalog/saveSong';
import { videoIdOf } from '../../catalog/songRecord';
import { songDetail } from '../../catalog/songs';
import { withDatabase } from '../../database/connect';
import { closeAnsweredReports } from '../../feedback/wordReports';
import { readDatabaseUrl } from '../../settings';
import { inlineAnalysis } from '../analysis';
import { carryOver } from '../drafts/carryOver';
import { allOwnEntries, entryFor, saveOwnEntry } from '../lexicon/entries';
import { songIdByName } from '../songs';
import { parseCorrections } from './correctionsFile';
import { correctLyrics } from './correctLyrics';
import { readInput } from './readInput';

export interface PublishOptions {
  title: string;
  artist: string;
  alias?: string[];
  artistAlias?: string[];
  genre?: Genre;
  video?: string;
  artwork?: string;
  trackId?: string;
  rights?: string;
  corrections?: string;
  /** Whether the answers for missing words join the editors' own lexicon. */
  lexicon: boolean;
}

/** The corrected words that stand where the analyser had no meaning. */
const answersIn = (analysed: AnalysedLine[], corrected: AnalysedLine[]) =>
  zipWith(analysed, corrected, (before, after) =>
    after.tokens.filter(({ charStart, charEnd }) =>
      before.tokens.some(
        gap => !gap.meaningKo && gap.charStart >= charStart && gap.charEnd <= charEnd,
      ),
    ),
  ).flat();

/** The tokens of `lines`, with the translations and times of `source`. */
const copyCues = (lines: AnalysedLine[], source: AnalysedLine[]) =>
  zipWith(lines, source, (line, { translationKo, startMs, endMs }) => ({
    ...line,
    translationKo,
    startMs,
    endMs,
  }));

export async function publish(file: string, options: PublishOptions) {
  const source = readLyrics(await readInput(file, MAX_UPLOAD_BYTES.lyrics));
  const corrections = options.corrections
    ? parseCorrections(await readInput(options.corrections, MAX_UPLOAD_BYTES.corrections))
    : undefined;
  const artwork = options.artwork
    ? await readInput(options.artwork, MAX_UPLOAD_BYTES.artwork)
    : undefined;
  const record = {
    title: options.title,
    artist: options.artist,
    aliases: options.alias,
    artistAliases: options.artistAlias,
    genre: options.genre,
    videoId: options.video && videoIdOf(options.video),
    externalTrackId: options.trackId,
    rightsNote: options.rights,
  };

  const published = await withDatabase(readDatabaseUrl(), async db => {
    const analysis = inlineAnalysis();
    const analysed = await analysis.analyse(source, { entries: await allOwnEntries(db) });
    const corrected = correctLyrics(analysed, corrections ?? []);
    const answers = corrections && options.lexicon ? answersIn(analysed, corrected) : [];
    return db.transaction(async tx => {
      await lockCatalogue(tx);
      const songId = await songIdByName(tx, options);
      const previous = songId ? await songDetail(tx, songId) : undefined;
      const merged = carryOver(previous?.lines ?? [], corrected);
      // Like any other option, `--corrections` replaces the stored value only when it is given.
      const lines = (corrections ? copyCues(corrected, merged) : merged).map(forLearners);
      if (previous) await closeAnsweredReports(tx, previous, lines);
      for (const word of answers) await saveOwnEntry(tx, entryFor(word));
      const artworkId = artwork && (await saveArtwork(tx, artwork));
      return publishSong(tx, analysis, { record: { ...record, artworkId }, lines });
    });
  });
  console.log(JSON.stringify(published));
}
