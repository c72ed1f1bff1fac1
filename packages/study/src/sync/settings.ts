import { boolean, number, string, type InferType } from 'yup';
import { isTimeZone } from '../dates';
import { text } from '../wire/fields';

const DAILY_GOAL = { min: 1, max: 200 };

const BAD_GOAL = `${DAILY_GOAL.min}부터 ${DAILY_GOAL.max} 사이의 숫자를 입력해 주세요.`;
const BAD_TIME = '알림 시간을 다시 골라 주세요.';

export const settingSchemas = {
  displayName: text(20),
  timezone: text(64).test('zone', '알 수 없는 시간대예요.', isTimeZone),
  reminderEnabled: boolean().required(),
  reminderTime: string()
    .required(BAD_TIME)
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/, BAD_TIME),
  dailyGoal: number()
    .typeError(BAD_GOAL)
    .required(BAD_GOAL)
    .integer(BAD_GOAL)
    .min(DAILY_GOAL.min, BAD_GOAL)
    .max(DAILY_GOAL.max, BAD_GOAL),
  showTranslation: boolean().required(),
  showHangul: boolean().required(),
  largeLyrics: boolean().required(),
  furigana: string()
    .required()
    .oneOf(['all', 'learning', 'off'] as const),
  theme: string()
    .required()
    .oneOf(['system', 'light', 'dark'] as const),
};

export type SettingName = keyof typeof settingSchemas;
export type Settings = { [Name in SettingName]: InferType<(typeof settingSchemas)[Name]> };

export const DEFAULT_SETTINGS: Settings = {
  displayName: '',
  timezone: 'Asia/Seoul',
  reminderEnabled: false,
  reminderTime: '20:00',
  dailyGoal: 20,
  showTranslation: true,
  showHangul: false,
  largeLyrics: false,
  furigana: 'all',
  theme: 'system',
};

export const SETTING_NAMES = Object.keys(DEFAULT_SETTINGS) as SettingName[];

/** The stored settings over the defaults. */
export function settingsOf(stored: { get(name: string): { value: unknown } | undefined }) {
  const entries = SETTING_NAMES.map(name => [
    name,
    stored.get(name)?.value ?? DEFAULT_SETTINGS[name],
  ]);
  return Object.fromEntries(entries) as Settings;
}
