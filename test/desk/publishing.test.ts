import { afterAll, beforeAll, expect, test } from 'vitest';
import { saveSong } from '../../apps/server/src/catalog/saveSong';
import { startTestServer } from '../support/server';
import { TEN_WORD_LINES } from '../support/songs';
import { editorAt } from './editor';

let server, editor;
beforeAll(async () => {
  server = await startTestServer();
  editor = await editorAt(server);
});
afterAll(() => server.stop());

const songOf = async id => (await server.call(`GET /v1/songs/${id}`)).body;
const found = async query =>
  (await server.call(`GET /v1/songs?q=${query}`)).body.songs.map(song => song.id);

const draftOf = async details =>
  editor.type(await editor.paste('夢を見た', '朝が来る'), {
    title: '題',
    artist: '楽団',
    ...details,
  });

test.each([
  [{ title: ' ' }, '제목을'],
  [{ artist: '' }, '아티스트를'],
  [{ videoLink: 'https://videos.test/watch' }, 'YouTube'],
  [{ videoLink: 'youtu.be/sample00002', checkedVideoId: 'sample00001' }, '아동용'],
  [{ cues: [{ startMs: 5000 }, { startMs: 1000 }] }, '2번째 줄'],
])('%j blocks publishing', async (details, cause) => {
  await expect(editor.publish(await draftOf(details))).rejects.toThrow(cause);
});

test('a word without a meaning blocks publishing, by name', async () => {
  const draft = await editor.repaste(await draftOf({}), 'ルミネラの空');
  await expect(editor.publish(draft)).rejects.toThrow('ルミネラ');
});

test('a draft fills in its greyed namesake, keeps what it left blank, and ends', async () => {
  const name = { title: '灰色の歌', artist: '灰色楽団' };
  const id = await saveSong(server.db, {
    ...name,
    genre: 'anime',
    aliases: ['잿빛'],
    artistAliases: ['회색단'],
  });
  const draft = await draftOf({
    ...name,
    artistAliases: { added: ['그레이즈'], removed: [] },
    videoLink: 'https://m.youtube.com/watch?v=sample00001&t=9s',
    checkedVideoId: 'sample00001',
    externalTrackId: ' JP-1 ',
    cues: [{ translationKo: ' 꿈을 꿨다 ', startMs: 1500 }],
  });
  expect(await editor.publish(draft)).toEqual({ songId: id, version: 1 });
  const song = await songOf(id);
  expect(song).toMatchObject({ genre: 'anime', videoId: 'sample00001', externalTrackId: 'JP-1' });
  expect(song.lines[0]).toMatchObject({ translationKo: '꿈을 꿨다', startMs: 1500 });
  expect(JSON.stringify(song)).not.toMatch(/doubt|written/);
  for (const query of ['잿빛', '회색단', '그레이즈']) expect(await found(query)).toContain(id);
  expect(await editor.call('GET /artists?q=그레이즈')).toEqual({
    aliases: null,
    similar: ['灰色楽団'],
  });
  await expect(editor.open(draft)).rejects.toMatchObject({ status: 404 });
});

test.each([
  [
    'a published namesake',
    song => draftOf({ title: song.title, artist: song.artist }),
    '이미 공개',
  ],
  [
    'a version published since the draft began',
    song => editor.reopen(song.id).finally(() => server.publish({ title: song.title })),
    '버전 2',
  ],
  [
    'a take-down',
    song => editor.reopen(song.id).finally(() => editor.call(`DELETE /songs/${song.id}/version`)),
    '내려 둔',
  ],
])('%s is not overwritten without asking', async (_, prepare, cause) => {
  const song = await server.publish();
  const draft = await prepare(song);
  const before = await songOf(song.id);
  expect((await editor.publish(draft)).warning).toContain(cause);
  expect(await songOf(song.id)).toEqual(before);
  expect(await editor.publish(draft, true)).toMatchObject({ songId: song.id });
});

test('renaming a song to another one is refused, and the draft survives', async () => {
  const [song, other] = [await server.publish(), await server.publish()];
  const draft = await editor.type(await editor.reopen(song.id), { title: other.title });
  await expect(editor.publish(draft)).rejects.toThrow('이미 있어요');
  expect(await editor.reopen(song.id)).toEqual(draft);
});

