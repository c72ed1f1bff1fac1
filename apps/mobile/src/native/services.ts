import NetInfo from '@react-native-community/netinfo';
import { login } from '@react-native-seoul/kakao-login';
import { memoize } from 'es-toolkit/function';
import { Appearance, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import { createMMKV } from 'react-native-mmkv';
import { httpBackend } from '../api/httpBackend';
import { localReminders } from '../device/localReminders';
import type { Services } from '../device/services';
import { systemClock } from '../device/systemClock';
import { documentImages } from './documentImages';
import { notifeeNotifier } from './notifeeNotifier';
import { systemSharing } from './systemSharing';
import { SystemTimePicker } from './SystemTimePicker';
import { YouTubePlayer } from './YouTubePlayer';

export function phoneServices(): Services {
  const { API_URL, KAKAO_IOS_APP_KEY, KAKAO_ANDROID_APP_KEY, FACEBOOK_APP_ID } = Config;
  if (!API_URL) throw new Error('This build has no API_URL. See apps/mobile/.env.example.');
  const kakaoKey = Platform.OS === 'ios' ? KAKAO_IOS_APP_KEY : KAKAO_ANDROID_APP_KEY;
  const notifier = notifeeNotifier();
  // By default NetInfo would poll a Google address; our own requests tell us enough.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    backend: httpBackend(API_URL),
    clock: systemClock,
    openStorage: memoize((id: string) => createMMKV({ id, recoveryStrategy: recoveryOf(id) })),
    imageFiles: documentImages,
    watchNetwork: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    createReminders: dueOn => localReminders(notifier, systemClock, dueOn),
    sharing: systemSharing(FACEBOOK_APP_ID),
    signInToKakao: kakaoKey ? async () => (await login()).accessToken : undefined,
    VideoPlayer: YouTubePlayer,
    TimePicker: SystemTimePicker,
    applyTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    hideSplash: () => void BootSplash.hide({ fade: true }),
  };
}

// Part of a damaged queue is worth saving. Part of the rows, with their cursor, would be a lie.
const recoveryOf = (id: string) =>
  id.startsWith('queue.') ? 'recover-on-error' : 'discard-on-error';
