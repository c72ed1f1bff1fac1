import { STAGE } from '@hansojeol/design/card';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, OfflineBanner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { HEADER_HEIGHT } from '../../../components/Screen';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useServices } from '../../../hooks/useServices';
import type { Video } from './useVideo';
import { VideoControls } from './VideoControls';

/** YouTube's own minimum. */
const MIN_PLAYER_HEIGHT = 200;
const MOST_OF_WINDOW = 0.4;

export function usePlayerFrame() {
  const window = useWindowDimensions();
  const fitting = Math.min((window.width * 9) / 16, window.height * MOST_OF_WINDOW);
  const height = Math.max(MIN_PLAYER_HEIGHT, Math.round(fitting));
  return { height, bottom: useSafeAreaInsets().top + HEADER_HEIGHT + height };
}

/** Nothing is asked of YouTube until the learner opens the player. */
export function VideoPanel({ videoId, video }: { videoId: string; video: Video }) {
  const { VideoPlayer } = useServices();
  const { height } = usePlayerFrame();

  if (!video.isOnline) return <OfflineBanner detail="영상은 연결되면 볼 수 있어요." />;
  if (video.phase === 'failed') {
    return (
      <Banner
        glyph={CircleAlert}
        message="영상을 재생할 수 없어요."
        action={{ label: '다시 시도', onPress: video.open }}
      />
    );
  }
  if (!video.isOpen) {
    return (
      <Tappable
        onPress={video.open}
        className="flex-row items-center gap-2.5 bg-action-tint px-4 py-3"
      >
        <Icon glyph={CirclePlay} size={24} tone="action" />
        <Text variant="control" tone="action" className="flex-1">
          뮤직비디오 보면서 읽기
        </Text>
        <Text variant="caption" tone="muted">
          YouTube
        </Text>
      </Tappable>
    );
  }
  return (
    <>
      <View
        role="region"
        aria-label="뮤직비디오"
        style={{ height, backgroundColor: STAGE.background }}
      >
        <VideoPlayer ref={video.player} videoId={videoId} onEvent={video.onEvent} />
      </View>
      <VideoControls video={video} />
    </>
  );
}
