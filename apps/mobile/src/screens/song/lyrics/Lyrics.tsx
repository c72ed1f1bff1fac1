import type { SongDetail } from '@hansojeol/study';
import { inRange } from 'es-toolkit/math';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { View, type NativeScrollEvent } from 'react-native';
import Animated from 'react-native-reanimated';
import { Button } from '../../../components/Button';
import { SongOverview } from '../SongOverview';
import { Line, type LineHandlers } from './Line';
import { countLinesAbove, createLyricLayout } from './lyricLayout';
import { useFollowing } from './useFollowing';
import { useLyricLook } from './useLyricLook';
import { useMountedLineCount } from './useMountedLineCount';

/** A changed option reaches this many lines at once, and the others in a deferred render. */
const VISIBLE_LINE_COUNT = 10;

interface Props extends LineHandlers {
  song: SongDetail;
  sungLine: number | null;
}

export const Lyrics = memo(function Lyrics({ song, sungLine, onPlayLine, ...onWord }: Props) {
  const look = useLyricLook();
  const mountedLineCount = useMountedLineCount(song.lines.length);
  const [layout] = useState(() => createLyricLayout(song.lines.length));
  const [firstVisibleLine, setFirstVisibleLine] = useState(0);
  const following = useFollowing(layout, sungLine, Boolean(onPlayLine));
  const { resume } = following;

  const lineOptions = useMemo(() => {
    function playAndFollow(index: number) {
      onPlayLine?.(index);
      resume();
    }
    return { look, onPlayLine: onPlayLine && playAndFollow };
  }, [look, onPlayLine, resume]);
  const deferredLineOptions = useDeferredValue(lineOptions);
  const isVisible = (index: number) =>
    inRange(index, firstVisibleLine, firstVisibleLine + VISIBLE_LINE_COUNT);

  const saveLineHeight = useCallback(
    (index: number, height: number) => void (layout.lineHeights[index] = height),
    [layout],
  );

  function handleScroll({ contentOffset, contentSize }: NativeScrollEvent) {
    setFirstVisibleLine(countLinesAbove(layout, contentOffset.y));
    following.handleScroll(contentSize.height);
  }

  return (
    <View className="flex-1">
      <Animated.ScrollView
        ref={following.scrollView}
        onLayout={({ nativeEvent }) => (layout.viewportHeight = nativeEvent.layout.height)}
        onScrollBeginDrag={following.pause}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        scrollEventThrottle={100}
        // Keeps the reading position when the lines above it change height.
        maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
      >
        <View
          onLayout={({ nativeEvent }) => (layout.headerHeight = nativeEvent.layout.height)}
          className="pb-2"
        >
          <SongOverview song={song} />
        </View>
        {song.lines.slice(0, mountedLineCount).map((line, index) => (
          <Line
            key={index}
            songId={song.id}
            line={line}
            index={index}
            isSung={index === sungLine}
            onHeight={saveLineHeight}
            {...(isVisible(index) ? lineOptions : deferredLineOptions)}
            {...onWord}
          />
        ))}
        <View className="h-20" />
      </Animated.ScrollView>
      {following.isPaused && (
        <Button
          glyph={LocateFixed}
          label="가사 따라가기"
          onPress={resume}
          className="absolute bottom-3 self-center"
        />
      )}
    </View>
  );
});
