import { Refusal } from '@hansojeol/study';
import type { Kakao } from '../apps/server/src/accounts/kakao';
import { SAMPLE_KAKAO_TOKEN } from './logins';

export const localKakao: Kakao = {
  async identify(accessToken) {
    if (accessToken === SAMPLE_KAKAO_TOKEN) return { id: '1', email: null };
    throw new Refusal('wrong_credentials', '카카오 계정을 확인하지 못했어요.');
  },
  async unlink() {},
};
