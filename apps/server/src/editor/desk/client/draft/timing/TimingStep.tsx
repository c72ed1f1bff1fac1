import { useEffect, useRef } from 'react';
import { outOfOrder, videoOf } from '../../../../drafts/blockers';
import { Button } from '../../kit/Button';
import { keepInView } from '../../kit/keepInView';
import { KeyGuide } from '../../kit/KeyGuide';
import { useKeys } from '../../kit/useKeys';
import type { StepProps } from '../draftSession';
import { clockText, sungAt } from './cues';
import { PlayerPanel } from './PlayerPanel';
import { ShiftForm } from './ShiftForm';
import { usePlayer } from './usePlayer';
import { useTiming } from './useTiming';

const NUDGE_MS = 100;

const KEYS = {
  '줄 고르기': ['↑', '↓'],
  '0.1초 옮기기': ['←', '→'],
  '끝까지 함께': ['Shift', '←', '→'],
  '간주 시작': ['E'],
  지우기: ['Del'],
};

export function TimingStep({ draft, session }: StepProps) {
  const { lines } = draft;
  const videoId = videoOf(draft.details).id;
  const player = usePlayer(videoId);
  const timing = useTiming({ draft, session }, player);
  const { cursor } = timing;
  const sung = player.isReady ? sungAt(lines, player.sampledMs) : -1;
  const early = outOfOrder(lines);

  const sheet = useRef<HTMLOListElement>(null);
  useEffect(() => sheet.current?.focus({ preventScroll: true }), []);

  useKeys(
    {
      Space: event => event.repeat || timing.stamp(),
      ArrowUp: () => timing.select(cursor - 1),
      ArrowDown: () => timing.select(cursor + 1),
      ArrowLeft: () => timing.nudge(-NUDGE_MS),
      ArrowRight: () => timing.nudge(NUDGE_MS),
      'Shift+ArrowLeft': () => timing.shift(-NUDGE_MS),
      'Shift+ArrowRight': () => timing.shift(NUDGE_MS),
      KeyE: timing.endPrevious,
      KeyP: player.toggle,
      KeyR: timing.replay,
      Backspace: timing.clear,
      Delete: timing.clear,
      'Mod+KeyZ': timing.undo,
    },
    'input',
  );

  return (
    <div className="split">
      <div className="main-pane">
        <ol
          ref={sheet}
          className="lines cue-sheet scrolling"
          aria-label="줄마다 시작하는 시간"
          tabIndex={0}
        >
          {lines.map(({ text, startMs, endMs }, index) => (
            <li
              key={index}
              ref={index === cursor ? keepInView : undefined}
              aria-current={index === cursor}
              data-sung={index === sung}
              onClick={() => timing.select(index)}
            >
              <time>{startMs === null ? '–' : clockText(startMs)}</time>
              <p className="grow" lang="ja">
                {text}
              </p>
              {early.includes(index) && (
                <span className="tag" data-tone="danger">
                  앞줄보다 빨라요
                </span>
              )}
              {endMs !== null && <span className="caption">{clockText(endMs)}까지</span>}
              {index === cursor && startMs !== null && (
                <>
                  <Button
                    small
                    icon="minus"
                    aria-label="0.1초 당기기"
                    onClick={() => timing.nudge(-NUDGE_MS)}
                  />
                  <Button
                    small
                    icon="plus"
                    aria-label="0.1초 늦추기"
                    onClick={() => timing.nudge(NUDGE_MS)}
                  />
                </>
              )}
            </li>
          ))}
        </ol>
        <KeyGuide keys={KEYS} />
      </div>
      <section className="side-pane stack" aria-label="영상">
        <PlayerPanel draft={draft} hasVideo={videoId !== null} player={player} timing={timing} />
        <ShiftForm timing={timing} lineCount={lines.length} onDone={() => sheet.current?.focus()} />
      </section>
    </div>
  );
}
