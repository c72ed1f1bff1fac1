import { isStudied, partsOf, type LocalDate } from '@hansojeol/study';
import { View } from 'react-native';
import { useAppSelector } from '../hooks/useStore';
import { dateText } from '../lib/korean';
import { selectDate } from '../store/selectors/words';
import { Text } from './Text';

/** Filled once studied, and outlined if it is today. */
export function DayCell({ date }: { date: LocalDate }) {
  const today = useAppSelector(selectDate);
  const isFilled = useAppSelector(({ study }) => date <= today && isStudied(study.tables, date));
  const empty = date > today ? 'bg-page' : 'bg-quiet';
  const label = [dateText(date), date === today && '오늘', isFilled && '공부함'].filter(Boolean);
  return (
    <View
      accessible
      role="img"
      aria-label={label.join(', ')}
      className={`h-10 items-center justify-center rounded-control border-ink ${isFilled ? 'bg-reward' : empty} ${date === today ? 'border-2' : ''}`}
    >
      <Text variant="label" tone={isFilled ? 'reward-label' : 'faint'} maxFontSizeMultiplier={1.4}>
        {partsOf(date).day}
      </Text>
    </View>
  );
}
