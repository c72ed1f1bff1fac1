import { STAGE } from '@hansojeol/design/card';
import { faces } from '@hansojeol/design/tokens';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import type { VideoPlayerProps } from '../../../apps/mobile/src/device/video';

const TICK_MS = 200;
const FACE = {
  flex: 1,
  border: 0,
  background: 'none',
  color: STAGE.muted,
  font: `14px ${faces.korean.medium}`,
};

/** A video with no picture or sound: only its time runs. Click it to pause. */
export function ClockPlayer({ ref, onEvent }: VideoPlayerProps) {
  const [{ ms, rate, isPlaying }, setState] = useState({ ms: 0, rate: 1, isPlaying: true });
  const report = useEffectEvent(onEvent);

  useImperativeHandle(ref, () => ({
    send: ({ type, ...change }) =>
      setState(now => ({
        ...now,
        ...change,
        isPlaying: type === 'rate' ? now.isPlaying : type === 'playFrom',
      })),
  }));

  useEffect(() => report({ type: 'ready' }), []);
  useEffect(() => report({ type: 'time', ms }), [ms]);
  useEffect(() => report({ type: 'rate', rate }), [rate]);
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(
      () => setState(now => ({ ...now, ms: now.ms + TICK_MS * now.rate })),
      TICK_MS,
    );
    return () => clearInterval(timer);
  }, [isPlaying]);

  return (
    <button style={FACE} onClick={() => setState({ ms, rate, isPlaying: !isPlaying })}>
      <div style={{ fontSize: 34, color: STAGE.text }}>
        {new Date(ms).toISOString().slice(14, 19)}
      </div>
      미리보기용 영상 · {isPlaying ? '재생 중' : '일시 정지'}
    </button>
  );
}
