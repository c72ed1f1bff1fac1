import { settingSchemas } from '@hansojeol/study';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Form } from '../../components/Form';
import { PushedScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSetting } from '../../hooks/useStore';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { faultIn } from '../../lib/faultIn';
import type { ScreenProps } from '../../navigation/routes';

const FORMS = {
  displayName: {
    title: '이름',
    label: '표시할 이름',
    hint: '카드를 공유하면 링크를 연 사람에게 보여요. 비워 두면 이름 없이 공유돼요.',
    inputMode: 'text',
    read: (typed: string) => typed.trim(),
  },
  dailyGoal: {
    title: '하루 목표',
    label: '하루에 배울 새 단어 수',
    hint: '이미 배운 단어의 복습은 목표와 상관없이 모두 나와요.',
    inputMode: 'numeric',
    read: (typed: string) => Number(typed.normalize('NFKC')),
  },
} as const;

export function EditSettingScreen({ route }: ScreenProps<'EditSetting'>) {
  const { name } = route.params;
  const { title, label, hint, inputMode, read } = FORMS[name];
  const [saved, save] = useSetting(name);
  const [initial] = useState(String(saved));
  const [typed, setTyped] = useState(initial);
  const [fault, setFault] = useState<string>();
  const { leave, question } = useUnsavedGuard(typed !== initial);

  function type(text: string) {
    setTyped(text);
    setFault(undefined);
  }

  function submit() {
    const problem = faultIn(settingSchemas[name], read(typed));
    setFault(problem);
    if (!problem && save(read(typed))) leave();
  }

  return (
    <PushedScreen title={title}>
      <Form>
        <Field
          autoFocus
          label={label}
          inputMode={inputMode}
          defaultValue={initial}
          error={fault}
          onChangeText={type}
          onSubmitEditing={submit}
        />
        <Text tone="muted">{hint}</Text>
        <Button label="저장하기" onPress={submit} />
      </Form>
      {question}
    </PushedScreen>
  );
}
