import { number, object, string, type ObjectShape } from 'yup';
import { isLocalDate } from '../dates';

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
