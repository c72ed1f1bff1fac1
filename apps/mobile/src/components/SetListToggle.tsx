import type { Song } from '@hansojeol/study';
import ListCheck from 'lucide-react-native/icons/list-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useSignInGate } from '../hooks/useSignInGate';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { addToSetList, removeFromSetList } from '../store/actions/setList';
import { isOnSetList } from '../store/selectors/setList';
import { Icon } from './Icon';
import { notify, withUndo } from './notify';
import { Tappable } from './Tappable';
import { Text } from './Text';

export const takeOffSetList = (songId: string) =>
  withUndo(removeFromSetList(songId), '부를 노래에서 뺐어요.');

export function SetListToggle({ song, isLabelled }: { song: Song; isLabelled?: boolean }) {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => isOnSetList(state, song.id));
  const gate = useSignInGate('부를 노래에 담아 두면 인터넷이 없어도 번호와 가사를 볼 수 있어요.');

  function toggle() {
    if (isOn) dispatch(takeOffSetList(song.id));
    else if (gate.pass() && dispatch(addToSetList(song))) notify('부를 노래에 담았어요.');
  }

  return (
    <>
      <Tappable
        role="switch"
        aria-label={`부를 노래에 담기, ${song.title}`}
        aria-checked={isOn}
        onPress={toggle}
        className="items-center justify-center"
      >
        <Icon glyph={isOn ? ListCheck : ListPlus} tone={isOn ? 'action' : 'faint'} />
        {isLabelled && (
          <Text variant="micro" tone={isOn ? 'action' : 'faint'} className="px-2.5 pt-0.5">
            부를 노래
          </Text>
        )}
      </Tappable>
      {gate.prompt}
    </>
  );
}
