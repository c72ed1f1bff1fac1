import { execFile } from 'node:child_process';
import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import AdmZip from 'adm-zip';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { openDeskSession } from '../../apps/server/src/editor/access/sessions';
import { dumpTables } from '../support/database';
import { startTestServer } from '../support/server';
import { editorAt } from './editor';

// Each test starts several processes, some of which load the analyser.
vi.setConfig({ testTimeout: 180_000 });

let server, folder;
beforeAll(async () => {
  server = await startTestServer();
  folder = await mkdtemp(join(tmpdir(), 'editor-'));
});
afterAll(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));

const editor = (...words) =>
  new Promise(resolve => {
    const env = { ...process.env, DATABASE_URL: server.databaseUrl };
    execFile('npm', ['run', '-s', 'editor', '--', ...words], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

async function saved(name, content) {
  await writeFile(join(folder, name), content);
  return join(folder, name);
}

const refusal = cause => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^.*${cause}.*\n$`)),
});

test('grant and revoke decide who can sign in to the desk', async () => {
  const signIn = () => openDeskSession(server.services, 'editor@hansojeol.test');
  expect(await editor('grant', 'editor')).toEqual(refusal('이메일 주소'));
  expect((await editor('grant', 'Editor@Hansojeol.test')).code).toBe(0);
  await signIn();
  expect((await editor('revoke', 'editor@hansojeol.test')).code).toBe(0);
  await expect(signIn()).rejects.toThrow('권한');
});

test('publish names a missing word, remembers its answer, and take-down withdraws the lyrics', async () => {
  const lyrics = await saved('song.txt', 'ルミネラの空\n루미네라노 소라\n루미네라의 하늘\n');
  const answers = await saved(
    'answers.json',
    '\ufeff[{ "surface": "ルミネラ", "meaningKo": "빛의 도시" }]',
  );
  const name = ['--title', '光の街', '--artist', '楽団'];
  expect(await editor('publish', lyrics, ...name)).toEqual(
    refusal('뜻이 없는 단어가 1개 있어요: ルミネラ'),
  );

  const first = await editor(
    'publish',
    lyrics,
    ...name,
    '--corrections',
    answers,
    '--track-id',
    'JP-1',
    '--video',
    'https://youtu.be/sample00001',
  );
  const { songId } = JSON.parse(first.stdout);
  const second = await editor('publish', lyrics, ...name);
  expect(JSON.parse(second.stdout)).toEqual({ songId, version: 2 });
  const song = async () => (await server.call(`GET /v1/songs/${songId}`)).body;
  expect(await song()).toMatchObject({
    videoId: 'sample00001',
    externalTrackId: 'JP-1',
    lines: [{ translationKo: '루미네라의 하늘', tokens: [{ meaningKo: '빛의 도시' }, {}, {}] }],
  });

  expect((await editor('take-down', ...name)).code).toBe(0);
  expect((await song()).lines).toEqual([]);
});

describe('republishing a song that was edited at the desk', () => {
  async function republish(title, ...options) {
    const desk = await editorAt(server);
    const draft = await desk.edit(await desk.paste('夢を見た'), '夢', {
      word: { meaningKo: '단꿈' },
    });
    const cues = [{ translationKo: '꿈을 꿨다', startMs: 4000 }];
    const { songId } = await desk.publish(await desk.type(draft, { title, artist: '楽団', cues }));
    const lyrics = await saved('longer.txt', '夢を見た\n朝が来る');
    await editor('publish', lyrics, '--title', title, '--artist', '楽団', ...options);
    return (await server.call(`GET /v1/songs/${songId}`)).body.lines;
  }

  test('keeps the words, translations and times of unchanged lines', async () => {
    expect(await republish('一の夢')).toMatchObject([
      { translationKo: '꿈을 꿨다', startMs: 4000, tokens: [{ meaningKo: '단꿈' }, {}, {}] },
      { text: '朝が来る', startMs: null },
    ]);
  });

  test('replaces only the words when a corrections file is given', async () => {
    const corrections = await saved('dream.json', '[{ "surface": "夢", "meaningKo": "몽상" }]');
    expect(await republish('二の夢', '--corrections', corrections)).toMatchObject([
      { translationKo: '꿈을 꿨다', startMs: 4000, tokens: [{ meaningKo: '몽상' }, {}, {}] },
      { text: '朝が来る', startMs: null },
    ]);
  });
});

test('a dictionary is imported whole or not at all, and a new revision replaces it', async () => {
  function dictionary(revision) {
    const zip = new AdmZip();
    const add = (name, json) => zip.addFile(name, Buffer.from(JSON.stringify(json)));
    add('index.json', { title: '열린 사전', revision, format: 3, attribution: 'CC BY-SA 4.0' });
    add('term_bank_1.json', [['空', 'そら', null, '', 0, ['하늘'], 1, '']]);
    return zip.toBuffer();
  }
  const imported = await editor('dictionary', 'import', await saved('1.zip', dictionary('1')));
  expect(imported).toMatchObject({ code: 0, stderr: expect.stringContaining('100%') });

  const before = await dumpTables(server.db);
  expect(before.dictionary_words).toContain('하늘');
  const bad = await saved('bad.zip', dictionary('2').subarray(0, 120));
  expect(await editor('dictionary', 'import', bad)).toEqual(refusal('손상'));
  await truncate(bad, 3_000_000_000);
  expect(await editor('dictionary', 'import', bad)).toEqual(refusal('100MB'));
  expect(await dumpTables(server.db)).toEqual(before);

  await editor('dictionary', 'import', await saved('2.zip', dictionary('2')));
  expect(JSON.parse((await editor('dictionary', 'list')).stdout)).toEqual({
    title: '열린 사전',
    revision: '2',
    attribution: 'CC BY-SA 4.0',
    words: 1,
  });
  await editor('dictionary', 'remove', '열린 사전');
  expect((await dumpTables(server.db)).dictionary_words).toBe('');
});
