import { endOfMonth, startOfMonth } from '@hansojeol/study';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { DayGrid } from '../../components/DayGrid';
import { Figure } from '../../components/Figure';
import { NothingYet } from '../../components/NothingYet';
import { ReminderRows } from '../../components/ReminderRows';
import { RowGroup } from '../../components/Row';
import { PushedScreen } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { useAppSelector, useScreenSelector } from '../../hooks/useStore';
import { monthText } from '../../lib/korean';
import { selectIsGuest } from '../../store/selectors/account';
import { selectDate, selectStreak } from '../../store/selectors/words';
import { ForecastChart } from './ForecastChart';

function Calendar() {
  const thisMonth = startOfMonth(useAppSelector(selectDate));
  const streak = useScreenSelector(selectStreak);
  const [month, setMonth] = useState(thisMonth);
  return (
    <ScrollView contentContainerClassName="pb-6">
      <View className="gap-2 px-4 pt-5">
        <View className="flex-row border-b border-quiet pb-4">
          <Figure label="지금 연속" value={`${streak.current}일`} />
          <Figure label="최고 기록" value={`${streak.best}일`} />
        </View>
        <Stepper
          title={monthText(month)}
          unit="달"
          previous={startOfMonth(month, -1)}
          next={month < thisMonth ? startOfMonth(month, 1) : null}
          onStep={setMonth}
        />
        <DayGrid first={month} last={endOfMonth(month)} />
      </View>
      <RowGroup title="앞으로 2주의 복습">
        <ForecastChart />
      </RowGroup>
      <RowGroup title="알림">
        <ReminderRows />
      </RowGroup>
    </ScrollView>
  );
}

export function CalendarScreen() {
  return (
    <PushedScreen title="학습 달력">
      {useAppSelector(selectIsGuest) ? (
        <NothingYet
          glyph={CalendarDays}
          title="아직 공부한 날이 없어요"
          hint="단어를 담거나 복습한 날이 달력에 채워져요."
        />
      ) : (
        <Calendar />
      )}
    </PushedScreen>
  );
}
