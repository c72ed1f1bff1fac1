import type { Settings } from '@hansojeol/study';
import type { ComponentType } from 'react';
import type { Backend } from '../api/backend';
import type { DueOn, ReminderService } from './reminders';
import type { Sharing } from './sharing';
import type { ImageFiles, KeyValueStore } from './storage';
import type { VideoPlayerProps } from './video';

export interface Clock {
  now(): number;
  timeZone(): string;
}

export interface TimePickerProps {
  isOpen: boolean;
  /** `HH:mm`, as is the picked one. */
  time: string;
  onPick(time: string): void;
  onCancel(): void;
}

/** Everything that the app needs from outside. An entry point builds it and hands it to `App`. */
export interface Services {
  backend: Backend;
  clock: Clock;
  openStorage(name: string): KeyValueStore;
  imageFiles: ImageFiles;
  /** Calls back at once and on every change. Returns the way to stop. */
  watchNetwork(listener: (isOnline: boolean) => void): () => void;
  createReminders(dueOn: DueOn): ReminderService;
  sharing: Sharing;
  /** Resolves to a Kakao access token. Absent where this build has no Kakao key. */
  signInToKakao?(): Promise<string>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  /** Makes the system's own parts, such as the time picker, follow the app's theme. */
  applyTheme(theme: Settings['theme']): void;
  hideSplash(): void;
}
