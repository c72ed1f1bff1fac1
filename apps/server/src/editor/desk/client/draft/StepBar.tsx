import { Link, useLocation } from 'wouter';
import { Icon } from '../kit/Icon';
import { useKeys } from '../kit/useKeys';
import type { DraftState } from './draftSession';
import { useUnsentLyrics } from './lyrics/unsentLyrics';
import { pathTo, STEP_NAMES, STEPS, type Step } from './steps';
import { stopsIn } from './words/stops';

function formatSaveStatus({ failure, isSaved }: DraftState, hasUnsentLyrics: boolean) {
  if (isSaved) return hasUnsentLyrics ? '고친 가사 분석 전' : '저장됨';
  return failure ? '저장 안 됨' : '저장 중';
}

export function StepBar({ state, step }: { state: DraftState; step: Step }) {
  const { draft } = state;
  const [, navigate] = useLocation();
  const hasUnsentLyrics = useUnsentLyrics(draft.id) !== undefined;
  const stops = stopsIn(draft.lines).length;
  // On the first step the same keys bring the lyrics in.
  const next = step === 'lyrics' ? undefined : STEPS[STEPS.indexOf(step) + 1];

  function goTo(wanted: Step) {
    // A field that takes its text when it is left has to be left first.
    if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
    navigate(pathTo(draft, wanted));
  }
  useKeys(next ? { 'Mod+Enter': () => goTo(next) } : {});

  return (
    <header className="step-bar">
      <h1 lang="ja">{draft.details.title || '제목 없는 노래'}</h1>
      <nav aria-label="작업 단계">
        {STEPS.map(each => (
          <Link key={each} href={pathTo(draft, each)} aria-current={each === step && 'step'}>
            {STEP_NAMES[each]}
            {each === 'words' && stops > 0 && (
              <span className="tag" data-tone="caution">
                {stops}
              </span>
            )}
          </Link>
        ))}
      </nav>
      <div className="inline">
        <span className="caption" role="status">
          {formatSaveStatus(state, hasUnsentLyrics)}
        </span>
        {next && (
          <Link
            href={pathTo(draft, next)}
            className="button quiet small"
            title="Ctrl+Enter"
            aria-keyshortcuts="Control+Enter"
          >
            다음
            <Icon name="forward" />
          </Link>
        )}
      </div>
    </header>
  );
}
