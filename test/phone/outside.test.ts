import { Hono } from 'hono';
import { expect, onTestFinished, test } from 'vitest';
import manifest from '../../apps/mobile/package.json';
import { Unreachable } from '../../apps/mobile/src/api/backend';
import { httpBackend } from '../../apps/mobile/src/api/httpBackend';
import { navigationTarget, playerEventIn } from '../../apps/mobile/src/device/playerPage';
import { postOnXUrl, storyRoute } from '../../apps/mobile/src/device/sharing';
import { LIBRARIES } from '../../apps/mobile/src/screens/settings/libraries';
import { serveLocally } from '../fakes/httpService';

async function backendAnswering(handler) {
  const { origin, close } = await serveLocally(new Hono().all('*', handler));
  onTestFinished(close);
  return httpBackend(origin);
}

test('a Wi-Fi sign-in page counts as being offline', async () => {
  const backend = await backendAnswering(c => c.html('<p>Sign in</p>'));
  await expect(backend.sync('token', {})).rejects.toBeInstanceOf(Unreachable);
});

test("a proxy's error page asks for a retry", async () => {
  const backend = await backendAnswering(c => c.html('<p>Bad gateway</p>', 502));
  await expect(backend.searchSongs('夢')).rejects.toMatchObject({ code: 'unavailable' });
});

test('a search that was replaced is no sign of being offline', async () => {
  const backend = await backendAnswering(c => c.json({ songs: [] }));
  await expect(backend.searchSongs('夢', AbortSignal.abort())).rejects.not.toBeInstanceOf(
    Unreachable,
  );
});

test.each([
  [{ url: 'https://app.hansojeol/' }, 'player'],
  [{ url: 'https://www.youtube.com/embed/sample00001' }, 'player'],
  [{ url: 'https://adverts.test/', isTopFrame: false }, 'player'],
  [{ url: 'https://www.youtube.com/watch?v=sample00001', isTopFrame: true }, 'browser'],
  [{ url: 'https://app.hansojeol.test/' }, 'browser'],
  [{ url: 'intent://anything' }, 'nowhere'],
])('the player sends %j to the %s', (request, target) => {
  expect(navigationTarget(request)).toBe(target);
});

test.each([
  ['123', true, 'instagram'],
  ['123', false, 'sheet'],
  ['', true, 'sheet'],
])('with app id "%s" and Instagram %s, a story goes to the %s', (appId, isInstalled, to) => {
  expect(storyRoute(appId, isInstalled).to).toBe(to);
});

test.each(['hello', 'null', '{"type":"time"}', '{"type":"advert"}'])(
  'the message %s from a frame is ignored',
  message => {
    expect(playerEventIn(message)).toBeUndefined();
  },
);

test('a title stays text in the address of a post on X', () => {
  const { searchParams } = new URL(postOnXUrl('A&url=B #夢', 'https://server.test/c/a?v=1'));
  expect(Object.fromEntries(searchParams)).toEqual({
    text: 'A&url=B #夢',
    url: 'https://server.test/c/a?v=1',
  });
});

test('the credits name every library that the app depends on', () => {
  const libraries = Object.keys(manifest.dependencies).filter(
    name => !name.startsWith('@hansojeol/'),
  );
  expect(LIBRARIES.map(([name]) => name)).toEqual(libraries);
});
