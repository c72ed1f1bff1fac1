import { attempt } from 'es-toolkit/util';
import type { PlayerCommand, PlayerEvent } from './video';

/** YouTube refuses an embed without a Referer, and asks apps to use their application id. */
export const PLAYER_ORIGIN = 'https://app.hansojeol';

const POLL_MS = 200;

/** The WebView's page. It reports PlayerEvents and takes PlayerCommands. */
export const playerPage = (videoId: string) => `<!doctype html>
<html lang="ko">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body, #player { display: block; width: 100%; height: 100%; margin: 0; background: #000 }</style>
<div id="player"></div>
<script>
  const report = event => window.ReactNativeWebView.postMessage(JSON.stringify(event));

  function onReady({ target: player }) {
    const commands = {
      playFrom({ ms }) {
        player.seekTo(ms / 1000, true);
        player.playVideo();
      },
      pause: () => player.pauseVideo(),
      rate: ({ rate }) => player.setPlaybackRate(rate),
    };
    window.obey = command => commands[command.type](command);

    let reported = 0;
    setInterval(() => {
      const ms = Math.round(player.getCurrentTime() * 1000);
      if (ms >= 0 && ms !== reported) report({ type: 'time', ms: (reported = ms) });
    }, ${POLL_MS});
    report({ type: 'ready' });
    player.playVideo();
  }

  function onYouTubeIframeAPIReady() {
    new YT.Player('player', {
      videoId: "${encodeURIComponent(videoId)}",
      playerVars: { playsinline: 1, rel: 0, fs: 0, hl: 'ko', origin: '${PLAYER_ORIGIN}' },
      events: {
        onReady,
        onStateChange: ({ data }) => data === YT.PlayerState.ENDED && report({ type: 'ended' }),
        onPlaybackRateChange: ({ data }) => report({ type: 'rate', rate: data }),
        onError: () => report({ type: 'error' }),
      },
    });
  }
</script>
<script src="https://www.youtube.com/iframe_api" onerror="report({ type: 'error' })"></script>
</html>`;

/** Any frame can post to the app, an advert's included, so a message may be anything. */
export function playerEventIn(message: string): PlayerEvent | undefined {
  const [, parsed] = attempt(() => JSON.parse(message));
  const { type, ms, rate } = Object(parsed);
  if (type === 'time' && Number.isFinite(ms)) return { type, ms };
  if (type === 'rate' && Number.isFinite(rate)) return { type, rate };
  return ['ready', 'ended', 'error'].includes(type) ? { type } : undefined;
}

export const commandScript = (command: PlayerCommand) =>
  `window.obey && window.obey(${JSON.stringify(command)}); true;`;

/** The page and its frames load in place. A link out of the player opens in the browser. */
export function navigationTarget({ url, isTopFrame }: { url: string; isTopFrame?: boolean }) {
  const isOwn = ['about:blank', PLAYER_ORIGIN, `${PLAYER_ORIGIN}/`].includes(url);
  if (isOwn || isTopFrame === false || url.startsWith('https://www.youtube.com/embed/')) {
    return 'player';
  }
  return url.startsWith('https://') ? 'browser' : 'nowhere';
}
