import { recipientSchema, type Recipient } from '@hansojeol/study';
import { useState } from 'react';
import { View } from 'react-native';
import { useOtherSignInMethods, useSendCode } from '../../api/accounts';
import { messageOf } from '../../api/backend';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useLegalPages } from '../../hooks/useLegalPages';
import { faultIn } from '../../lib/faultIn';
import { KakaoButton } from './KakaoButton';

const EMAIL = {
  label: '이메일',
  placeholder: 'name@example.com',
  inputMode: 'email',
  autoComplete: 'email',
} as const;
const PHONE = {
  label: '휴대폰 번호',
  placeholder: '010-0000-0000',
  inputMode: 'tel',
  autoComplete: 'tel',
} as const;

function Consent() {
  return (
    <View className="mt-auto">
      <Text variant="caption" tone="faint" className="text-center">
        계속하면 만 14세 이상이며, 이용약관과 개인정보 처리방침에 동의하는 것으로 봐요.
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {useLegalPages().map(({ title, open }) => (
          <TextButton key={title} label={title} onPress={open} />
        ))}
      </View>
    </View>
  );
}

interface Props {
  recipient: Recipient;
  onChange(recipient: Recipient): void;
  onSent(): void;
}

export function RecipientStep({ recipient, onChange, onSent }: Props) {
  const offered = useOtherSignInMethods();
  const sending = useSendCode();
  const [fault, setFault] = useState<string>();
  const isPhone = 'phone' in recipient;

  function change(toPhone: boolean, typed: string) {
    setFault(undefined);
    sending.reset();
    onChange(toPhone ? { phone: typed } : { email: typed });
  }

  function send() {
    const problem = faultIn(recipientSchema, recipient);
    setFault(problem);
    if (!problem && !sending.isPending) sending.mutate(recipient, { onSuccess: onSent });
  }

  return (
    <>
      <View className="gap-2 pb-3">
        <Text variant="title" tone="action">
          한소절
        </Text>
        <Text role="heading" variant="headline">
          좋아하는 노래 한&nbsp;소절로{'\n'}일본어를 배워요
        </Text>
      </View>
      <Field
        key={String(isPhone)}
        {...(isPhone ? PHONE : EMAIL)}
        enterKeyHint="send"
        defaultValue={isPhone ? recipient.phone : recipient.email}
        error={sending.error ? messageOf(sending.error) : fault}
        onChangeText={typed => change(isPhone, typed)}
        onSubmitEditing={send}
      />
      <View className="gap-2">
        <Button
          label={sending.error ? '다시 시도하기' : '인증 코드 받기'}
          isBusy={sending.isPending}
          onPress={send}
        />
        {offered.kakao && <KakaoButton />}
        {offered.phone && (
          <Button
            look="text"
            label={isPhone ? '이메일로 로그인하기' : '휴대폰 번호로 로그인하기'}
            onPress={() => change(!isPhone, '')}
          />
        )}
      </View>
      <Consent />
    </>
  );
}
