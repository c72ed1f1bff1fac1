import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAppSelector, useScreenSelector } from '../../hooks/useStore';
import { useWaitingText } from '../../hooks/useWaitingText';
import { useOpenTab } from '../../navigation/useOpenTab';
import { selectDeck, selectDueItems, selectTodaysStudy } from '../../store/selectors/words';

function useNextStep(due: number): { advice?: string; action: ButtonProps } {
  const { navigate } = useNavigation();
  const openTab = useOpenTab();
  const deck = useScreenSelector(state => selectDeck(state).length);
  const waitingText = useWaitingText();
  const hasSongs = useAppSelector(state => state.study.tables.study.size > 0);
  const hasReviewed = useAppSelector(state => Boolean(selectTodaysStudy(state)?.reviewsDone));
  const search = { label: '노래 검색하기', glyph: Search, onPress: () => openTab('Search') };

  if (!hasSongs) return { advice: '좋아하는 노래를 검색해서 시작해 보세요.', action: search };
  if (deck > 0) {
    return {
      advice: waitingText,
      action: { label: '복습 시작하기', onPress: () => navigate('Review') },
    };
  }
  if (due > 0) {
    const onPress = () => navigate('EditSetting', { name: 'dailyGoal' });
    return {
      advice: '오늘 목표를 채웠어요. 남은 새 단어는 내일부터 나와요.',
      action: { label: '하루 목표 늘리기', look: 'tinted', onPress },
    };
  }
  return {
    advice: hasReviewed ? '오늘 복습을 모두 마쳤어요.' : '새 노래에서 단어를 더 담아 보세요.',
    action: { ...search, look: 'tinted' },
  };
}

export function DueToday() {
  const due = useScreenSelector(state => selectDueItems(state).length);
  const { advice, action } = useNextStep(due);
  return (
    <View>
      <Text role="heading" variant="headline">
        오늘 복습할 단어는{'\n'}
        <Text variant="headline" tone="action">
          {due}개
        </Text>
        예요
      </Text>
      {advice !== undefined && (
        <Text tone="muted" className="mt-1.5">
          {advice}
        </Text>
      )}
      <Button {...action} className="mt-4" />
    </View>
  );
}
