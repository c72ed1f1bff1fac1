import type { ColorRole } from '@hansojeol/design/tokens';
import { nextSchedule, REVIEW_GRADES, type ReviewGrade, type ReviewItem } from '@hansojeol/study';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectItem } from '../../store/selectors/words';

const LOOKS: Record<ReviewGrade, { name: string; box: string; tone: ColorRole }> = {
  again: { name: '다시', box: 'bg-danger-tint', tone: 'danger' },
  hard: { name: '어려워요', box: 'bg-quiet', tone: 'ink' },
  good: { name: '알아요', box: 'bg-action', tone: 'action-label' },
  easy: { name: '쉬워요', box: 'bg-quiet', tone: 'ink' },
};

interface Props {
  item: ReviewItem;
  onAnswer(grade: ReviewGrade): void;
}

export function GradeButtons({ item, onAnswer }: Props) {
  // Another phone may have reviewed the word since the deck was dealt.
  const schedule = useAppSelector(state => (selectItem(state, item.lemma) ?? item).schedule);
  return (
    <View className="flex-row gap-1.5">
      {REVIEW_GRADES.map(grade => {
        const { name, box, tone } = LOOKS[grade];
        return (
          <Tappable
            key={grade}
            onPress={() => onAnswer(grade)}
            className={`flex-1 items-center justify-center gap-0.5 rounded-control py-3 ${box}`}
          >
            <Text variant="control" tone={tone} maxFontSizeMultiplier={1.25}>
              {name}
            </Text>
            <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.25}>
              {nextSchedule(schedule, grade).intervalDays}일 뒤
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

export function PracticeButtons({ onAnswer }: Props) {
  return (
    <View className="flex-row gap-2">
      <Button
        look="quiet"
        label="아직 몰라요"
        onPress={() => onAnswer('again')}
        className="flex-1"
      />
      <Button label="알아요" onPress={() => onAnswer('good')} className="flex-1" />
    </View>
  );
}
