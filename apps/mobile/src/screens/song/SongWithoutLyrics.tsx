import type { SongDetail } from '@hansojeol/study';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { ScrollView } from 'react-native';
import { useSongRequests } from '../../api/feedback';
import { EmptyState } from '../../components/EmptyState';
import { PushedScreen } from '../../components/Screen';
import { NOT_READY } from '../../components/SongRow';
import { useSignInGate } from '../../hooks/useSignInGate';
import { SongHeading } from './SongHeading';

export function SongWithoutLyrics({ song }: { song: SongDetail }) {
  const { songs, setRequested } = useSongRequests();
  const gate = useSignInGate('요청한 노래가 준비되면 홈에서 알려 드려요.');
  const isRequested = songs.some(({ id }) => id === song.id);
  const onPress = () => gate.pass() && setRequested({ song, isRequested: !isRequested });

  return (
    <PushedScreen japanese title={song.title}>
      <ScrollView contentContainerClassName="grow">
        <SongHeading song={song} />
        {isRequested ? (
          <EmptyState
            glyph={Check}
            title="가사를 요청했어요"
            hint="준비되면 홈에서 알려 드릴게요."
            action={{ label: '요청 취소하기', look: 'quiet', onPress }}
          />
        ) : (
          <EmptyState
            glyph={Hourglass}
            title={NOT_READY}
            hint="요청이 많은 노래부터 준비해요."
            action={{ label: '가사 요청하기', look: 'filled', onPress }}
          />
        )}
      </ScrollView>
      {gate.prompt}
    </PushedScreen>
  );
}
