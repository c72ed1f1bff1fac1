import { clamp, pick } from 'es-toolkit';
import { useState } from 'react';
import type { DraftLine } from '../../../../drafts/wire';
import type { StepProps } from '../draftSession';
import { nudge, shiftFrom, stamp, stampEnd, type Cue } from './cues';
import type { Player } from './usePlayer';

const LEAD_IN_MS = 2000;

/** The cursor, which is the line that the next stamp times, and everything that can be done to it. */
export function useTiming({ draft: { lines }, session }: StepProps, player: Player) {
  const firstUntimed = lines.findIndex(line => line.startMs === null);
  const [cursor, setCursor] = useState(Math.max(0, firstUntimed));
  const [history, setHistory] = useState<{ cursor: number; cues: Cue[] }[]>([]);

  function change(changed: DraftLine[]) {
    setHistory([...history, { cursor, cues: lines.map(line => pick(line, ['startMs', 'endMs'])) }]);
    session.edit(() => ({ lines: changed }));
  }

  return {
    cursor,
    canUndo: history.length > 0,
    select: (index: number) => setCursor(clamp(index, 0, lines.length - 1)),
    nudge: (byMs: number) => change(nudge(lines, cursor, byMs)),
    shift: (byMs: number) => change(shiftFrom(lines, cursor, byMs)),
    clear: () => change(stamp(lines, cursor, null)),
    /** Starts the video if it is not playing, and stops it once the lines have run out. */
    stamp() {
      if (!player.isPlaying || cursor === lines.length) return player.toggle();
      change(stamp(lines, cursor, player.nowMs()));
      setCursor(cursor + 1);
    },
    endPrevious: () => player.isReady && change(stampEnd(lines, cursor - 1, player.nowMs())),
    replay() {
      const timed = lines.slice(0, cursor + 1).findLast(line => line.startMs !== null);
      player.playFrom((timed?.startMs ?? 0) - LEAD_IN_MS);
    },
    undo() {
      const last = history.at(-1);
      if (!last) return;
      setHistory(history.slice(0, -1));
      setCursor(last.cursor);
      session.edit(() => ({
        lines: lines.map((line, index) => ({ ...line, ...last.cues[index] })),
      }));
    },
  };
}

export type Timing = ReturnType<typeof useTiming>;
