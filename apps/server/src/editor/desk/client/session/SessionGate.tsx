import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { sessionQuery } from '../api';
import { Loaded } from '../kit/Loaded';
import { WindowTitle } from '../kit/Page';
import { SignInPage } from './SignInPage';

export function SessionGate({ children }: { children: ReactNode }) {
  const session = useQuery(sessionQuery);
  if (session.data?.editor) return children;
  return (
    <main className="sign-in">
      <WindowTitle>로그인</WindowTitle>
      <Loaded query={session}>{() => <SignInPage />}</Loaded>
    </main>
  );
}