test('an earlier version can be restored, also after a take-down', async () => {
  const { id } = await server.publish();
  await editor.publish(await editor.repaste(await editor.reopen(id), '夢を見た'));
  await editor.call(`DELETE /songs/${id}/version`);
  expect(await songOf(id)).toMatchObject({ hasAnalysis: false, lines: [] });
  await editor.call(`PUT /songs/${id}/version`, { version: 1 });
  expect((await songOf(id)).lines).toEqual(TEN_WORD_LINES);
  expect(await editor.call(`GET /songs/${id}`)).toMatchObject({
    lyricsVersion: 1,
    versions: [
      { version: 2, lineCount: 1 },
      { version: 1, lineCount: 4 },
    ],
  });
});

test('requests and reports are ranked by learners, and leave once they are dealt with', async () => {
  const [one, two] = [await server.signIn(), await server.signIn()];
  const greyed = title => saveSong(server.db, { title, artist: '楽団' });
  const [quiet, wanted] = [await greyed('静'), await greyed('人気')];
  const { id: songId } = await server.publish();
  for (const [id, { token }] of [
    [quiet, one],
    [wanted, one],
    [wanted, two],
  ]) {
    await server.call(`PUT /v1/song-requests/${id}`, { token });
  }
  for (const [lemma, fault, { token }] of [
    ['朝', 'level', one],
    ['朝', 'split', one],
    ['夢', 'meaning', one],
    ['夢', 'meaning', two],
  ]) {
    await server.call('POST /v1/word-reports', { token, json: { songId, lemma, fault } });
  }
  expect(await editor.call('GET /requests')).toMatchObject([
    { id: wanted, learners: 2 },
    { id: quiet, learners: 1 },
  ]);
  expect(await editor.call('GET /reports')).toMatchObject([
    { lemma: '夢', learners: 2, faults: ['meaning'] },
    { lemma: '朝', learners: 1, faults: ['level', 'split'] },
  ]);

  await editor.publish(await editor.repaste(await editor.reopen(wanted), '夢を見た'));
  await editor.publish(
    await editor.edit(await editor.reopen(songId), '夢', { word: { meaningKo: '단꿈' } }),
  );
  expect(await editor.call('GET /requests')).toMatchObject([{ id: quiet }]);
  expect(await editor.call('GET /reports')).toMatchObject([{ lemma: '朝' }]);
  await editor.call('DELETE /reports', { songId, lemma: '朝' });
  expect(await editor.call('GET /reports')).toEqual([]);
});

test('a karaoke list is previewed with its bad rows, and imported as the editor decides', async () => {
  const song = await server.publish({ title: 'ひかりの道', artist: '別の楽団' });
  const rows = [
    '곡번호,곡명,가수,발매일',
    '68001,ひかりの道,あおぞら隊,2026-11-18',
    '52002,Blue Hour,Paper Moon,2026-11-18',
  ];
  function send(step, lines, decisions = '[]') {
    const form = new FormData();
    form.set('file', new File([lines.join('\n')], 'list.csv'));
    form.set('chain', 'tj');
    form.set('decisions', decisions);
    return editor.call(`POST /karaoke/${step}`, form);
  }
  const flawed = [...rows, '68003,ゆめ,あおぞら隊,2026-13-40'];
  expect(await send('preview', flawed)).toMatchObject({
    errors: [{ row: 4 }],
    rows: [{ song: null, candidates: [{ id: song.id }] }, { verdict: 'doubtful' }],
  });
  await expect(send('import', flawed)).rejects.toThrow('4행');
  await expect(send('import', rows, '{')).rejects.toMatchObject({ status: 400 });

  const decisions = [
    { chainSongNo: '68001', songId: song.id },
    { chainSongNo: '52002', japanese: true },
  ];
  expect(await send('import', rows, JSON.stringify(decisions))).toMatchObject({
    added: 2,
    newSongs: 1,
  });
  expect((await songOf(song.id)).karaoke).toEqual([{ chain: 'tj', chainSongNo: '68001' }]);
});
