import { useImperativeHandle, useRef } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import {
  commandScript,
  navigationTarget,
  PLAYER_ORIGIN,
  playerEventIn,
  playerPage,
} from '../device/playerPage';
import type { VideoPlayerProps } from '../device/video';

function mayLoad(request: Parameters<typeof navigationTarget>[0]) {
  const target = navigationTarget(request);
  if (target === 'browser') void Linking.openURL(request.url);
  return target === 'player';
}

export function YouTubePlayer({ videoId, ref, onEvent }: VideoPlayerProps) {
  const webView = useRef<WebView>(null);
  const fail = () => onEvent({ type: 'error' });

  useImperativeHandle(ref, () => ({
    send: command => webView.current?.injectJavaScript(commandScript(command)),
  }));

  return (
    <WebView
      ref={webView}
      source={{ html: playerPage(videoId), baseUrl: PLAYER_ORIGIN }}
      // Anything outside this list would go to the system without passing `mayLoad`.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={mayLoad}
      onOpenWindow={({ nativeEvent }) => mayLoad({ url: nativeEvent.targetUrl })}
      onMessage={({ nativeEvent }) => {
        const event = playerEventIn(nativeEvent.data);
        if (event) onEvent(event);
      }}
      onError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
      allowsInlineMediaPlayback
      allowsPictureInPictureMediaPlayback={false}
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
    />
  );
}
