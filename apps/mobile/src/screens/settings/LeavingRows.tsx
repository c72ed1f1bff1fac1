import { useState } from 'react';
import { useAccountDeletion } from '../../api/accounts';
import { messageOf } from '../../api/backend';
import { DecisionSheet } from '../../components/DecisionSheet';
import { Row } from '../../components/Row';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { signOut } from '../../store/actions/account';
import { syncNow } from '../../store/actions/sync';
import { selectUnsentCount } from '../../store/selectors/account';

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const unsent = useAppSelector(selectUnsentCount);
  const [isAsking, setAsking] = useState(false);

  // The outbox empties while the question is being read, and the warning goes with it.
  function ask() {
    setAsking(true);
    void dispatch(syncNow());
  }

  return (
    <>
      <Row title="로그아웃" onPress={ask} />
      {isAsking && (
        <DecisionSheet
          title="로그아웃할까요?"
          explanation={
            unsent > 0
              ? `아직 보내지 못한 기록이 ${unsent}개 있어요. 이 휴대폰에 보관했다가 같은 계정으로 다시 로그인하면 저장할게요.`
              : '학습 기록은 계정에 저장돼 있어요. 다시 로그인하면 그대로 이어져요.'
          }
          confirm={{ label: '로그아웃하기', onPress: () => dispatch(signOut()) }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function DeleteAccountRow() {
  const deletion = useAccountDeletion();
  const [isAsking, setAsking] = useState(false);

  function ask() {
    deletion.reset();
    setAsking(true);
  }

  return (
    <>
      <Row isDanger title="계정 삭제" onPress={ask} />
      {isAsking && (
        <DecisionSheet
          title="계정을 삭제할까요?"
          explanation="단어장과 복습 기록, 카드와 사인, 공유 링크, 검색 기록이 모두 지워져요. 삭제한 뒤에는 되돌릴 수 없어요."
          error={deletion.error ? messageOf(deletion.error) : undefined}
          confirm={{
            label: '영구 삭제하기',
            look: 'danger',
            isBusy: deletion.isPending,
            onPress: deletion.mutate,
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
