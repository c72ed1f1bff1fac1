import { Link } from 'wouter';
import type { Draft } from '../../../../drafts/wire';
import { Button } from '../../kit/Button';
import { Empty } from '../../kit/Empty';
import { pathTo } from '../steps';
import { clockText } from './cues';
import type { Player } from './usePlayer';
import type { Timing } from './useTiming';

const RATES = [1, 1.5, 0.5, 0.75];

interface Props {
  draft: Draft;
  hasVideo: boolean;
  player: Player;
  timing: Timing;
}

export function PlayerPanel({ draft, hasVideo, player, timing }: Props) {
  const timed = draft.lines.filter(line => line.startMs !== null).length;
  const nextRate = RATES[RATES.indexOf(player.rate) + 1] ?? 1;
  const isStamping = player.isPlaying && timing.cursor < draft.lines.length;
  const toggleName = player.isPlaying ? '멈춤' : '재생';

  return (
    <>
      <div className="screen">
        <div ref={player.frame} tabIndex={-1} hidden={!hasVideo || player.hasFailed} />
        {!hasVideo && (
          <Empty icon="video">
            <p>영상이 있어야 싱크를 찍을 수 있어요.</p>
            <Link href={pathTo(draft, 'details')}>영상 주소 넣기</Link>
          </Empty>
        )}
        {player.hasFailed && (
          <Empty icon="alert">
            <p role="alert">
              영상을 재생할 수 없어요. 연결 상태와 퍼가기 허용 여부를 확인해 주세요.
            </p>
            <Button small onClick={player.retry}>
              다시 시도
            </Button>
          </Empty>
        )}
      </div>
      <div className="inline apart">
        <time className="statement">{clockText(player.sampledMs)}</time>
        <span className="muted">
          {draft.lines.length}줄 중 {timed}줄 찍음
        </span>
      </div>
      <fieldset className="stack" disabled={!player.isReady}>
        <Button look="filled" onClick={timing.stamp}>
          {isStamping ? `${timing.cursor + 1}번 줄 찍기` : `영상 ${toggleName}`}{' '}
          <kbd aria-hidden>Space</kbd>
        </Button>
        <div className="button-row">
          <Button small onClick={player.toggle}>
            {toggleName} <kbd aria-hidden>P</kbd>
          </Button>
          <Button small onClick={timing.replay}>
            이 줄 듣기 <kbd aria-hidden>R</kbd>
          </Button>
          <Button small onClick={() => player.changeRate(nextRate)}>
            {player.rate}배속
          </Button>
        </div>
      </fieldset>
    </>
  );
}
