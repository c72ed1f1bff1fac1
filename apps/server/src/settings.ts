import addressparser from 'nodemailer/lib/addressparser';
import { number, object, string, ValidationError, type AnyObjectSchema, type InferType } from 'yup';

const MISSING = '${path} is missing';

const address = (...schemes: string[]) =>
  string().test(
    'address',
    `\${path} must be an address that starts with ${schemes.map(scheme => `${scheme}://`).join(' or ')}`,
    value =>
      !value || (URL.canParse(value) && schemes.includes(new URL(value).protocol.slice(0, -1))),
  );

function wholeNumber(min: number, max: number) {
  const message = `\${path} must be a whole number from ${min} to ${max}`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

const hasNoPath = (url = '') => !URL.canParse(url) || !/^\/./.test(new URL(url).pathname);

/** The address in `한소절 <hello@example.com>`, or '' if there is none. */
export const mailboxIn = (sender: string) =>
  addressparser(sender, { flatten: true })[0]?.address ?? '';

const schema = object({
  DATABASE_URL: string()
    .required(MISSING)
    .matches(/^postgres(ql)?:\/\//, '${path} must start with postgres://'),
  PUBLIC_URL: address('https', 'http')
    .required(MISSING)
    .test('origin', '${path} must have no path', hasNoPath),
  SMTP_URL: address('smtps', 'smtp').required(MISSING),
  MAIL_FROM: string()
    .required(MISSING)
    .test(
      'mailbox',
      '${path} must hold an e-mail address',
      value => !value || mailboxIn(value).includes('@'),
    ),
  AUTH_SECRET: string().required(MISSING).min(16, '${path} must be at least 16 characters long'),
  HOST: string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  DATABASE_CONNECTIONS: wholeNumber(2, 100).default(10),
  SMS_GATEWAY_URL: address('https', 'http'),
  SMS_GATEWAY_TOKEN: string(),
  KAKAO_APP_ID: string().matches(/^\d+$/, '${path} must be the numeric app ID, not a key'),
  KAKAO_ADMIN_KEY: string(),
  OPERATOR_NAME: string(),
  OPERATOR_ADDRESS: string(),
  OPERATOR_EMAIL: string().email('${path} must be an e-mail address'),
  OPERATOR_PHONE: string(),
  PRIVACY_OFFICER: string(),
  DATA_PROCESSORS: string(),
});

export type Settings = InferType<typeof schema>;

/** Its message names every setting at fault and never repeats a value. */
export class SettingsError extends Error {}

function read<Schema extends AnyObjectSchema>(
  wanted: Schema,
  environment: NodeJS.ProcessEnv,
): InferType<Schema> {
  const given = Object.keys(wanted.fields).map(name => [name, environment[name] || undefined]);
  try {
    return wanted.validateSync(Object.fromEntries(given), { abortEarly: false });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new SettingsError(`Check the settings: ${error.errors.join('; ')}.`);
  }
}

export const readSettings = (environment = process.env) => read(schema, environment);

export const readDatabaseUrl = (environment = process.env) =>
  read(schema.pick(['DATABASE_URL']), environment).DATABASE_URL;
