import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { DecisionSheet } from '../components/DecisionSheet';
import { selectIsGuest } from '../store/selectors/account';
import { useAppSelector } from './useStore';

/** `pass()` is true for a learner. For a guest it is false, and `prompt` gives the reason. */
export function useSignInGate(reason: string) {
  const { navigate } = useNavigation();
  const isGuest = useAppSelector(selectIsGuest);
  const [asking, setAsking] = useState<{ onAccept?(): void } | null>(null);

  const pass = useCallback(
    (onAccept?: () => void) => {
      if (isGuest) setAsking({ onAccept });
      return !isGuest;
    },
    [isGuest],
  );

  function accept() {
    asking?.onAccept?.();
    setAsking(null);
    navigate('SignIn');
  }

  const prompt = asking && (
    <DecisionSheet
      title="로그인이 필요해요"
      explanation={reason}
      cancelLabel="나중에"
      confirm={{ label: '로그인하기', onPress: accept }}
      onClose={() => setAsking(null)}
    />
  );
  return { pass, prompt };
}
