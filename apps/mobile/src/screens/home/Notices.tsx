import type { Song } from '@hansojeol/study';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useSongRequests } from '../../api/feedback';
import { Banner, OfflineBanner } from '../../components/Banner';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsGuest } from '../../store/selectors/account';

function ReadySongs() {
  const { navigate } = useNavigation();
  const { songs, refetch, setRequested } = useSongRequests();
  const isWaiting = songs.some(song => !song.hasAnalysis);
  useFocusEffect(useCallback(() => void (isWaiting && refetch()), [isWaiting, refetch]));

  function open(song: Song) {
    setRequested({ song, isRequested: false });
    navigate('Song', { songId: song.id });
  }

  return songs
    .filter(song => song.hasAnalysis)
    .map(song => (
      <Banner
        key={song.id}
        glyph={Sparkles}
        message="요청한 노래가 준비됐어요."
        songTitle={song.title}
        action={{ label: '보러 가기', onPress: () => open(song) }}
      />
    ));
}

export function Notices() {
  const { navigate } = useNavigation();
  const isGuest = useAppSelector(selectIsGuest);
  const isExpired = useAppSelector(state => state.account.isExpired);
  const isOnline = useAppSelector(state => state.status.isOnline);
  const clockAgrees = useAppSelector(state => state.status.today.clockAgrees);
  const signIn = { label: '로그인', onPress: () => navigate('SignIn') };

  return (
    <View className="gap-px">
      {isGuest && (
        <Banner
          glyph={UserRound}
          message="로그인하면 단어를 담고 복습할 수 있어요."
          action={signIn}
        />
      )}
      {isExpired && (
        <Banner
          glyph={UserRound}
          message="로그인이 만료됐어요. 기록은 이 휴대폰에 보관하고 있어요."
          action={signIn}
        />
      )}
      {!isOnline && !isGuest && <OfflineBanner detail="기록은 연결되면 자동으로 저장돼요." />}
      {!clockAgrees && (
        <Banner
          glyph={Clock}
          message="휴대폰의 날짜나 시간이 실제와 달라요. 복습 일정이 어긋날 수 있어요."
        />
      )}
      <ReadySongs />
    </View>
  );
}
