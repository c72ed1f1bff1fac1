import type { User } from '@hansojeol/study';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAppSelector, useSetting } from '../../hooks/useStore';
import { phoneText } from '../../lib/korean';

function accountText({ method, email, phone }: User) {
  if (method === 'kakao') return '카카오 계정';
  return phone ? phoneText(phone) : email;
}

export function ProfileStrip() {
  const { navigate } = useNavigation();
  const user = useAppSelector(state => state.account.session?.user);
  const [displayName] = useSetting('displayName');
  return (
    <Tappable
      onPress={() => (user ? navigate('EditSetting', { name: 'displayName' }) : navigate('SignIn'))}
      className="flex-row items-center gap-3 border-b border-quiet px-4 py-5"
    >
      <View className="size-12 items-center justify-center rounded-full bg-action-tint">
        <Icon glyph={UserRound} size={24} tone="action" />
      </View>
      <View className="flex-1">
        <Text variant="title">{user ? displayName || '이름 정하기' : '로그인하기'}</Text>
        <Text tone="muted" numberOfLines={1}>
          {user ? accountText(user) : '단어를 담고 매일 복습해 보세요.'}
        </Text>
      </View>
      <Icon glyph={ChevronRight} size={18} tone="faint" />
    </Tappable>
  );
}
