import { addDays, daysBetween, partsOf, type LocalDate } from '@hansojeol/study';
import { range } from 'es-toolkit/math';
import { View } from 'react-native';
import { WEEKDAYS } from '../lib/korean';
import { DayCell } from './DayCell';
import { Text } from './Text';

export const sundayOf = (date: LocalDate) => addDays(date, -partsOf(date).weekday);

/** The days from `first` to `last`, in weeks that start on Sunday. */
export function DayGrid({ first, last }: { first: LocalDate; last: LocalDate }) {
  const start = sundayOf(first);
  const weeks = range(0, daysBetween(start, last) + 1, 7).map(offset =>
    WEEKDAYS.map((_, weekday) => addDays(start, offset + weekday)),
  );
  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row gap-1.5">
        {WEEKDAYS.map(name => (
          <Text key={name} variant="micro" tone="faint" className="flex-1 text-center">
            {name}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} className="flex-row gap-1.5">
          {week.map(date => (
            <View key={date} className="flex-1">
              {date >= first && date <= last && <DayCell date={date} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
