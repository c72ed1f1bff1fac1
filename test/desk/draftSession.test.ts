import { Refusal } from '@hansojeol/study';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createDraftSession } from '../../apps/server/src/editor/desk/client/draft/draftSession';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function open() {
  const server = {
    draft: { revision: 1, details: { title: '', artist: '' }, lines: [] },
    isDown: false,
    load: async () => server.draft,
    async save({ revision, details }) {
      await new Promise(resolve => setTimeout(resolve, 100));
      if (server.isDown) throw new Refusal('unavailable', 'down');
      if (revision !== server.draft.revision) throw new Refusal('conflict', 'overtaken');
      server.draft = {
        ...server.draft,
        details: { ...server.draft.details, ...details },
        revision: revision + 1,
      };
      return server.draft;
    },
  };
  const session = createDraftSession(server.draft, server);
  const type = changes => session.edit(({ details }) => ({ details: { ...details, ...changes } }));
  return { server, session, type };
}

test('typing saves itself, including what is typed while a save is under way', async () => {
  const { server, session, type } = open();
  type({ title: '夜' });
  await vi.advanceTimersByTimeAsync(650);
  type({ title: '夜明け' });
  await vi.advanceTimersByTimeAsync(100);
  expect(session.state().isSaved).toBe(false);
  await vi.runAllTimersAsync();
  expect([server.draft.details.title, session.state().isSaved]).toEqual(['夜明け', true]);
});

test('a failed save is shown, and tried again until it works', async () => {
  const { server, session, type } = open();
  server.isDown = true;
  type({ title: '夜' });
  await vi.advanceTimersByTimeAsync(20_000);
  expect(session.state()).toMatchObject({ isSaved: false, failure: { message: 'down' } });
  server.isDown = false;
  await vi.runAllTimersAsync();
  expect([server.draft.details.title, session.state().failure]).toEqual(['夜', undefined]);
});

test("the server's change waits for what was typed before it, and keeps what is typed during it", async () => {
  const { server, session, type } = open();
  type({ title: '夜' });
  session.change(revision => server.save({ revision, details: { artist: '楽団' } }));
  await vi.advanceTimersByTimeAsync(150);
  type({ title: '夜明け' });
  await vi.runAllTimersAsync();
  expect(server.draft.details).toEqual({ title: '夜明け', artist: '楽団' });
});

test.each([
  [true, 'mine'],
  [false, 'theirs'],
])(
  'a conflict waits for the editor, who may keep their own fields: %s',
  async (keepMine, title) => {
    const { server, session, type } = open();
    server.draft = { ...server.draft, revision: 2, details: { title: 'theirs', artist: 'theirs' } };
    type({ title: 'mine' });
    await vi.runAllTimersAsync();
    expect([server.draft.details.title, session.state().failure.code]).toEqual([
      'theirs',
      'conflict',
    ]);

    session.reload({ keepMine });
    await vi.runAllTimersAsync();
    expect(server.draft.details).toEqual({ title, artist: 'theirs' });
    expect(session.state()).toMatchObject({
      isSaved: true,
      draft: { details: server.draft.details },
    });
  },
);
