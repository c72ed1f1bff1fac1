import { applyCorrections, correctionsSchema, forLearners } from '@hansojeol/lyrics/corrections';
import { decodeText, readLyrics } from '@hansojeol/lyrics/files';
import { field, Refusal, type Genre } from '@hansojeol/study';
import { saveArtwork } from '../../catalog/artwork';
import { publishSong } from '../../catalog/publish';
import { videoIdOf } from '../../catalog/songRecord';
import { withDatabase } from '../../database/connect';
import { readDatabaseUrl } from '../../settings';
import { inlineAnalysis } from '../analysis';
import { readInput } from './readInput';

export interface PublishOptions {
  title: string;
  artist: string;
  alias?: string[];
  artistAlias?: string[];
  genre?: Genre;
  video?: string;
  artwork?: string;
  corrections?: string;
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

export async function publish(file: string, options: PublishOptions) {
  const source = readLyrics(await readInput(file));
  const corrections = options.corrections ? await readCorrections(options.corrections) : [];
  const artwork = options.artwork ? await readInput(options.artwork) : undefined;
  const record = {
    title: options.title,
    artist: options.artist,
    aliases: options.alias,
    artistAliases: options.artistAlias,
    genre: options.genre,
    videoId: options.video && videoIdOf(options.video),
  };

  const published = await withDatabase(readDatabaseUrl(), async db => {
    const analysis = inlineAnalysis();
    const lines = applyCorrections(await analysis.analyse(source), corrections).map(forLearners);
    return db.transaction(async tx => {
      const artworkId = artwork && (await saveArtwork(tx, artwork));
      return publishSong(tx, analysis, { record: { ...record, artworkId }, lines });
    });
  });
  console.log(JSON.stringify(published));
}
