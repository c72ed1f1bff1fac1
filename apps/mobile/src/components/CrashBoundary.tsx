import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch } from '../hooks/useStore';
import { dropDownloads } from '../store/actions/learner';
import { EmptyState } from './EmptyState';
import { TextButton } from './TextButton';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const dispatch = useAppDispatch();
  const { top, bottom } = useSafeAreaInsets();

  function downloadAgain() {
    dispatch(dropDownloads());
    resetErrorBoundary();
  }

  return (
    <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom + 16 }}>
      <EmptyState
        isError
        glyph={CircleAlert}
        title="화면을 여는 중에 문제가 생겼어요"
        hint="학습 기록은 그대로 남아 있어요."
        action={{ label: '홈으로 돌아가기', look: 'filled', onPress: resetErrorBoundary }}
      />
      <TextButton label="계속 그러면, 기록을 새로 내려받기" onPress={downloadAgain} />
    </View>
  );
}

export const CrashBoundary = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
);
