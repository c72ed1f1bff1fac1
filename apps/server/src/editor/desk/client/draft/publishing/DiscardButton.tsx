import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useLocation } from 'wouter';
import { Button } from '../../kit/Button';
import { Dialog } from '../../kit/Dialog';
import type { StepProps } from '../draftSession';
import { setUnsentLyrics } from '../lyrics/unsentLyrics';
import { draftApi } from '../openSession';

export function DiscardButton({ draft: { id }, session }: StepProps) {
  const [, navigate] = useLocation();
  const [isAsking, setAsking] = useState(false);
  const discard = useMutation({
    mutationFn: () =>
      session.call(revision => draftApi.$delete({ param: { id }, json: { revision } })),
    onSuccess() {
      setUnsentLyrics(id, undefined);
      navigate('/', { replace: true });
    },
  });

  return (
    <>
      <Button look="text" onClick={() => setAsking(true)}>
        초안 버리기
      </Button>
      {isAsking && (
        <Dialog
          title="이 초안을 버릴까요?"
          confirm="버리기"
          danger
          call={discard}
          onConfirm={discard.mutate}
          onClose={() => setAsking(false)}
        >
          <p className="muted">되돌릴 수 없어요. 이미 공개한 가사와 사전에 넣은 답은 남아요.</p>
        </Dialog>
      )}
    </>
  );
}
