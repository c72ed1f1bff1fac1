import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { setStudyStatus } from '../store/actions/songs';
import { DecisionSheet } from './DecisionSheet';
import { Menu, type MenuItem } from './Menu';
import { notify } from './notify';
import { Row } from './Row';

interface Props {
  songId: string;
  items: MenuItem[];
  onClose(): void;
}

/** A song's "more" menu: the screen's own items, then stopping or restarting the song. */
export function StudyMenu({ songId, items, onClose }: Props) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.study.tables.study.get(songId)?.status.value);
  const [isConfirming, setConfirming] = useState(false);

  function change(next: 'active' | 'stopped', message: string) {
    onClose();
    if (dispatch(setStudyStatus(songId, next))) notify(message);
  }

  if (isConfirming) {
    const stop = () => change('stopped', '이 노래의 학습을 중단했어요.');
    return (
      <DecisionSheet
        title="이 노래를 그만 공부할까요?"
        explanation="이 노래에만 있는 단어는 복습에 나오지 않아요. 기록과 카드는 그대로 남고, 언제든 다시 시작할 수 있어요."
        confirm={{ label: '그만 공부하기', look: 'danger', onPress: stop }}
        onClose={onClose}
      />
    );
  }

  return (
    <Menu title="더보기" items={items} onClose={onClose}>
      {status === 'active' && (
        <Row
          isDanger
          glyph={CirclePause}
          title="이 노래 그만 공부하기"
          onPress={() => setConfirming(true)}
        />
      )}
      {status === 'stopped' && (
        <Row
          glyph={CirclePlay}
          title="다시 공부하기"
          onPress={() => change('active', '이 노래의 단어가 다시 복습에 나와요.')}
        />
      )}
    </Menu>
  );
}
