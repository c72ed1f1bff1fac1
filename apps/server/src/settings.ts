import { number, object, string, ValidationError, type AnyObjectSchema, type InferType } from 'yup';

const MISSING = '${path} is missing';

const address = (...schemes: string[]) =>
  string().test(
    'address',
    `\${path} must be an address that starts with ${schemes.map(scheme => `${scheme}://`).join(' or ')}`,
    value =>
      !value || (URL.canParse(value) && schemes.includes(new URL(value).protocol.slice(0, -1))),
  );

function wholeNumber(max: number) {
  const message = `\${path} must be a whole number from 0 to ${max}`;
  return number().typeError(message).integer(message).min(0, message).max(max, message);
}

const schema = object({
  DATABASE_URL: string()
    .required(MISSING)
    .matches(/^postgres(ql)?:\/\//, '${path} must start with postgres://'),
  PUBLIC_URL: address('https', 'http').required(MISSING),
  SMTP_URL: address('smtps', 'smtp').required(MISSING),
  MAIL_FROM: string().required(MISSING),
  AUTH_SECRET: string().required(MISSING).min(32, '${path} must be at least 32 characters long'),
  HOST: string().default('127.0.0.1'),
  PORT: wholeNumber(65_535).default(3000),
  TRUSTED_PROXIES: wholeNumber(10).default(0),
  SMS_GATEWAY_URL: address('https', 'http'),
  SMS_GATEWAY_TOKEN: string(),
  KAKAO_APP_ID: string().matches(/^\d+$/, '${path} must be the numeric app ID, not a key'),
  KAKAO_ADMIN_KEY: string(),
});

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
