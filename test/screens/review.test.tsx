import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { changeSetting } from '../../apps/mobile/src/store/actions/settings';
import {
  advanceTime,
  expectNoText,
  expectText,
  press,
  renderApp,
  waitForSync,
} from './support/app';

async function startReview() {
  const app = await renderApp({ markedLemmas: ['夢', '涙'] });
  await press('복습 시작하기');
  return app;
}

async function gradeCard(gradeName) {
  await press('정답 보기');
  await press(gradeName);
}

test('the reading, meaning and source line are hidden until the card is revealed', async () => {
  await startReview();
  const expectedTexts = ['ゆめ', '꿈', '夢の約束'];
  expectedTexts.forEach(expectNoText);

  await press('정답 보기');
  expectedTexts.forEach(expectText);
});

test('the revealed answer is announced to screen readers', async () => {
  await startReview();
  await press('정답 보기');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('ゆめ, 꿈');
});

test('an undone grade is never synced', async () => {
  const { getSyncedEvents } = await startReview();
  await gradeCard('쉬워요');
  await advanceTime(5000);
  await press('방금 답 되돌리기');
  await gradeCard('다시');
  await waitForSync();
  expect(getSyncedEvents('review')).toMatchObject([{ lemma: '夢', grade: 'again' }]);
});

test('the grades of one review are synced in one request', async () => {
  const { backend } = await startReview();
  const sync = jest.spyOn(backend, 'sync');
  await gradeCard('알아요');
  await gradeCard('알아요');
  await waitForSync();
  const batchSizes = sync.mock.calls.map(([, request]) => request.events.length);
  expect(batchSizes).toEqual([2]);
});

test('a synced grade cannot be undone', async () => {
  await startReview();
  await gradeCard('쉬워요');
  await waitForSync();
  expect(screen.getByLabelText('방금 답 되돌리기')).toBeDisabled();
});

test('the summary shows the accuracy', async () => {
  await startReview();
  await gradeCard('다시');
  await gradeCard('알아요');
  expect(screen.getByLabelText('정답률 50%')).toBeOnTheScreen();
});

test('stopping early shows the summary', async () => {
  await startReview();
  await gradeCard('알아요');
  await press('그만하기');
  expect(screen.getByLabelText('본 단어 1개')).toBeOnTheScreen();
});

test('retrying the misses records no review', async () => {
  const { getSyncedEvents } = await startReview();
  await gradeCard('다시');
  await gradeCard('알아요');
  await press('놓친 1개 다시 보기');
  await gradeCard('알아요');
  await waitForSync();
  expect(getSyncedEvents('review')).toHaveLength(2);
});

test('the deck holds no more new words than the daily goal', async () => {
  await renderApp({
    markedLemmas: ['夢', '涙', '空'],
    setUp: ({ phone }) => phone.dispatch(changeSetting('dailyGoal', 2)),
  });
  expectText(/새 단어 1개는 내일부터/);
  await press('복습 시작하기');
  expectText('0 / 2');
});

test('tapping a reminder opens Review', async () => {
  const { device } = await renderApp();
  act(() => device.reminders.tap());
  await advanceTime();
  expectText('오늘은 복습할 단어가 없어요');
});
