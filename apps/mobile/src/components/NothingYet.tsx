import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../hooks/useStore';
import { useOpenTab } from '../navigation/useOpenTab';
import { selectIsGuest } from '../store/selectors/account';
import { EmptyState } from './EmptyState';
import type { Glyph } from './Icon';

/** An empty collection. A guest's way to fill it is to sign in; a learner's is to find a song. */
export function NothingYet(wording: { glyph: Glyph; title: string; hint: string }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const action = useAppSelector(selectIsGuest)
    ? { label: '로그인하기', onPress: () => navigation.navigate('SignIn') }
    : { label: '노래 검색하기', onPress: () => openTab('Search') };
  return <EmptyState {...wording} action={action} />;
}
