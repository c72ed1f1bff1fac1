import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@hansojeol/study';
import { useMutation } from '@tanstack/react-query';
import { parseResponse } from 'hono/client';
import { useState } from 'react';
import { api, setEditor } from '../api';
import { Button } from '../kit/Button';
import { Field } from '../kit/Field';
import { Form } from '../kit/Form';
import { Logo } from '../kit/Logo';

const sendCode = (email: string) => api.session.code.$post({ json: { email } });

function CodeForm({ email, onBack }: { email: string; onBack(): void }) {
  const [code, setCode] = useState('');
  const signIn = useMutation({
    mutationFn: () => parseResponse(api.session.$post({ json: { email, code: code.trim() } })),
    onSuccess: ({ editor }) => setEditor(editor),
  });

  return (
    <Form onSubmit={signIn.mutate} busy={signIn.isPending}>
      <Field
        label="인증 코드"
        hint={`${email} 주소로 보낸 숫자 ${CODE_LENGTH}자리를 ${CODE_LIFETIME_MINUTES}분 안에 입력해 주세요.`}
        error={signIn.error?.message}
        className="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        onChange={setCode}
      />
      <Button look="filled" type="submit" busy={signIn.isPending}>
        로그인
      </Button>
      <Button look="text" onClick={onBack}>
        코드 다시 받기
      </Button>
    </Form>
  );
}

export function SignInPage() {
  const [email, setEmail] = useState('');
  const sending = useMutation({ mutationFn: sendCode });

  return (
    <>
      <Logo />
      <h1>한소절 편집실</h1>
      <p className="muted">편집자로 등록된 이메일로 로그인해 주세요.</p>
      {sending.isSuccess ? (
        <CodeForm email={sending.variables} onBack={sending.reset} />
      ) : (
        <Form onSubmit={() => sending.mutate(email)} busy={sending.isPending}>
          <Field
            label="이메일"
            error={sending.error?.message}
            type="email"
            autoComplete="email"
            autoFocus
            value={email}
            onChange={setEmail}
          />
          <Button look="filled" type="submit" busy={sending.isPending}>
            인증 코드 받기
          </Button>
        </Form>
      )}
    </>
  );
}
