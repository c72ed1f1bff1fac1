import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  expectNoText,
  expectText,
  openSong,
  press,
  renderApp,
  waitForSync,
} from './support/app';

test('an empty query gets an inline error', async () => {
  await renderApp();
  await press('검색');
  fireEvent(screen.getByLabelText('노래 검색'), 'submitEditing');
  expectText('검색어를 입력해 주세요.');
});

test('a query of 101 characters gets an inline error', async () => {
  await renderApp();
  await press('검색');
  await enterText('노래 검색', '가'.repeat(101));
  expectText(/100자까지/);
});

test.each([
  ['timeout', /오프라인이에요/],
  [500, '불러오지 못했어요'],
])('a search can be retried after a %s', async (failure, expectedMessage) => {
  const { backend } = await renderApp();
  backend.failure = failure;
  await press('검색');
  await enterText('노래 검색', '朝');
  expectText(expectedMessage);

  backend.failure = null;
  await press('다시 시도');
  expectText('朝の駅');
});

test('opening a result syncs the query to the search history', async () => {
  const { getSyncedEvents } = await renderApp();
  await openSong();
  await waitForSync();
  expect(getSyncedEvents('searches')).toMatchObject([{ remember: ['朝'] }]);
});

test('a recent search can be deleted', async () => {
  await renderApp();
  await openSong();
  await press('뒤로');
  await press('검색어 지우기');
  expectText('최근 검색');

  await press('朝 지우기');
  expectNoText('최근 검색');
});

test('Home announces a requested song once it is published', async () => {
  const { backend } = await renderApp();
  await openSong('朝の海');
  await press('가사 요청하기');
  backend.songs[1] = { ...backend.unanalysed, hasAnalysis: true };
  await press('뒤로');
  await press('홈');
  expectText(/요청한 노래가 준비됐어요.*朝の海/);
});

test('an empty karaoke list shows its empty state', async () => {
  await renderApp({ isGuest: true });
  await press('노래방 신곡');
  expectText('이때 나온 신곡이 없어요');
});
