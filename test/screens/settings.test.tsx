import { enterText, expectText, press, renderApp } from './support/app';

async function saveDailyGoal(text) {
  await press('설정');
  await press(/^하루 목표/);
  await enterText(/새 단어 수/, text);
  await press('저장하기');
}

const renderOfflineApp = () =>
  renderApp({ markedLemmas: ['夢'], setUp: ({ backend }) => (backend.failure = 'timeout') });

test('a denied notification permission shows a link to the system settings', async () => {
  const { device } = await renderApp();
  device.reminders.allowed = 'denied';
  await press('설정');
  await press(/^복습 알림/, 'switch');
  await press('설정 열기');
  expect(device.reminders.calls).toContainEqual(['openSettings']);
});

test('a daily goal of 0 gets an inline error', async () => {
  await renderApp();
  await saveDailyGoal('0');
  expectText(/1부터 200 사이/);
});

test('a valid daily goal is saved', async () => {
  await renderApp();
  await saveDailyGoal('35');
  expectText('새 단어 35개');
});

test('signing out offline warns of the unsent events', async () => {
  await renderOfflineApp();
  await press('설정');
  await press('로그아웃');
  expectText(/보내지 못한 기록이 3개/);
});

test('deleting the account offline gets an inline error', async () => {
  await renderOfflineApp();
  await press('설정');
  await press('계정 삭제');
  await press('영구 삭제하기');
  expectText(/인터넷에 연결되지 않았어요/);
});
