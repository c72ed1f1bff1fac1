import { expect, test } from '@playwright/test';
import {
  commandScript,
  PLAYER_ORIGIN,
  playerEventIn,
  playerPage,
} from '../../apps/mobile/src/device/playerPage';
import { fakeYouTube } from '../fakes/youtubeApi';

/** Loads the page as the WebView would, and returns the events that it posts. */
async function load(page, videoId = 'sample00001') {
  const events = [];
  await page.exposeFunction('postToApp', message => void events.push(playerEventIn(message)));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: text => postToApp(text) }');
  await page.route(PLAYER_ORIGIN, route =>
    route.fulfill({ contentType: 'text/html', body: playerPage(videoId) }),
  );
  await page.goto(PLAYER_ORIGIN);
  return events;
}

test('the player page reports its time and obeys commands', async ({ page }) => {
  await fakeYouTube(page);
  const events = await load(page);
  await expect.poll(() => events).toEqual([{ type: 'ready' }]);
  expect(await page.evaluate('player.options.playerVars')).toMatchObject({
    playsinline: 1,
    origin: PLAYER_ORIGIN,
  });

  await page.evaluate(commandScript({ type: 'rate', rate: 0.75 }));
  await page.evaluate(commandScript({ type: 'playFrom', ms: 12_400 }));
  await expect
    .poll(() => events.slice(1))
    .toEqual([
      { type: 'rate', rate: 0.75 },
      { type: 'time', ms: 12_400 },
    ]);

  await page.evaluate(commandScript({ type: 'pause' }));
  expect(await page.evaluate('player.state === YT.PlayerState.PAUSED')).toBe(true);
  await page.evaluate('player.enter(YT.PlayerState.ENDED); player.emit("onError", 150)');
  await expect.poll(() => events.slice(3)).toEqual([{ type: 'ended' }, { type: 'error' }]);
});

test('the player page reports an error when the API does not load', async ({ page }) => {
  await page.route('https://www.youtube.com/**', route => route.abort());
  const events = await load(page);
  await expect.poll(() => events).toEqual([{ type: 'error' }]);
});

test('markup in a video id stays text', async ({ page }) => {
  await fakeYouTube(page);
  const events = await load(page, '"</script><p>');
  await expect.poll(() => events).toEqual([{ type: 'ready' }]);
  await expect(page.locator('p')).toHaveCount(0);
});
