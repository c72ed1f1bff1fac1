import { CODE_LENGTH, CODE_LIFETIME_MINUTES, codeSchema, type Recipient } from '@hansojeol/study';
import { useState } from 'react';
import { View } from 'react-native';
import { useCodeSignIn, useSendCode } from '../../api/accounts';
import { messageOf } from '../../api/backend';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { notify } from '../../components/notify';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useBackButton } from '../../hooks/useBackButton';
import { faultIn } from '../../lib/faultIn';

const DIGITS = { textAlign: 'center', fontSize: 24, letterSpacing: 10 } as const;

export function CodeStep({ recipient, onBack }: { recipient: Recipient; onBack(): void }) {
  const signingIn = useCodeSignIn(recipient);
  const resending = useSendCode();
  const [code, setCode] = useState('');
  const [fault, setFault] = useState<string>();
  const onError = (error: unknown) => setFault(messageOf(error));
  const isPhone = 'phone' in recipient;
  useBackButton(onBack);

  function submit(digits: string) {
    const problem = faultIn(codeSchema, digits);
    setFault(problem);
    if (!problem && !signingIn.isPending) signingIn.mutate(digits, { onError });
  }

  function type(text: string) {
    const digits = text.normalize('NFKC').replace(/\D/g, '');
    setCode(digits);
    setFault(undefined);
    if (digits.length === CODE_LENGTH) submit(digits);
  }

  function resend() {
    setFault(undefined);
    if (resending.isPending) return;
    resending.mutate(recipient, { onError, onSuccess: () => notify('새 코드를 보냈어요.') });
  }

  return (
    <>
      <View className="gap-2">
        <Text role="heading" variant="headline">
          인증 코드를 보냈어요
        </Text>
        <Text tone="muted">
          <Text weight="semibold">{isPhone ? recipient.phone : recipient.email}</Text>
          {`\n숫자 ${CODE_LENGTH}자리를 ${CODE_LIFETIME_MINUTES}분 안에 입력해 주세요.`}
        </Text>
      </View>
      <Field
        autoFocus
        label="인증 코드"
        inputMode="numeric"
        autoComplete="one-time-code"
        style={DIGITS}
        error={fault}
        onChangeText={type}
        onSubmitEditing={() => submit(code)}
      />
      <Button
        label={fault && signingIn.error ? '다시 시도하기' : '로그인하기'}
        isBusy={signingIn.isPending}
        onPress={() => submit(code)}
      />
      <View className="flex-row flex-wrap justify-center gap-x-6">
        <TextButton label="코드 다시 받기" onPress={resend} />
        <TextButton label={isPhone ? '번호 바꾸기' : '이메일 바꾸기'} onPress={onBack} />
      </View>
    </>
  );
}
