import type { Ref } from 'react';

export type PlayerCommand =
  { type: 'playFrom'; ms: number } | { type: 'pause' } | { type: 'rate'; rate: number };

export type PlayerEvent =
  | { type: 'ready' }
  | { type: 'time'; ms: number }
  | { type: 'rate'; rate: number }
  | { type: 'ended' }
  | { type: 'error' };

export interface PlayerHandle {
  send(command: PlayerCommand): void;
}

/** A player fills its parent and starts by itself. */
export interface VideoPlayerProps {
  videoId: string;
  ref: Ref<PlayerHandle>;
  onEvent(event: PlayerEvent): void;
}
