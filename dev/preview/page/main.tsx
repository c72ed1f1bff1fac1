import { createRoot } from 'react-dom/client';
import { httpBackend } from '../../../apps/mobile/src/api/httpBackend';
import { App } from '../../../apps/mobile/src/App';
import { localReminders } from '../../../apps/mobile/src/device/localReminders';
import type { Services } from '../../../apps/mobile/src/device/services';
import { systemClock } from '../../../apps/mobile/src/device/systemClock';
import { SAMPLE_KAKAO_TOKEN } from '../../logins';
import { memoryStorage, type StorageContents } from '../../memoryStorage';
import { bannerNotifier } from './bannerNotifier';
import { browserSharing } from './browserSharing';
import { browserImages, browserStorage } from './browserStorage';
import { ClockPlayer } from './ClockPlayer';
import { preventClippedScrolling } from './preventClippedScrolling';
import { TimeInput } from './TimeInput';

function watchNetwork(listener: (isOnline: boolean) => void) {
  const listening = new AbortController();
  const report = () => listener(navigator.onLine);
  for (const event of ['online', 'offline']) addEventListener(event, report, listening);
  report();
  return () => listening.abort();
}

// A benchmark hands in more words than a browser's own storage can hold.
const { presetStorage } = globalThis as { presetStorage?: StorageContents };

const services: Services = {
  backend: httpBackend(location.origin),
  clock: systemClock,
  openStorage: presetStorage ? memoryStorage(presetStorage).open : browserStorage,
  imageFiles: browserImages,
  watchNetwork,
  createReminders: dueOn => localReminders(bannerNotifier(), systemClock, dueOn),
  sharing: browserSharing,
  signInToKakao: async () => SAMPLE_KAKAO_TOKEN,
  VideoPlayer: ClockPlayer,
  TimePicker: TimeInput,
  applyTheme() {},
  hideSplash() {},
};

preventClippedScrolling();
createRoot(document.querySelector('#root') ?? document.body).render(<App services={services} />);
