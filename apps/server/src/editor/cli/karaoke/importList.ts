import { withDatabase } from '../../../database/connect';
import { importReleases } from '../../../karaoke/importReleases';
import { MAX_LIST_BYTES } from '../../../karaoke/list/limits';
import { readReleaseList } from '../../../karaoke/readReleaseList';
import { readDatabaseUrl } from '../../../settings';
import { inlineAnalysis } from '../../analysis';
import { withProgress } from '../progress';
import { readInput } from '../readInput';
import type { KaraokeOptions } from './command';
import { reportDoubtful } from './reportDoubtful';

export async function importList(file: string, { all, ...options }: KaraokeOptions) {
  const list = await readReleaseList(await readInput(file, MAX_LIST_BYTES), options);
  const { doubtful, ...counts } = await withDatabase(readDatabaseUrl(), db =>
    withProgress('가져오는 중', onProgress =>
      importReleases(db, inlineAnalysis(), list, { all }, onProgress),
    ),
  );
  console.log(JSON.stringify({ ...counts, doubtful: doubtful.length }));
  reportDoubtful(doubtful);
}
