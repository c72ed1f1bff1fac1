import { partsOf } from '@hansojeol/study';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useScreenSelector } from '../../hooks/useStore';
import { dateText } from '../../lib/korean';
import { selectForecast } from '../../store/selectors/words';

const DAYS = 14;
const TALLEST_BAR = 56;

export function ForecastChart() {
  const days = useScreenSelector(selectForecast).slice(0, DAYS);
  const most = Math.max(1, ...days.map(day => day.count));
  return (
    <View className="flex-row items-end gap-0.5 px-4 pt-1">
      {days.map(({ date, count }, index) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={`${dateText(date)} 복습 ${count}개`}
          className="flex-1 items-center gap-1"
        >
          <Text variant="micro" allowFontScaling={false} numberOfLines={1}>
            {count || ''}
          </Text>
          <View
            className={`w-3.5 rounded ${index === 0 ? 'bg-action' : 'bg-outline'}`}
            style={{ height: 3 + (TALLEST_BAR * count) / most }}
          />
          <Text variant="micro" tone="faint" allowFontScaling={false}>
            {partsOf(date).day}
          </Text>
        </View>
      ))}
    </View>
  );
}
