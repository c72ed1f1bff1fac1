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

const LINES_AT_A_TIME = 6;
const BREATH_MS = 30;

/** A screenful first, and the rest between taps. Following the video needs every line's height. */
function useLinesShown(total: number) {
  const [shown, setShown] = useState(LINES_AT_A_TIME);
  useEffect(() => {
    if (shown >= total) return;
    const timer = setTimeout(
      () => startTransition(() => setShown(shown + LINES_AT_A_TIME)),
      BREATH_MS,
    );
    return () => clearTimeout(timer);
  }, [shown, total]);
  return shown;
}

interface Props extends LineHandlers {
  song: SongDetail;
  sungLine: number | null;
}

export const Lyrics = memo(function Lyrics({ song, sungLine, onPlayLine, ...onWord }: Props) {
  const look = useLyricLook();
  const shown = useLinesShown(song.lines.length);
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
        {song.lines.slice(0, shown).map((line, index) => (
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
