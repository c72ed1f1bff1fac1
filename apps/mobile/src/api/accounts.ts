import type { Recipient } from '@hansojeol/study';
import { useMutation, useQuery } from '@tanstack/react-query';
import { notify } from '../components/notify';
import { useServices } from '../hooks/useServices';
import { useAppDispatch } from '../hooks/useStore';
import { deleteAccount, signIn } from '../store/actions/account';

/** E-mail always works. Kakao needs a key both on the server and in this build. */
export function useOtherSignInMethods() {
  const { backend, signInToKakao } = useServices();
  const { data } = useQuery({ queryKey: ['methods'], queryFn: () => backend.signInMethods() });
  return { phone: Boolean(data?.phone), kakao: Boolean(data?.kakao && signInToKakao) };
}

export function useSendCode() {
  const { backend } = useServices();
  return useMutation({ mutationFn: (recipient: Recipient) => backend.sendCode(recipient) });
}

export function useCodeSignIn(recipient: Recipient) {
  const { backend } = useServices();
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: (code: string) => backend.signInWithCode(recipient, code),
    onSuccess: session => dispatch(signIn(session)),
  });
}

export function useKakaoSignIn() {
  const { backend, signInToKakao } = useServices();
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: async () => backend.signInWithKakao((await signInToKakao?.()) ?? ''),
    onSuccess: session => dispatch(signIn(session)),
  });
}

export function useAccountDeletion() {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: () => dispatch(deleteAccount()),
    onSuccess: () => notify('계정을 삭제했어요.'),
  });
}
