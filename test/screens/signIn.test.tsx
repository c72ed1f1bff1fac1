import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { RIGHT_CODE } from '../fakes/backend';
import {
  advanceTime,
  closeSheet,
  enterText,
  expectText,
  openSong,
  press,
  renderApp,
  waitForSync,
} from './support/app';

async function markWordAsGuest(setUp) {
  const app = await renderApp({ isGuest: true, setUp });
  await openSong();
  await press('約束');
  await press('몰라요', 'switch');
  await press('로그인하기');
  return app;
}

async function submitCode(code) {
  await enterText('이메일', 'fan@learners.test');
  await press('인증 코드 받기');
  await enterText('인증 코드', code);
  await advanceTime(1000);
}

test('the Word Sheet does not cover the sign-in screen', async () => {
  await markWordAsGuest();
  expect(screen.queryByLabelText('단어 풀이', { includeHiddenElements: true })).toBeNull();
});

test('a wrong code gets an inline error', async () => {
  await markWordAsGuest();
  await submitCode('999999');
  expectText('코드가 맞지 않아요.');
});

test('an inline error is announced to screen readers', async () => {
  await markWordAsGuest();
  await submitCode('999999');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '코드가 맞지 않아요.',
  );
});

test("signing in applies the guest's pending mark", async () => {
  await markWordAsGuest();
  await submitCode(RIGHT_CODE);
  expectText('이해도 90%');
});

test("the guest's pending mark awards no card", async () => {
  const { getSyncedEvents } = await markWordAsGuest();
  await submitCode(RIGHT_CODE);
  await waitForSync();
  expect(getSyncedEvents('mark')).toHaveLength(1);
  expect(getSyncedEvents('award')).toEqual([]);
});

test('cancelling the sign-in discards the pending mark', async () => {
  const { getSyncedEvents } = await markWordAsGuest();
  await press('로그인 없이 둘러보기');
  await closeSheet('단어 풀이');
  await press('뒤로');
  await press('홈');
  await press('로그인');
  await submitCode(RIGHT_CODE);
  await waitForSync();
  // The time zone event shows that the new session has synced.
  expect(getSyncedEvents('setting')).toHaveLength(1);
  expect(getSyncedEvents('mark')).toEqual([]);
});

test('a failed Kakao sign-in can be retried', async () => {
  const signInToKakao = jest
    .fn()
    .mockRejectedValueOnce(new Error('cancelled'))
    .mockResolvedValue('token');
  await markWordAsGuest(({ device }) => (device.services.signInToKakao = signInToKakao));
  await press('카카오 로그인');
  expectText(/카카오 로그인을 마치지 못했어요/);

  await press('카카오 로그인');
  expectText('이해도 90%');
});
