import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Figure } from '../../components/Figure';
import { MarkedWordRow } from '../../components/MarkedWordRow';
import { ReminderRows } from '../../components/ReminderRows';
import { Text } from '../../components/Text';
import { useScreenSelector, useSetting } from '../../hooks/useStore';
import { useWaitingText } from '../../hooks/useWaitingText';
import { useOpenTab } from '../../navigation/useOpenTab';
import { selectStreak } from '../../store/selectors/words';
import type { Round } from './useRound';

function headline({ items, answers, isGraded }: Round) {
  if (answers.length < items.length) return '여기까지 잘했어요';
  return isGraded ? '오늘 복습을 마쳤어요' : '연습을 마쳤어요';
}

function Score({ round }: { round: Round }) {
  const { answers, misses, isGraded } = round;
  const streak = useScreenSelector(selectStreak);
  const waitingText = useWaitingText();
  const [isReminded] = useSetting('reminderEnabled');
  // Kept from the first render, so that the offer does not vanish as it is taken.
  const [offersReminder] = useState(isGraded && !isReminded);
  const accuracy = Math.round((100 * (answers.length - misses.length)) / answers.length);

  return (
    <>
      <View className="gap-1.5 border-b border-quiet px-4 pb-6 pt-4">
        <Text role="heading" variant="headline">
          {headline(round)}
        </Text>
        {isGraded && waitingText !== undefined && <Text tone="muted">{waitingText}</Text>}
        <View className="mt-4 flex-row">
          <Figure label="본 단어" value={`${answers.length}개`} />
          <Figure label="정답률" value={`${accuracy}%`} />
          {isGraded && <Figure label="연속 학습" value={`${streak.current}일`} />}
        </View>
      </View>
      {offersReminder && <ReminderRows />}
    </>
  );
}

export function Summary({ round, isDaily }: { round: Round; isDaily: boolean }) {
  const { goBack } = useNavigation();
  const openTab = useOpenTab();
  return (
    <>
      <FlashList
        focusable
        data={round.answers}
        keyExtractor={({ item }) => item.lemma}
        ListHeaderComponent={<Score round={round} />}
        renderItem={({ item: { item, grade } }) =>
          grade === 'again' ? (
            <MarkedWordRow item={item} note="아쉬워요" tone="danger" />
          ) : (
            <MarkedWordRow item={item} note="맞혔어요" tone="faint" />
          )
        }
      />
      <View className="gap-2 p-4">
        {round.misses.length > 0 && (
          <Button
            look="tinted"
            label={`놓친 ${round.misses.length}개 다시 보기`}
            onPress={round.retryMisses}
          />
        )}
        {isDaily ? (
          <Button label="홈으로" onPress={() => openTab('Home')} />
        ) : (
          <Button label="돌아가기" onPress={goBack} />
        )}
      </View>
    </>
  );
}
