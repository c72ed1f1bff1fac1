import { field, settingSchemas, type SettingName, type Settings } from '@hansojeol/study';
import { record } from './record';

/** Throws a Refusal, fit to show beside the field, for a value that is not allowed. */
export function changeSetting<Name extends SettingName>(name: Name, value: Settings[Name]) {
  field.parse<unknown>(settingSchemas[name], value);
  return record({ type: 'setting', name, value });
}
