import type { SongDetail } from '@hansojeol/study';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { PlayerEvent, PlayerHandle } from '../../../device/video';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { setTimingOffset } from '../../../store/actions/songs';
import { endOfLine, lastLineStartedBy, lineSungAt } from './timing';

const READY_TIMEOUT_MS = 15_000;
const SLOW_RATE = 0.75;

interface Playback {
  phase: 'closed' | 'loading' | 'ready' | 'failed';
  sungLine: number | null;
  loopedLine: number | null;
  rate: number;
}

const CLOSED: Playback = { phase: 'closed', sungLine: null, loopedLine: null, rate: 1 };
const FAILED: Playback = { ...CLOSED, phase: 'failed' };

export type Video = ReturnType<typeof useVideo>;

/** The sung line comes from the player's own samples, never from a clock: adverts stop the song. */
export function useVideo({ id, lines }: SongDetail) {
  const dispatch = useAppDispatch();
  const player = useRef<PlayerHandle>(null);
  const lastLyricMs = useRef(0);
  const [playback, setPlayback] = useState(CLOSED);
  const { phase, sungLine, loopedLine, rate } = playback;
  const update = useCallback(
    (change: Partial<Playback>) => setPlayback(now => ({ ...now, ...change })),
    [],
  );

  const offsetMs = useAppSelector(state => state.study.tables.offset.get(id)?.value ?? 0);
  const isOnline = useAppSelector(state => state.status.isOnline);
  const isForeground = useAppSelector(state => state.status.isForeground);
  const isWatched = useIsFocused() && isForeground;
  if (!isOnline && phase !== 'closed') setPlayback(CLOSED);

  useEffect(() => {
    if (phase === 'ready' && !isWatched) player.current?.send({ type: 'pause' });
    if (phase !== 'loading') return;
    const timer = setTimeout(() => setPlayback(FAILED), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [phase, isWatched]);

  const playLine = useCallback(
    (index: number) => {
      const ms = Math.max(0, (lines[index]?.startMs ?? 0) + offsetMs);
      player.current?.send({ type: 'playFrom', ms });
      setPlayback(now => ({
        ...now,
        sungLine: index,
        loopedLine: now.loopedLine === null ? null : index,
      }));
    },
    [lines, offsetMs],
  );

  function onTime(lyricMs: number) {
    const loopEnd = loopedLine === null ? Infinity : endOfLine(lines, loopedLine);
    const hasLeftLoop = lastLyricMs.current < loopEnd && lyricMs >= loopEnd;
    lastLyricMs.current = lyricMs;
    const line = lineSungAt(lines, lyricMs);
    if (hasLeftLoop && loopedLine !== null) playLine(loopedLine);
    else if (line !== sungLine) update({ sungLine: line });
  }

  function onEvent(event: PlayerEvent) {
    switch (event.type) {
      case 'ready':
        return update({ phase: 'ready' });
      case 'time':
        return onTime(event.ms - offsetMs);
      case 'rate':
        return update({ rate: event.rate });
      case 'ended':
        return loopedLine === null ? update({ sungLine: null }) : playLine(loopedLine);
      case 'error':
        return setPlayback(FAILED);
    }
  }

  function toggleLoop() {
    if (loopedLine !== null) return update({ loopedLine: null });
    // Between two lines, the one that was just sung is the one to hear again.
    const line = sungLine ?? Math.max(0, lastLineStartedBy(lines, lastLyricMs.current));
    update({ loopedLine: line });
    if (sungLine === null) playLine(line);
  }

  return {
    player,
    onEvent,
    phase,
    isOnline,
    isOpen: phase === 'loading' || phase === 'ready',
    isTracking: phase === 'ready' && lines.some(line => line.startMs !== null),
    open: () => update({ phase: 'loading' }),
    close: () => setPlayback(CLOSED),
    sungLine,
    playLine,
    isLooping: loopedLine !== null,
    toggleLoop,
    isSlow: rate < 1,
    toggleSlow: () => player.current?.send({ type: 'rate', rate: rate < 1 ? 1 : SLOW_RATE }),
    offsetMs,
    setOffset: (ms: number) => dispatch(setTimingOffset(id, ms)),
  };
}
