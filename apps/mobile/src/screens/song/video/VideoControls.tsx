import Check from 'lucide-react-native/icons/check';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import Snail from 'lucide-react-native/icons/snail';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import type { Video } from './useVideo';

const NUDGE_MS = 500;
const BAR = 'flex-row items-center border-b border-quiet pl-4 pr-1.5';
const GROUP = 'flex-1 flex-row flex-wrap items-center gap-x-4';

const offsetText = (ms: number) => `${ms > 0 ? '+' : ''}${(ms / 1000).toFixed(1)}초`;

/** Timing is adjusted in place, since a sheet would hide the lyrics that it is judged by. */
export function VideoControls({ video }: { video: Video }) {
  const [isTiming, setTiming] = useState(false);
  const { offsetMs, setOffset, isTracking } = video;

  if (isTiming) {
    return (
      <View className={BAR}>
        <View className={GROUP}>
          <TextButton
            glyph={Minus}
            label="가사 빨리"
            onPress={() => setOffset(offsetMs - NUDGE_MS)}
          />
          <Text variant="control" aria-live="polite" className="min-w-12 text-center">
            {offsetText(offsetMs)}
          </Text>
          <TextButton
            glyph={Plus}
            label="가사 늦게"
            onPress={() => setOffset(offsetMs + NUDGE_MS)}
          />
        </View>
        <IconButton
          glyph={Check}
          label="싱크 맞추기 끝내기"
          tone="action"
          onPress={() => setTiming(false)}
        />
      </View>
    );
  }

  return (
    <View className={BAR}>
      <View className={GROUP}>
        {isTracking && (
          <TextButton
            glyph={Repeat1}
            label="한 줄 반복"
            isOn={video.isLooping}
            onPress={video.toggleLoop}
          />
        )}
        {video.phase === 'ready' ? (
          <TextButton glyph={Snail} label="느리게" isOn={video.isSlow} onPress={video.toggleSlow} />
        ) : (
          <Text variant="caption" tone="muted">
            영상을 불러오고 있어요.
          </Text>
        )}
        {isTracking && (
          <TextButton glyph={Timer} label="싱크 맞추기" onPress={() => setTiming(true)} />
        )}
      </View>
      <IconButton glyph={ChevronUp} label="영상 닫기" tone="muted" onPress={video.close} />
    </View>
  );
}
