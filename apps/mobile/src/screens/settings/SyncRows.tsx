import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { retryRejected } from '../../store/actions/record';
import { syncNow } from '../../store/actions/sync';
import { selectUnsentCount } from '../../store/selectors/account';
import type { RootState } from '../../store/store';

const TROUBLE = { unreachable: '연결할 수 없어요.', failed: '저장하다가 문제가 생겼어요.' };

function statusText(state: RootState) {
  const { sync, isOnline } = state.status;
  const unsent = selectUnsentCount(state);
  const count = unsent > 0 ? `보내지 않은 기록이 ${unsent}개 있어요.` : '모든 기록을 저장했어요.';
  if (state.account.isExpired) return `다시 로그인해 주세요. ${count}`;
  if (!isOnline) return `오프라인이에요. ${count}`;
  if (sync === 'running') return '동기화하고 있어요.';
  return sync === 'idle' ? count : `${TROUBLE[sync]} ${count}`;
}

export function SyncRows() {
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const caption = useAppSelector(statusText);
  const isExpired = useAppSelector(state => state.account.isExpired);
  const hasUnsent = useAppSelector(state => selectUnsentCount(state) > 0);
  const rejected = useAppSelector(state => state.study.rejected);
  return (
    <>
      <Row
        title="동기화"
        caption={caption}
        value={hasUnsent && !isExpired ? '다시 시도' : undefined}
        onPress={() => (isExpired ? navigate('SignIn') : dispatch(syncNow()))}
      />
      {rejected.length > 0 && (
        <Row
          isDanger
          title={`저장하지 못한 기록 ${rejected.length}개`}
          caption={[...new Set(rejected.map(({ reason }) => reason))].join('\n')}
          value="다시 시도"
          onPress={() => dispatch(retryRejected())}
        />
      )}
    </>
  );
}
