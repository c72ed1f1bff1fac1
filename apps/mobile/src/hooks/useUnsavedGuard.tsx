import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { DecisionSheet } from '../components/DecisionSheet';

/** Asks before unsaved work is left behind. `leave` goes back without asking. */
export function useUnsavedGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [step, setStep] = useState<'editing' | 'asking' | 'leaving'>('editing');
  const leave = () => setStep('leaving');

  usePreventRemove(hasChanges && step !== 'leaving', () => {
    Keyboard.dismiss();
    setStep('asking');
  });
  useEffect(() => {
    if (step === 'leaving') navigation.goBack();
  }, [step, navigation]);

  const question = step === 'asking' && (
    <DecisionSheet
      title="저장하지 않고 나갈까요?"
      explanation="지금 나가면 바꾼 내용이 사라져요."
      confirm={{ label: '나가기', look: 'danger', onPress: leave }}
      onClose={() => setStep('editing')}
    />
  );
  return { leave, question };
}
