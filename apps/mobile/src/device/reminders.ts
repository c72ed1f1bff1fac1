import type { LocalDate } from '@hansojeol/study';

/** `inexact`: Android will notify, but may be an hour late without its alarm permission. */
export type ReminderPermission = 'granted' | 'inexact' | 'denied' | 'unasked';

/** How many words will be due on a date, if nothing is reviewed until then. */
export type DueOn = (date: LocalDate) => number;

export interface ReminderService {
  requestPermission(): Promise<ReminderPermission>;
  /** `time` is `HH:mm`. `dueCount` is today's, and 0 once today is studied. */
  schedule(time: string, dueCount: number): Promise<void>;
  /** For switching reminders off and for signing out. */
  cancel(): Promise<void>;
  permission(): Promise<ReminderPermission>;
  /** Opens the system's page for whichever permission is missing. */
  openSettings(): Promise<void>;
  /** Also calls back for the tap that launched the app. Returns the way to stop. */
  onOpened(listener: () => void): () => void;
}
