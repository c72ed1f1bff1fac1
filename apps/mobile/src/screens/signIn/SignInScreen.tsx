import type { Recipient } from '@hansojeol/study';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { Form } from '../../components/Form';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { pendingMarkSet } from '../../store/slices/account';
import { CodeStep } from './CodeStep';
import { RecipientStep } from './RecipientStep';

/** Success replaces the whole navigator, so this screen is only ever removed by cancelling. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const dispatch = useAppDispatch();
  const [recipient, setRecipient] = useState<Recipient>({ email: '' });
  const [isSent, setSent] = useState(false);

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(pendingMarkSet(null))),
    [navigation, dispatch],
  );

  return (
    <Screen
      header={<IconButton glyph={X} label="로그인 없이 둘러보기" onPress={navigation.goBack} />}
    >
      <Form>
        {isSent ? (
          <CodeStep recipient={recipient} onBack={() => setSent(false)} />
        ) : (
          <RecipientStep
            recipient={recipient}
            onChange={setRecipient}
            onSent={() => setSent(true)}
          />
        )}
      </Form>
    </Screen>
  );
}
