import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { stopsIn, wordsIn } from '../../apps/server/src/editor/desk/client/draft/words/stops';
import { importDictionary } from '../../apps/server/src/editor/lexicon/dictionaries';
import { startTestServer } from '../support/server';
import { editorAt, occurrences, surfaces } from './editor';

let server, editor;
beforeAll(async () => {
  server = await startTestServer();
  editor = await editorAt(server);
});
afterAll(() => server.stop());

const meanings = (draft, surface) => occurrences(draft, surface).map(word => word.meaningKo);

describe('bringing lyrics in', () => {
  test('a file is read in its own encoding, with its times', async () => {
    const draft = await editor.call(
      'POST /drafts',
      readFileSync('test/fixtures/lyric-files/shift-jis.lrc'),
    );
    expect(draft.lines[0].startMs).toBeGreaterThan(0);
    expect(draft.lines[0].tokens[0].meaningKo).not.toBe('');
  });

  test.each([
    ['nothing', ' \n', '비어'],
    ['an empty file', new Uint8Array(), '비어'],
    ['a picture', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), '텍스트'],
    ['too many lines', '夢を見た\n'.repeat(401), '400줄'],
    ['a long file', Buffer.alloc(1_500_000, 'a'), '1MB'],
  ])('%s is refused, and the draft is untouched', async (_, lyrics, cause) => {
    const draft = await editor.paste('夢を見た');
    await expect(editor.repaste(draft, lyrics)).rejects.toThrow(cause);
    expect(await editor.open(draft)).toEqual(draft);
  });

  test('a chorus that the lyrics translate once is translated everywhere', async () => {
    const { lines } = await editor.paste(
      '夢を見た',
      '꿈을 꿨다',
      '朝が来る',
      '아침이 온다',
      '夢を見た',
    );
    expect(lines[2].translationKo).toBe('꿈을 꿨다');
  });

  test('pasting again keeps the work on unchanged lines, and can be undone', async () => {
    let draft = await editor.paste('夢を見た', '朝が来る', '夢を見た', '雨が降る');
    draft = await editor.edit(draft, '夢', { word: { meaningKo: '단꿈' } });
    const cues = ['가', '나', '가', '다'].map((translationKo, index) => ({
      translationKo,
      startMs: 1000 * index,
    }));
    draft = await editor.type(draft, { cues });

    const again = await editor.repaste(draft, '朝が来る\n風が吹く\n夢を見た\n雨が降る\n夢を見た');
    expect(again.lines.map(line => [line.translationKo, line.startMs])).toEqual([
      ['나', 1000],
      ['', null],
      ['가', 2000],
      ['다', 3000],
      ['가', null],
    ]);
    expect(meanings(again, '夢')).toEqual(['단꿈', '단꿈']);

    const undone = await editor.call(`POST /drafts/${draft.id}/lyrics/undo`, {
      revision: again.revision,
    });
    expect(undone.lines).toEqual(draft.lines);
    const timed = await editor.repaste(undone, '[00:09.00]夢を見た');
    expect(timed.lines).toMatchObject([{ translationKo: '가', startMs: 9000 }]);
  });
});

