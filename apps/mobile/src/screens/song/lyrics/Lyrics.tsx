import type { SongDetail } from '@hansojeol/study';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { memo, startTransition, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Button } from '../../../components/Button';
import { SongOverview } from '../SongOverview';
import { Line, type LineHandlers } from './Line';
import { useFollowing } from './useFollowing';
import { useLyricLook } from './useLyricLook';

const LINE_BATCH_SIZE = 4;
const BATCH_DELAY_MS = 16;

/** Mounts the lines in batches. All are mounted in the end, since scrolling needs their heights. */
function useMountedLineCount(lineCount: number) {
  const [mountedCount, setMountedCount] = useState(LINE_BATCH_SIZE);
  useEffect(() => {
    if (mountedCount >= lineCount) return;
    const mountNextBatch = () =>
      startTransition(() => setMountedCount(mountedCount + LINE_BATCH_SIZE));
    const timer = setTimeout(mountNextBatch, BATCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [mountedCount, lineCount]);
  return mountedCount;
}

interface Props extends LineHandlers {
  song: SongDetail;
  sungLine: number | null;
}

export const Lyrics = memo(function Lyrics({ song, sungLine, onPlayLine, ...onWord }: Props) {
  const look = useLyricLook();
  const mountedLineCount = useMountedLineCount(song.lines.length);
  const { isPaused, resume, scrollProps, onOverviewLayout, onLineHeight } = useFollowing(
    sungLine,
    Boolean(onPlayLine),
  );

  const playAndFollow = useCallback(
    (index: number) => {
      onPlayLine?.(index);
      resume();
    },
    [onPlayLine, resume],
  );

  return (
    <View className="flex-1">
      <Animated.ScrollView {...scrollProps}>
        <View onLayout={onOverviewLayout} className="pb-2">
          <SongOverview song={song} />
        </View>
        {song.lines.slice(0, mountedLineCount).map((line, index) => (
          <Line
            key={index}
            songId={song.id}
            line={line}
            index={index}
            look={look}
            isSung={index === sungLine}
            onHeight={onLineHeight}
            onPlayLine={onPlayLine && playAndFollow}
            {...onWord}
          />
        ))}
        <View className="h-20" />
      </Animated.ScrollView>
      {isPaused && (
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
