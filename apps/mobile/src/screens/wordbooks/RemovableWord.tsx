import { daysBetween, type LocalDate, type ReviewItem } from '@hansojeol/study';
import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { MarkedWordRow } from '../../components/MarkedWordRow';
import { withUndo } from '../../components/notify';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { daysAheadText } from '../../lib/korean';
import { unmarkWord } from '../../store/actions/words';
import { selectDate } from '../../store/selectors/words';

const REMOVE = { name: 'remove', label: '복습에서 빼기' };

function noteOn({ state, dueDate }: ReviewItem, today: LocalDate) {
  if (state === 'suspended') return '쉬는 중';
  const when = daysAheadText(daysBetween(today, dueDate));
  return state === 'known' ? `외웠어요\n${when}` : when;
}

const removalStrip = () => (
  <View aria-hidden className="w-32 items-center justify-center bg-danger">
    <Text variant="label" tone="action-label">
      {REMOVE.label}
    </Text>
  </View>
);

export function RemovableWord({ item, songId }: { item: ReviewItem; songId: string }) {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectDate);
  const row = useRef<SwipeableMethods>(null);

  function remove() {
    const others = item.songIds.length - 1;
    const message =
      others > 0 ? `복습에서 뺐어요. 다른 단어장 ${others}곳에서도 빠져요.` : '복습에서 뺐어요.';
    dispatch(withUndo(unmarkWord(item.lemma, item.songIds), message));
    // The list hands this same row to another word.
    row.current?.reset();
  }

  return (
    <Swipeable
      ref={row}
      renderRightActions={removalStrip}
      overshootRight={false}
      onSwipeableOpen={remove}
    >
      <MarkedWordRow
        item={item}
        songId={songId}
        note={noteOn(item, today)}
        tone={item.state !== 'suspended' && item.dueDate <= today ? 'action' : 'faint'}
        accessibilityActions={[REMOVE]}
        onAccessibilityAction={remove}
      />
    </Swipeable>
  );
}
