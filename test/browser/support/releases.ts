import { importReleases } from '../../../apps/server/src/karaoke/importReleases';
import { readReleaseList } from '../../../apps/server/src/karaoke/readReleaseList';

/** Imports `[number, title, date, artist?]` rows as an editor's file. */
export async function listReleases(server, chain, rows) {
  const lines = rows.map(([number, title, date, artist = 'テスト楽団']) =>
    [number, title, artist, date].join(),
  );
  const list = await readReleaseList(
    Buffer.from(['곡번호,곡명,가수,등록일', ...lines].join('\n')),
    { chain },
  );
  await importReleases(server.db, server.services.desk.worker, list, { all: true });
}
