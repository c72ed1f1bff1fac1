import type { AnalysedLine } from '@hansojeol/lyrics/analyser';
import { applyCorrections, correctionsSchema, forLearners } from '@hansojeol/lyrics/corrections';
import { decodeText, readLyrics } from '@hansojeol/lyrics/files';
import { field, MAX_UPLOAD_BYTES, Refusal, type Genre } from '@hansojeol/study';
import { zipWith } from 'es-toolkit';
import { saveArtwork } from '../../catalog/artwork';
import { publishSong } from '../../catalog/publish';
import { videoIdOf } from '../../catalog/songRecord';
import { withDatabase } from '../../database/connect';
import { readDatabaseUrl } from '../../settings';
import { inlineAnalysis } from '../analysis';
import { allOwnEntries, entryFor, saveOwnEntry } from '../lexicon/entries';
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

async function readCorrections(path: string) {
  const text = decodeText(await readInput(path));
  try {
    return field.parse(correctionsSchema, JSON.parse(text));
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new Refusal('invalid', `${path} 파일이 올바른 JSON이 아니에요.`);
  }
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

export async function publish(file: string, options: PublishOptions) {
  const source = readLyrics(await readInput(file, MAX_UPLOAD_BYTES.lyrics));
  const corrections = options.corrections ? await readCorrections(options.corrections) : [];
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
    const corrected = applyCorrections(analysed, corrections);
    const answers = options.lexicon ? answersIn(analysed, corrected) : [];
    const lines = corrected.map(forLearners);
    return db.transaction(async tx => {
      for (const word of answers) await saveOwnEntry(tx, entryFor(word));
      const artworkId = artwork && (await saveArtwork(tx, artwork));
      return publishSong(tx, analysis, { record: { ...record, artworkId }, lines });
    });
  });
  console.log(JSON.stringify(published));
}
