import { lazy, string } from 'yup';
import { exactly, text } from './fields';
import type { Settings } from '../sync/settings';

export type SignInMethod = 'email' | 'phone' | 'kakao';

/** Where a sign-in code goes. */
export type Recipient = { email: string } | { phone: string };

export interface User {
  id: string;
  email: string | null;
  phone: string | null;
  method: SignInMethod;
  createdAt: string;
}

export interface Session {
  token: string;
  user: User;
}

export interface Account extends User, Settings {
  pushToken: null;
  dueCount: number;
}

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const BAD_EMAIL = '이메일 주소를 다시 확인해 주세요.';
const BAD_PHONE = '휴대폰 번호를 다시 확인해 주세요.';
const BAD_CODE = `숫자 ${CODE_LENGTH}자리를 입력해 주세요.`;

export const canonicalEmail = (typed: string) => typed.normalize('NFKC').trim().toLowerCase();

/** 010-1234-5678 and +82 10 1234 5678 both become +821012345678. */
export const canonicalPhone = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\s().-]/g, '')
    .replace(/^(\+820?|0)/, '+82');

const mailbox = string().email().matches(/@.+\./);

const email = string()
  .required('이메일 주소를 입력해 주세요.')
  .max(254, BAD_EMAIL)
  .test('email', BAD_EMAIL, typed => mailbox.isValidSync(canonicalEmail(typed)));

const phone = string()
  .required('휴대폰 번호를 입력해 주세요.')
  .test('phone', BAD_PHONE, typed => /^\+821[016789]\d{7,8}$/.test(canonicalPhone(typed)));

export const codeSchema = string()
  .required(BAD_CODE)
  .matches(new RegExp(`^\\d{${CODE_LENGTH}}$`), BAD_CODE);

const namesPhone = (body: unknown) => 'phone' in Object(body);

export const recipientSchema = lazy(body =>
  namesPhone(body) ? exactly({ phone }) : exactly({ email }),
);

export const codeSignInSchema = lazy(body =>
  namesPhone(body) ? exactly({ phone, code: codeSchema }) : exactly({ email, code: codeSchema }),
);

// The token goes into a header, so it is visible ASCII or nothing.
export const kakaoSignInSchema = exactly({ accessToken: text(1000).matches(/^[!-~]+$/) });
