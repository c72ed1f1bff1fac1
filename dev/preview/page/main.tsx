import { createRoot } from 'react-dom/client';
import { httpBackend } from '../../../apps/mobile/src/api/httpBackend';
import { App } from '../../../apps/mobile/src/App';
import { localReminders } from '../../../apps/mobile/src/device/localReminders';
import type { Services } from '../../../apps/mobile/src/device/services';
import { systemClock } from '../../../apps/mobile/src/device/systemClock';
import { SAMPLE_KAKAO_TOKEN } from '../../logins';
import { bannerNotifier } from './bannerNotifier';
import { browserSharing } from './browserSharing';
import { browserImages, browserStorage } from './browserStorage';
import { ClockPlayer } from './ClockPlayer';
import { TimeInput } from './TimeInput';

function watchNetwork(listener: (isOnline: boolean) => void) {
  const listening = new AbortController();
  const report = () => listener(navigator.onLine);
  for (const event of ['online', 'offline']) addEventListener(event, report, listening);
  report();
  return () => listening.abort();
}

const services: Services = {
  backend: httpBackend(location.origin),
  clock: systemClock,
  openStorage: browserStorage,
  imageFiles: browserImages,
  watchNetwork,
  createReminders: dueOn => localReminders(bannerNotifier(), systemClock, dueOn),
  sharing: browserSharing,
  signInToKakao: async () => SAMPLE_KAKAO_TOKEN,
  VideoPlayer: ClockPlayer,
  TimePicker: TimeInput,
  hideSplash() {},
};

createRoot(document.querySelector('#root') ?? document.body).render(<App services={services} />);
