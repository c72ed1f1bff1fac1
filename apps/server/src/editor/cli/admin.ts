import { canonicalEmail } from '@hansojeol/study';
import { takeDown } from '../../catalog/publish';
import { noSuchSong } from '../../catalog/songs';
import { withDatabase } from '../../database/connect';
import { readDatabaseUrl } from '../../settings';
import { grantEditor, revokeEditor } from '../access/editors';
import { songIdByName, type SongName } from '../songs';

export async function grant(email: string) {
  await withDatabase(readDatabaseUrl(), db => grantEditor(db, email));
  console.error(`${canonicalEmail(email)} 주소로 편집실(/desk)에 로그인할 수 있어요.`);
}

export async function revoke(email: string) {
  await withDatabase(readDatabaseUrl(), db => revokeEditor(db, email));
  console.error(`${canonicalEmail(email)} 주소의 편집자 권한을 거뒀어요.`);
}

export const takeSongDown = (name: SongName) =>
  withDatabase(readDatabaseUrl(), async db => {
    const songId = await songIdByName(db, name);
    if (!songId) throw noSuchSong();
    await takeDown(db, songId);
    console.log(JSON.stringify({ songId }));
  });
