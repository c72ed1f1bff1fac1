import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { undo } from '../store/actions/record';
import { Icon } from './Icon';
import { hideNotice, notify, type NoticeOptions } from './notify';
import { Text } from './Text';
import { TextButton } from './TextButton';

const ABOVE_BARS = 76;
const SHADOW = { boxShadow: '0 8px 24px rgba(11, 18, 32, 0.14)' };

function Notice({ text1, props: { isFailure, undoes } }: ToastConfigParams<NoticeOptions>) {
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(({ study }) => !!undoes && study.held?.event.id === undoes);

  function takeBack() {
    dispatch(undo());
    hideNotice();
  }

  return (
    <View
      style={SHADOW}
      className="mx-4 min-h-[52px] flex-row items-center gap-2.5 self-stretch rounded-control border border-outline bg-surface px-4"
    >
      <Icon
        glyph={isFailure ? CircleAlert : CircleCheck}
        size={20}
        tone={isFailure ? 'danger' : 'action'}
      />
      <Text weight="medium" className="flex-1 py-3">
        {text1}
      </Text>
      {canUndo && <TextButton label="되돌리기" tone="action" onPress={takeBack} />}
    </View>
  );
}

const config = {
  notice: (params: ToastConfigParams<NoticeOptions>) => params.isVisible && <Notice {...params} />,
};

export function NoticeHost() {
  const failedSaves = useAppSelector(state => state.status.failedSaves);
  useEffect(() => {
    if (failedSaves === 0) return;
    notify('저장하지 못했어요. 휴대폰의 저장 공간을 비우고 다시 해 주세요.', { isFailure: true });
  }, [failedSaves]);

  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + ABOVE_BARS}
    />
  );
}
