import type { SongFacts } from '@hansojeol/study';
import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { NothingYet } from '../../components/NothingYet';
import { PushedScreen } from '../../components/Screen';
import { takeOffSetList } from '../../components/SetListToggle';
import { useComprehension } from '../../hooks/useComprehension';
import { useAppDispatch, useAppSelector, useScreenSelector } from '../../hooks/useStore';
import { percentText } from '../../lib/korean';
import type { ScreenProps } from '../../navigation/routes';
import { moveInSetList } from '../../store/actions/setList';
import { selectSetList } from '../../store/selectors/setList';
import { selectWordbooks } from '../../store/selectors/wordbooks';
import { NumberedSong } from './NumberedSong';

interface EntryProps {
  song: SongFacts;
  isEditing: boolean;
  isFirst: boolean;
  isLast: boolean;
}

function Entry({ song, isEditing, isFirst, isLast }: EntryProps) {
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const { id, title, artist, karaoke, lemmas } = song;
  const { percent } = useComprehension(lemmas);
  const isStarted = useAppSelector(state => state.study.tables.study.has(id));
  return (
    <NumberedSong
      title={title}
      artist={artist}
      numbers={isEditing ? [] : karaoke}
      caption={isStarted ? `이해도 ${percentText(percent)}` : '아직 공부 전이에요'}
      onPress={() => navigate('Song', { songId: id })}
    >
      {isEditing ? (
        <>
          <IconButton
            glyph={ChevronUp}
            label={`${title} 위로`}
            disabled={isFirst}
            onPress={() => dispatch(moveInSetList(id, -1))}
          />
          <IconButton
            glyph={ChevronDown}
            label={`${title} 아래로`}
            disabled={isLast}
            onPress={() => dispatch(moveInSetList(id, 1))}
          />
          <IconButton
            glyph={CircleMinus}
            label={`${title} 빼기`}
            tone="danger"
            onPress={() => dispatch(takeOffSetList(id))}
          />
        </>
      ) : (
        <View className="w-1.5" />
      )}
    </NumberedSong>
  );
}

export function SetListScreen({ navigation }: ScreenProps<'SetList'>) {
  const songs = useAppSelector(selectSetList);
  const songIds = songs.map(song => song.id);
  const hasWords = useScreenSelector(selectWordbooks).some(
    ({ song, items }) => items.length > 0 && songIds.includes(song.id),
  );
  const [isEditing, setEditing] = useState(false);
  const edit = {
    ...(isEditing
      ? { glyph: Check, label: '편집 끝내기' }
      : { glyph: ArrowUpDown, label: '목록 편집' }),
    onPress: () => setEditing(!isEditing),
  };

  if (songs.length === 0) {
    return (
      <PushedScreen title="부를 노래">
        <NothingYet
          glyph={ListMusic}
          title="아직 부를 노래가 없어요"
          hint="노래를 담아 두면 인터넷이 안 되는 노래방에서도 번호와 가사를 볼 수 있어요."
        />
      </PushedScreen>
    );
  }
  return (
    <PushedScreen title="부를 노래" actions={[edit]}>
      <ScrollView>
        {songs.map((song, index) => (
          <Entry
            key={song.id}
            song={song}
            isEditing={isEditing}
            isFirst={index === 0}
            isLast={index === songs.length - 1}
          />
        ))}
      </ScrollView>
      {hasWords && (
        <Button
          label="이 노래들의 단어 연습하기"
          onPress={() => navigation.navigate('Review', { practise: songIds })}
          className="m-4"
        />
      )}
    </PushedScreen>
  );
}
