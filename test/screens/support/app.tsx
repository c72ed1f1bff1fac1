import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../../apps/mobile/src/App';
import { checkpoint, fetchSong } from '../../../apps/mobile/src/store/actions/songs';
import { memoryBackend, sessionFor } from '../../fakes/backend';
import { phoneOn } from '../../phone/phone';

const TIMER_STEP_COUNT = 3;

/** Advances in several steps, so that the timers set by each render also run. */
export async function advanceTime(ms = 300) {
  for (let step = 0; step < TIMER_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(ms / TIMER_STEP_COUNT));
  }
}

/** Longer than the undo timeout and the sync debounce together. */
export const waitForSync = () => advanceTime(12_000);

/** Presses the last match, which belongs to the topmost screen or sheet. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function closeSheet(title) {
  fireEvent(screen.getAllByLabelText(title).at(-1), 'accessibilityEscape');
  await advanceTime();
}

export const expectText = text => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
export const expectNoText = text => expect(screen.queryByText(text)).toBeNull();

/**
 * Renders the whole app on the in-memory backend. `markedLemmas` belong to its one analysed song.
 * `setUp` receives the phone and the backend before the first render.
 */
export async function renderApp({ isGuest = false, markedLemmas = [], setUp } = {}) {
  const backend = memoryBackend();
  const phone = phoneOn(backend, isGuest ? null : sessionFor());
  await phone.sync();
  if (markedLemmas.length > 0) {
    phone.mark(await phone.dispatch(fetchSong(backend.analysed.id)), ...markedLemmas);
    phone.dispatch(checkpoint([backend.analysed.id]));
  }
  setUp?.({ phone, backend, device: phone.device });
  render(<App services={phone.device.services} />);
  await advanceTime();
  const getSyncedEvents = type => backend.events.filter(event => event.type === type);
  return { backend, device: phone.device, getSyncedEvents };
}

export async function openSong(title = '朝の駅') {
  await press('검색');
  await enterText('노래 검색', '朝');
  await press(title);
}
