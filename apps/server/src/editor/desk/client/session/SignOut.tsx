import { useMutation, useQuery } from '@tanstack/react-query';
import { api, sessionQuery } from '../api';
import { Button } from '../kit/Button';
import { Problem } from '../kit/Problem';

export function SignOut() {
  const session = useQuery(sessionQuery);
  const signOut = useMutation({
    mutationFn: () => api.session.$delete(),
    // Loading the page afresh leaves nothing of this editor's in memory.
    onSuccess: () => location.assign('/desk'),
  });

  return (
    <div className="inline">
      <Problem error={signOut.error} />
      <span className="caption editor">{session.data?.editor}</span>
      <Button look="text" small busy={signOut.isPending} onClick={() => signOut.mutate()}>
        로그아웃
      </Button>
    </div>
  );
}
