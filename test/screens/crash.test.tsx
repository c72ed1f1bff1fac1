import { expectText, press, renderApp, waitForSync } from './support/app';

function ThrowingTimePicker() {
  throw new Error('TimePicker failed to render.');
}

let app;

// The calendar renders the time picker, and the mark stays in the outbox while requests time out.
beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation();
  app = await renderApp({
    markedLemmas: ['夢'],
    setUp({ device, backend }) {
      backend.failure = 'timeout';
      device.services.TimePicker = ThrowingTimePicker;
    },
  });
  await press('학습 달력');
});

afterEach(() => console.error.mockRestore());

test('a screen that throws offers a way back to Home', async () => {
  await press('홈으로 돌아가기');
  expectText('복습 시작하기');
});

test('a screen that throws leaves the outbox intact', async () => {
  app.backend.failure = null;
  await waitForSync();
  expect(app.getSyncedEvents('mark')).toHaveLength(1);
});
