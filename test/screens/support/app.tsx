import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../../apps/mobile/src/App';
import { checkpoint, fetchSong } from '../../../apps/mobile/src/store/actions/songs';
import { memoryBackend, sessionFor } from '../../fakes/backend';
import { phoneOn } from '../../phone/phone';

/** Lets time pass in small steps, so that each render's timers get their turn. */
export async function wait(ms = 300) {
  for (let step = 0; step < 3; step++) await act(() => jest.advanceTimersByTimeAsync(ms / 3));
}

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await wait();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

export const sees = text => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
export const doesNotSee = text => expect(screen.queryByText(text)).toBeNull();

/** The whole app on the in-memory backend. `marked` are words of its one analysed song. */
export async function startApp({ isGuest = false, marked = [], before } = {}) {
  const backend = memoryBackend();
  const phone = phoneOn(backend, isGuest ? null : sessionFor());
  if (marked.length > 0) {
    phone.mark(await phone.dispatch(fetchSong(backend.analysed.id)), ...marked);
    phone.dispatch(checkpoint([backend.analysed.id]));
  }
  await before?.(phone, backend);
  render(<App services={phone.device.services} />);
  await wait();
  const sent = type => backend.events.filter(event => event.type === type);
  return { backend, device: phone.device, sent };
}

export async function openSong(title = '朝の駅') {
  await tap('검색');
  await type('노래 검색', '朝');
  await tap(new RegExp(`${title}.*テスト楽団`));
}
