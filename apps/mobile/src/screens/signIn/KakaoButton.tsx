import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useKakaoSignIn } from '../../api/accounts';
import { messageOf } from '../../api/backend';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';

const KAKAO_YELLOW = { backgroundColor: '#FEE500' };

// Kakao's library reports a cancellation like any other failure, so one wording serves both.
const NOT_FINISHED = '카카오 로그인을 마치지 못했어요. 다시 시도해 주세요.';

/** Never disabled while waiting: on Android the login call may not come back at all. */
export function KakaoButton() {
  const { mutate, error } = useKakaoSignIn();
  return (
    <>
      <Tappable
        onPress={() => mutate()}
        style={KAKAO_YELLOW}
        className="flex-row items-center justify-center gap-2 rounded-control py-[15px]"
      >
        <Icon glyph={MessageCircle} size={18} tone="reward-label" fill="reward-label" />
        <Text variant="item" tone="reward-label">
          카카오 로그인
        </Text>
      </Tappable>
      {error && <InlineError message={messageOf(error, NOT_FINISHED)} />}
    </>
  );
}
