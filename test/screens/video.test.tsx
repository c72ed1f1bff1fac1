import { act, screen } from '@testing-library/react-native';
import { expectText, openSong, press, renderApp, waitForSync } from './support/app';

let app;

const emitPlayerEvent = event => act(() => app.device.player.emit(event));
const getLastPlayerCommand = () => app.device.player.commands.at(-1);
const queryHighlightedLine = () => screen.queryByLabelText(/지금 부르는 중/);

// The four lines start at 1, 3, 5 and 7 seconds.
beforeEach(async () => {
  // Reanimated warns that Jest has no scrollTo. The browser tests cover scrolling.
  jest.spyOn(console, 'warn').mockImplementation();
  app = await renderApp();
  await openSong();
  await press(/뮤직비디오/);
  emitPlayerEvent({ type: 'ready' });
  emitPlayerEvent({ type: 'time', ms: 3200 });
});

test('the line at the playback position is highlighted', () => {
  expect(queryHighlightedLine()).toHaveAccessibleName(/^2번째/);
});

test('a timing offset shifts the highlight', async () => {
  await press('싱크 맞추기');
  await press('가사 늦게');
  emitPlayerEvent({ type: 'time', ms: 3300 });
  expect(queryHighlightedLine()).toHaveAccessibleName(/^1번째/);
});

test('a timing offset is synced', async () => {
  await press('싱크 맞추기');
  await press('가사 늦게');
  await waitForSync();
  expect(app.getSyncedEvents('offset')).toMatchObject([{ offsetMs: 500 }]);
});

test("a line's play button seeks to its start", async () => {
  await press('4번째 줄부터 듣기');
  expect(getLastPlayerCommand()).toEqual({ type: 'playFrom', ms: 7000 });
});

test('a looped line restarts when the next one begins', async () => {
  await press('한 줄 반복', 'switch');
  emitPlayerEvent({ type: 'time', ms: 5100 });
  expect(getLastPlayerCommand()).toEqual({ type: 'playFrom', ms: 3000 });
});

test('slow playback sets the rate to 0.75', async () => {
  await press('느리게', 'switch');
  expect(getLastPlayerCommand()).toEqual({ type: 'rate', rate: 0.75 });
});

test('leaving the screen pauses the video', async () => {
  await press('단어 목록');
  expect(getLastPlayerCommand()).toEqual({ type: 'pause' });
});

describe.each([
  ['a player error', () => emitPlayerEvent({ type: 'error' }), /재생할 수 없어요/],
  ['going offline', () => act(() => app.device.setOnline(false)), /오프라인이에요/],
])('after %s', (_, causeFailure, expectedMessage) => {
  beforeEach(() => {
    causeFailure();
  });

  test('a banner replaces the highlight', () => {
    expectText(expectedMessage);
    expect(queryHighlightedLine()).toBeNull();
  });

  test('a word still opens its sheet', async () => {
    await press('約束');
    expectText(/맺을 약/);
  });
});
