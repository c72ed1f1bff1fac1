import { useMutation } from '@tanstack/react-query';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { isConflict, type DraftSession } from './draftSession';

interface Props {
  session: DraftSession;
  failure: Error;
  isSaved: boolean;
}

export function SaveFailure({ session, failure, isSaved }: Props) {
  const reload = useMutation({ mutationFn: session.reload });
  if (!isConflict(failure)) {
    return (
      !isSaved && (
        <Notice tone="danger">{failure.message} 방금 고친 내용은 아직 이 창에만 있어요.</Notice>
      )
    );
  }

  const actions = (
    <>
      {!isSaved && (
        <Button small onClick={() => reload.mutate({ keepMine: true })}>
          내가 고친 칸만 덮어쓰기
        </Button>
      )}
      <Button small onClick={() => reload.mutate({ keepMine: false })}>
        {isSaved ? '최신 초안 불러오기' : '내 수정 버리고 불러오기'}
      </Button>
    </>
  );
  return (
    <Notice tone="danger" actions={actions}>
      {failure.message} {reload.error?.message}
    </Notice>
  );
}
