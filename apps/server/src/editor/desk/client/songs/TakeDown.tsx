import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../api';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Section } from '../kit/Page';
import { reloadSong } from './songQuery';

export function TakeDown({ id }: { id: string }) {
  const [isAsking, setAsking] = useState(false);
  const takeDown = useMutation({
    mutationFn: () => api.songs[':id'].version.$delete({ param: { id } }),
    onSuccess: () => reloadSong(id),
  });

  return (
    <Section title="노래 내리기">
      <div className="inline">
        <p className="muted grow">권리자가 요청했거나 가사를 더 보여줄 수 없을 때 써요.</p>
        <Button small onClick={() => setAsking(true)}>
          내리기
        </Button>
      </div>
      {isAsking && (
        <Dialog
          title="이 노래를 내릴까요?"
          confirm="내리기"
          danger
          call={takeDown}
          onConfirm={takeDown.mutate}
          onClose={() => setAsking(false)}
        >
          <p className="muted">
            서버와 학습자의 휴대폰에서 가사가 사라져요. 단어, 복습 일정, 카드는 남지만 단어와 함께
            저장된 소절은 다시 공개해도 돌아오지 않아요.
          </p>
        </Dialog>
      )}
    </Section>
  );
}
