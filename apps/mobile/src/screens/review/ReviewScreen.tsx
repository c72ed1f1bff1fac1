import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Meter } from '../../components/Meter';
import { NothingYet } from '../../components/NothingYet';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useWaitingText } from '../../hooks/useWaitingText';
import type { ScreenProps } from '../../navigation/routes';
import { Flashcard } from './Flashcard';
import { Summary } from './Summary';
import { useRound } from './useRound';

function NothingDue() {
  const hint = useWaitingText() ?? '노래에서 모르는 단어를 담으면 여기서 복습해요.';
  return <NothingYet glyph={CircleCheck} title="오늘은 복습할 단어가 없어요" hint={hint} />;
}

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>) {
  const round = useRound(route.params?.practise);
  const { items, answers, current, isOver } = round;
  const close = () => (isOver || answers.length === 0 ? navigation.goBack() : round.stop());

  const header = (
    <>
      <IconButton glyph={X} label="그만하기" onPress={close} />
      {items.length > 0 && (
        <>
          <View className="flex-1 pl-1 pr-3">
            <Meter percent={(100 * answers.length) / items.length} />
          </View>
          <Text variant="label" tone="muted">
            {answers.length} / {items.length}
          </Text>
          <IconButton
            glyph={Undo2}
            label="방금 답 되돌리기"
            disabled={!round.canUndo}
            onPress={round.undo}
          />
        </>
      )}
    </>
  );

  return (
    <Screen header={header}>
      {items.length === 0 && <NothingDue />}
      {isOver && <Summary round={round} isDaily={!route.params} />}
      {!isOver && current && (
        <Flashcard
          key={current.lemma}
          item={current}
          isGraded={round.isGraded}
          onAnswer={round.answer}
          onBack={close}
        />
      )}
    </Screen>
  );
}
