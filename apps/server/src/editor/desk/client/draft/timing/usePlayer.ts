import { useEffect, useRef, useState } from 'react';
import { loadYouTube } from './youtube';

const SAMPLE_MS = 100;
const PATIENCE_MS = 15_000;

/** YouTube's player, placed inside the element that `frame` is given to. */
export function usePlayer(videoId: string | null) {
  const frame = useRef<HTMLDivElement>(null);
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<YT.Player | 'failed'>();
  const [isPlaying, setPlaying] = useState(false);
  const [rate, setRate] = useState(1);
  const [sampledMs, setSampledMs] = useState(0);
  const player = outcome === 'failed' ? undefined : outcome;

  useEffect(() => {
    const parent = frame.current;
    if (!videoId || !parent) return;
    // The player replaces its element, so it gets one that React knows nothing about.
    const mount = parent.appendChild(document.createElement('div'));
    const fail = () => setOutcome('failed');
    const patience = setTimeout(fail, PATIENCE_MS);
    let created: YT.Player | undefined;

    loadYouTube().then(() => {
      if (!mount.isConnected) return;
      created = new YT.Player(mount, {
        videoId,
        playerVars: { origin: location.origin, rel: 0, disablekb: 1 },
        events: {
          onReady() {
            clearTimeout(patience);
            setOutcome(before => before ?? created);
          },
          onStateChange: ({ data }) => setPlaying(data === YT.PlayerState.PLAYING),
          onPlaybackRateChange: ({ data }) => setRate(data),
          onError: fail,
        },
      });
    }, fail);

    return () => {
      clearTimeout(patience);
      created?.destroy();
      parent.replaceChildren();
      setOutcome(undefined);
      setPlaying(false);
    };
  }, [videoId, attempt]);

  useEffect(() => {
    if (!player) return;
    const sampling = setInterval(() => {
      setSampledMs(player.getCurrentTime() * 1000);
      // A click on the video takes the keyboard into its frame, where no shortcut would be heard.
      if (document.activeElement instanceof HTMLIFrameElement) frame.current?.focus();
    }, SAMPLE_MS);
    return () => clearInterval(sampling);
  }, [player]);

  return {
    frame,
    rate,
    sampledMs,
    isPlaying: isPlaying && Boolean(player),
    isReady: Boolean(player),
    hasFailed: outcome === 'failed',
    retry: () => setAttempt(attempt + 1),
    nowMs: () => Math.round((player?.getCurrentTime() ?? 0) * 1000),
    toggle: () => (isPlaying ? player?.pauseVideo() : player?.playVideo()),
    changeRate: (wanted: number) => player?.setPlaybackRate(wanted),
    playFrom(ms: number) {
      player?.seekTo(Math.max(0, ms) / 1000, true);
      player?.playVideo();
    },
  };
}

export type Player = ReturnType<typeof usePlayer>;
