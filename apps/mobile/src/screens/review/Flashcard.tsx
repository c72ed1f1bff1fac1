import type { ReviewGrade, ReviewItem } from '@hansojeol/study';
import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useBackButton } from '../../hooks/useBackButton';
import { CardBack } from './CardBack';
import { GradeButtons, PracticeButtons } from './GradeButtons';

interface Props {
  item: ReviewItem;
  isGraded: boolean;
  onAnswer(grade: ReviewGrade): void;
  onBack(): void;
}

function kindText({ lastReviewedAt }: ReviewItem, isGraded: boolean) {
  if (!isGraded) return '연습 · 복습 일정은 바뀌지 않아요';
  return lastReviewedAt === null ? '새 단어' : '복습';
}

/** The word keeps its place when the answer appears. */
export function Flashcard({ item, isGraded, onAnswer, onBack }: Props) {
  const [isRevealed, setRevealed] = useState(false);
  const { width, height } = useWindowDimensions();
  const fontSize = clamp(Math.floor((width - 56) / item.lemma.length), 28, 58);
  const Answers = isGraded ? GradeButtons : PracticeButtons;
  const reveal = () => setRevealed(true);
  useBackButton(onBack);

  return (
    <>
      <ScrollView contentContainerClassName="grow">
        <Pressable accessible={false} onPress={reveal} className="grow px-5 pb-4">
          <View className="items-center justify-end gap-2" style={{ minHeight: height * 0.25 }}>
            <Text variant="label" weight="medium" tone="faint">
              {kindText(item, isGraded)}
            </Text>
            <Text
              japanese
              role="heading"
              variant="display"
              allowFontScaling={false}
              className="text-center"
              style={{ fontSize, lineHeight: fontSize * 1.3 }}
            >
              {item.lemma}
            </Text>
          </View>
          {isRevealed && <CardBack item={item} />}
        </Pressable>
      </ScrollView>
      <View className="min-h-[88px] justify-end px-4 pb-4 pt-2">
        {isRevealed ? (
          <Answers item={item} onAnswer={onAnswer} />
        ) : (
          <Button label="정답 보기" onPress={reveal} />
        )}
      </View>
    </>
  );
}
