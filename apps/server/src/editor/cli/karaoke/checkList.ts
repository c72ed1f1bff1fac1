import { pick } from 'es-toolkit';
import { MAX_LIST_BYTES } from '../../../karaoke/list/limits';
import { readReleaseList, refuseBadRows } from '../../../karaoke/readReleaseList';
import { withVerdicts, type Verdict } from '../../../karaoke/verdict';
import { readInput } from '../readInput';
import type { KaraokeOptions } from './command';
import { reportDoubtful } from './reportDoubtful';

export async function checkList(file: string, options: KaraokeOptions) {
  const list = await readReleaseList(await readInput(file, MAX_LIST_BYTES), options);
  refuseBadRows(list);
  const printed = list.rows.map(row =>
    pick(row, ['chainSongNo', 'title', 'artist', 'releaseDate']),
  );
  console.log(printed.map(row => JSON.stringify(row)).join('\n'));

  const judged = options.all ? [] : withVerdicts(list.rows);
  const rowsThatAre = (verdict: Verdict) => judged.filter(row => row.verdict === verdict);
  const foreign = rowsThatAre('notJapanese').length;
  console.error(`${list.rows.length}곡을 읽었고, 그중 일본 곡이 아닌 것은 ${foreign}곡이에요.`);
  reportDoubtful(rowsThatAre('doubtful'));
}
