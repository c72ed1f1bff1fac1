import type { SongDetail } from '@hansojeol/study';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useEffectEvent, useState } from 'react';
import { notify } from '../../components/notify';
import { PushedScreen } from '../../components/Screen';
import { SheetTopInsetContext } from '../../components/Sheet';
import { useAppDispatch } from '../../hooks/useStore';
import { enterSong } from '../../store/actions/words';
import { MarkableLyrics } from './MarkableLyrics';
import { ReadingBar } from './ReadingBar';
import { SongMenu } from './SongMenu';
import { useVideo } from './video/useVideo';
import { usePlayerFrame, VideoPanel } from './video/VideoPanel';

export function SongReader({ song }: { song: SongDetail }) {
  const dispatch = useAppDispatch();
  const video = useVideo(song);
  const playerFrame = usePlayerFrame();
  const [isMenuOpen, setMenuOpen] = useState(false);

  const enter = useEffectEvent(() => {
    if (dispatch(enterSong(song))) notify('고른 단어를 복습에 담았어요.');
  });
  useEffect(() => enter(), []);

  const more = { glyph: Ellipsis, label: '더보기', onPress: () => setMenuOpen(true) };
  return (
    <SheetTopInsetContext value={video.isOpen ? playerFrame.bottom : 0}>
      <PushedScreen japanese title={song.title} actions={[more]}>
        {song.videoId !== null && <VideoPanel videoId={song.videoId} video={video} />}
        <MarkableLyrics
          song={song}
          sungLine={video.sungLine}
          onPlayLine={video.isTracking ? video.playLine : undefined}
        />
        <ReadingBar />
        {isMenuOpen && <SongMenu song={song} onClose={() => setMenuOpen(false)} />}
      </PushedScreen>
    </SheetTopInsetContext>
  );
}