describe('checking words', () => {
  const LYRICS = ['夢を見た', '夢の中で走る', '夢を見た', '走った'];

  test.each(['ballad', 'anime', 'vocaloid'])(
    '%s.txt flags at most 8 percent of its words',
    async name => {
      const { lines } = await editor.call(
        'POST /drafts',
        readFileSync(`test/desk/songs/${name}.txt`),
      );
      expect(stopsIn(lines).length / wordsIn(lines).length).toBeLessThanOrEqual(0.08);
    },
  );

  test('a place includes the repeats of its line, and the song every form of the word', async () => {
    const draft = await editor.paste(...LYRICS);
    const [usual] = meanings(draft, '夢');
    const here = await editor.edit(draft, '夢', { word: { meaningKo: '단꿈', reading: 'ユメジ' } });
    expect(meanings(here, '夢')).toEqual(['단꿈', usual, '단꿈']);
    expect(here.lines[2].hangul).toMatch(/^유메지/);
    expect(here.lines[2].tokens[0].furigana).toEqual([{ ruby: '夢', rt: 'ゆめじ' }]);

    const song = await editor.edit(here, '走る', {
      scope: 'song',
      word: { meaningKo: '내달리다', jlpt: 'N1' },
    });
    expect(occurrences(song, '走った')).toMatchObject([
      { reading: 'はしった', meaningKo: '내달리다', jlpt: 'N1' },
    ]);
    expect(meanings(await editor.paste('走る'), '走る')).not.toContain('내달리다');
  });

  test('merging, splitting and starting a line afresh', async () => {
    const draft = await editor.paste(...LYRICS);
    const merged = await editor.edit(draft, '夢', { type: 'merge', scope: 'song' });
    expect(merged.lines.map(surfaces)).toEqual([
      '夢を|見た',
      '夢|の|中|で|走る',
      '夢を|見た',
      '走った',
    ]);
    expect(merged.lines[0].tokens[0]).toMatchObject({ reading: 'ゆめを', meaningKo: '' });

    const split = await editor.edit(merged, '夢を', { type: 'split', offset: 1 });
    expect(split.lines).toEqual(draft.lines);
    const broken = await editor.edit(split, '見た', { type: 'split', offset: 1 });
    expect((await editor.edit(broken, '夢', { type: 'reset' })).lines).toEqual(draft.lines);
  });

  test("an author's reading shows as furigana, until the editor splits it off as backing vocals", async () => {
    const draft = await editor.paste('運命(さだめ)を歌う');
    expect(draft.lines[0]).toMatchObject({
      text: '運命を歌う',
      hangul: expect.stringMatching(/^사다메/),
    });
    const split = await editor.edit(draft, '運命', { type: 'split', offset: 2 });
    expect(split.lines[0].text).toBe('運命(さだめ)を歌う');
    expect(split.lines[0].tokens.map(word => word.reading)).toEqual([
      'うんめい',
      'さだめ',
      'を',
      'うたう',
    ]);
  });

  test.each([
    [{ type: 'merge' }, '바로 뒤에'],
    [{ type: 'split', offset: 1 }, '나눌 수 없어요'],
    [{ word: { reading: 'yume' } }, '히라가나'],
    [{ word: { meaningKo: ' ' } }, '뜻을'],
    [{ type: 'reset', token: 9 }, '없는 단어'],
    [{ type: 'erase' }, '올바르지'],
  ])('%j is refused', async (edit, cause) => {
    await expect(editor.edit(await editor.paste('夢、空'), '夢', edit)).rejects.toThrow(cause);
  });

  test('an answer given to the lexicon serves open drafts and later songs, in any form', async () => {
    const [draft, other] = [await editor.paste('ルミネラの空'), await editor.paste('遠いルミネラ')];
    expect(meanings(other, 'ルミネラ')).toEqual(['']);
    await editor.edit(draft, 'ルミネラ', { scope: 'lexicon', word: { meaningKo: '빛의 도시' } });
    expect(meanings(await editor.open(other), 'ルミネラ')).toEqual(['빛의 도시']);
    await editor.type(other, { title: '열어 둔 창도 그대로 저장된다' });

    await editor.edit(await editor.paste('泳ぐ'), '泳ぐ', {
      scope: 'lexicon',
      pos: 'godan',
      word: { meaningKo: '유영하다' },
    });
    expect(meanings(await editor.paste('海を泳いだ'), '泳いだ')).toEqual(['유영하다']);

    const { entries } = await editor.call('GET /lexicon/entries?q=도시');
    await editor.call(`PATCH /lexicon/entries/${entries[0].id}`, {
      meaningKo: '루미네라',
      jlpt: 'none',
    });
    expect(meanings(await editor.paste('ルミネラへ'), 'ルミネラ')).toEqual(['루미네라']);
    await editor.call(`DELETE /lexicon/entries/${entries[0].id}`);
    expect(meanings(await editor.paste('ルミネラへ'), 'ルミネラ')).toEqual(['']);
  });

  test('suggestions name their source, and an imported one is never used unasked', async () => {
    const suggestions = [
      { term: '空', reading: 'そら', meaningKo: '창공' },
      { term: 'ネビュリス', reading: 'ねびゅりす', meaningKo: '성운' },
    ];
    await importDictionary(server.db, {
      title: '열린 사전',
      revision: '1',
      attribution: '',
      suggestions,
    });
    const found = await editor.call('GET /lexicon/suggestions?q=空');
    expect([found[0].source, found.at(-1)]).toMatchObject([
      '기본 사전',
      { source: '열린 사전', meaningKo: '창공' },
    ]);
    expect(meanings(await editor.paste('ネビュリスの空'), 'ネビュリス')).toEqual(['']);
  });
});

test('of two editors who change one revision, the second is told who came first', async () => {
  const rival = await editorAt(server);
  const draft = await editor.paste('夢を見た');
  const outcomes = await Promise.allSettled(
    [editor, rival].map(each => each.type(draft, { title: each.email })),
  );
  const { details } = await editor.open(draft);
  expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    `${details.title} 님이 이 초안을 먼저 고쳤어요.`,
  ]);

  const stale = await Promise.allSettled([
    rival.repaste(draft, '朝が来る'),
    rival.edit(draft, '夢', { type: 'merge' }),
    rival.publish(draft),
    rival.call(`DELETE /drafts/${draft.id}`, { revision: draft.revision }),
  ]);
  expect(stale.map(({ reason }) => reason.status)).toEqual([409, 409, 409, 409]);
});
