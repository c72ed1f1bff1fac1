import { addDays } from '@hansojeol/study';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flame from 'lucide-react-native/icons/flame';
import Settings from 'lucide-react-native/icons/settings';
import { ScrollView, View } from 'react-native';
import { DayGrid, sundayOf } from '../../components/DayGrid';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppSelector, useScreenSelector } from '../../hooks/useStore';
import { selectDate, selectStreak } from '../../store/selectors/words';
import { ContinueSongs } from './ContinueSongs';
import { DueToday } from './DueToday';
import { Notices } from './Notices';
import { Shortcuts } from './Shortcuts';

function HomeHeader() {
  const { navigate } = useNavigation();
  const { current } = useScreenSelector(selectStreak);
  return (
    <>
      <View className="flex-1 flex-row items-center gap-1.5 px-2.5">
        <Icon
          glyph={Flame}
          tone={current ? 'reward-ink' : 'faint'}
          fill={current ? 'reward' : undefined}
        />
        <Text variant="title">연속 {current}일</Text>
      </View>
      <IconButton glyph={CalendarDays} label="학습 달력" onPress={() => navigate('Calendar')} />
      <IconButton glyph={Settings} label="설정" onPress={() => navigate('Settings')} />
    </>
  );
}

export function HomeScreen() {
  const sunday = sundayOf(useAppSelector(selectDate));
  return (
    <Screen isTab header={<HomeHeader />}>
      <ScrollView contentContainerClassName="grow pb-4">
        <Notices />
        <View className="gap-6 px-4 pt-3">
          <DueToday />
          <DayGrid first={sunday} last={addDays(sunday, 6)} />
          <Shortcuts />
        </View>
        <ContinueSongs />
      </ScrollView>
    </Screen>
  );
}
