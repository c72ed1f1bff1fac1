import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { packagePath } from '../../apps/server/src/packagePath';
import { operatorOf } from '../../apps/server/src/pages/operator';
import { readSettings } from '../../apps/server/src/settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://db.test/hansojeol',
  PUBLIC_URL: 'https://hansojeol.test/',
  SMTP_URL: 'smtps://mail.test',
  MAIL_FROM: '"한소절, 알림" <hello@hansojeol.test>',
  AUTH_SECRET: '0123456789abcdef',
};

test('five settings are enough, and the pages then name only the sender', () => {
  expect(operatorOf(readSettings(REQUIRED))).toEqual({ email: 'hello@hansojeol.test' });
});

test.each(Object.keys(REQUIRED))('%s is named when nothing is set', name => {
  expect(() => readSettings({})).toThrow(`${name} is missing`);
});

test.each([
  ['DATABASE_URL', 'mysql://user:password@db.test'],
  ['PUBLIC_URL', 'hansojeol.test'],
  ['PUBLIC_URL', 'https://hansojeol.test/api'],
  ['MAIL_FROM', '한소절'],
  ['AUTH_SECRET', '0123456789abcde'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'true'],
  ['KAKAO_APP_ID', 'a1b2c3'],
  ['OPERATOR_EMAIL', 'nobody'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  const read = () => readSettings({ ...REQUIRED, [name]: value });
  expect(read).toThrow(`${name} must`);
  expect(read).not.toThrow(value);
});

test('the example file lacks only the secret', () => {
  const example = parseEnv(readFileSync(packagePath('.env.example'), 'utf8'));
  expect(() => readSettings(example)).toThrow('Check the settings: AUTH_SECRET is missing.');
});
