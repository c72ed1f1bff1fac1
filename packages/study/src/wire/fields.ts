import { number, object, setLocale, string, ValidationError, type ObjectShape } from 'yup';
import { isLocalDate } from '../dates';
import { Refusal } from './refusal';

const wrong = ({ originalPath }: { originalPath?: string }) =>
  originalPath ? `${originalPath} 값이 올바르지 않아요.` : '요청 형식이 올바르지 않아요.';

const rules = (...names: string[]) => Object.fromEntries(names.map(name => [name, wrong]));

// yup's own messages are English and repeat the input, which may be a sign-in code.
setLocale({
  mixed: rules('default', 'required', 'defined', 'notNull', 'oneOf', 'notType'),
  string: rules('min', 'max', 'matches', 'email', 'url'),
  number: rules('min', 'max', 'integer'),
  array: rules('min', 'max'),
  object: rules('noUnknown'),
});

/** The value as the schema types it, or a Refusal that says what is wrong with it. */
export function parse<Value>(schema: { validateSync(value: unknown): Value }, value: unknown) {
  try {
    return schema.validateSync(value);
  } catch (error) {
    throw error instanceof ValidationError ? new Refusal('invalid', error.message) : error;
  }
}

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export const isStorable = (value: string | null | undefined) => !value || !UNSTORABLE.test(value);

/** Strict, because yup's casting throws on keys such as `constructor` instead of refusing them. */
export const exactly = <Shape extends ObjectShape>(shape: Shape) =>
  object(shape).strict().noUnknown().required();

export const text = (maxLength: number) =>
  string()
    .defined()
    .max(maxLength, `${maxLength}자까지 쓸 수 있어요.`)
    .test('storable', '쓸 수 없는 문자가 들어 있어요.', isStorable);

export const whole = (min: number, max: number) => number().required().integer().min(min).max(max);

export const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const id = () => string().required().matches(ID_PATTERN);

export const localDate = () =>
  string()
    .required()
    .test('date', '날짜가 올바르지 않아요.', value => isLocalDate(value));
