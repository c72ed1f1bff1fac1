import type { SongDetail, WordPlace } from '@hansojeol/study';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { notify } from '../../components/notify';
import { PushedScreen } from '../../components/Screen';
import { SheetTopInsetContext } from '../../components/Sheet';
import { useAppStore } from '../../hooks/useStore';
import { enterSong } from '../../store/actions/words';
import { Lyrics } from './lyrics/Lyrics';
import { ReadingBar } from './ReadingBar';
import { SongMenu } from './SongMenu';
import { useMarking } from './useMarking';
import { useVideo } from './video/useVideo';
import { usePlayerFrame, VideoPanel } from './video/VideoPanel';
import { WordSheet } from './word/WordSheet';

export function SongReader({ song }: { song: SongDetail }) {
  const store = useAppStore();
  const video = useVideo(song);
  const playerFrame = usePlayerFrame();
  const { toggle, prompt } = useMarking(song);
  const [place, setPlace] = useState<WordPlace | null>(null);
  const [isMenuOpen, setMenuOpen] = useState(false);

  const enter = useEffectEvent(() => {
    if (store.dispatch(enterSong(song))) notify('고른 단어를 복습에 담았어요.');
  });
  useEffect(() => enter(), []);

  const onTap = useCallback(
    (tapped: WordPlace) => (store.getState().filters.isQuickMarking ? toggle : setPlace)(tapped),
    [store, toggle],
  );

  const more = { glyph: Ellipsis, label: '더보기', onPress: () => setMenuOpen(true) };
  return (
    <SheetTopInsetContext value={video.isOpen ? playerFrame.bottom : 0}>
      <PushedScreen japanese title={song.title} actions={[more]}>
        {song.videoId !== null && <VideoPanel videoId={song.videoId} video={video} />}
        <Lyrics
          song={song}
          sungLine={video.sungLine}
          onTap={onTap}
          onLongPress={toggle}
          onPlayLine={video.isTracking ? video.playLine : undefined}
        />
        <ReadingBar />
        {place && !prompt && (
          <WordSheet
            song={song}
            token={place.token}
            onToggle={() => toggle(place)}
            onClose={() => setPlace(null)}
          />
        )}
        {isMenuOpen && <SongMenu song={song} onClose={() => setMenuOpen(false)} />}
        {prompt}
      </PushedScreen>
    </SheetTopInsetContext>
  );
}
