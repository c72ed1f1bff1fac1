import { daysBetween, type LocalDate, type ReviewItem } from '@hansojeol/study';
import { memo } from 'react';
import { MarkedWordRow } from '../../components/MarkedWordRow';
import { withUndo } from '../../components/notify';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { daysAheadText } from '../../lib/korean';
import { unmarkWord } from '../../store/actions/words';
import { selectDate } from '../../store/selectors/words';
import { SwipeToRemove } from './SwipeToRemove';

const REMOVE = { name: 'remove', label: '복습에서 빼기' };

function noteOn({ state, dueDate }: ReviewItem, today: LocalDate) {
  if (state === 'suspended') return '쉬는 중';
  const when = daysAheadText(daysBetween(today, dueDate));
  return state === 'known' ? `외웠어요\n${when}` : when;
}

interface Props {
  item: ReviewItem;
  songId: string;
}

export const RemovableWord = memo(function RemovableWord({ item, songId }: Props) {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectDate);

  function remove() {
    const others = item.songIds.length - 1;
    const message =
      others > 0 ? `복습에서 뺐어요. 다른 단어장 ${others}곳에서도 빠져요.` : '복습에서 뺐어요.';
    dispatch(withUndo(unmarkWord(item.lemma, item.songIds), message));
  }

  return (
    <SwipeToRemove label={REMOVE.label} onRemove={remove}>
      <MarkedWordRow
        item={item}
        songId={songId}
        note={noteOn(item, today)}
        tone={item.state !== 'suspended' && item.dueDate <= today ? 'action' : 'faint'}
        accessibilityActions={[REMOVE]}
        onAccessibilityAction={remove}
      />
    </SwipeToRemove>
  );
});
