import { Refusal } from '@hansojeol/study';
import { parse } from 'lossless-json';

export interface Kakao {
  /** Refuses a token that is bad, or that Kakao issued to another app. */
  identify(accessToken: string): Promise<{ id: string; email: string | null }>;
  unlink(id: string): Promise<void>;
}

/** Numbers arrive as their digits, because a user id may not fit a double. */
interface Answer {
  id: string;
  app_id?: string;
  kakao_account?: { email?: string; is_email_valid?: boolean; is_email_verified?: boolean };
  code?: string;
  msg?: string;
}

const TIMEOUT_MS = 5000;

// Bad token, bad argument, not linked, dormant, no consent, under 14. Others may pass on a retry.
const FINAL_CODES = ['-401', '-2', '-101', '-103', '-402', '-406'];

const refused = (cause: Error) =>
  new Refusal('wrong_credentials', '카카오 계정을 확인하지 못했어요. 다시 시도해 주세요.', {
    cause,
  });

const unreachable = (cause: unknown) =>
  new Refusal('unavailable', '카카오에 연결하지 못했어요. 잠시 뒤에 다시 시도해 주세요.', {
    cause,
  });

interface Options {
  appId: string;
  adminKey?: string;
  origin?: string;
}

export function kakaoApi({ appId, adminKey, origin = 'https://kapi.kakao.com' }: Options): Kakao {
  async function request(path: string, authorization: string, form?: URLSearchParams) {
    const response = await fetch(origin + path, {
      method: form ? 'POST' : 'GET',
      headers: { Authorization: authorization },
      body: form,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return { ok: response.ok, answer: parse(await response.text(), null, String) as Answer };
  }

  async function call(...parameters: Parameters<typeof request>) {
    const { ok, answer } = await request(...parameters).catch((cause: unknown) => {
      throw unreachable(cause);
    });
    if (ok) return answer;
    const cause = new Error(`Kakao answered ${answer.code}: ${answer.msg}`);
    throw FINAL_CODES.includes(answer.code ?? '') ? refused(cause) : unreachable(cause);
  }

  return {
    async identify(accessToken) {
      const token = await call('/v1/user/access_token_info', `Bearer ${accessToken}`);
      if (token.app_id !== appId) throw refused(new Error('The token is for another Kakao app.'));
      // Always asked: Kakao unlinks a new user whose data is not fetched within a day.
      const { kakao_account: account } = await call('/v2/user/me', `Bearer ${accessToken}`);
      const isUsable = account?.is_email_valid && account.is_email_verified;
      return { id: token.id, email: (isUsable && account.email) || null };
    },
    async unlink(id) {
      if (!adminKey) return;
      const form = new URLSearchParams({ target_id_type: 'user_id', target_id: id });
      await call('/v1/user/unlink', `KakaoAK ${adminKey}`, form);
    },
  };
}
