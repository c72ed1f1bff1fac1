import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore, type ComponentType } from 'react';
import { Redirect } from 'wouter';
import { Loaded } from '../kit/Loaded';
import { Page, WindowTitle } from '../kit/Page';
import { DetailsStep } from './details/DetailsStep';
import type { DraftSession, StepProps } from './draftSession';
import { LyricsStep } from './lyrics/LyricsStep';
import { openSession } from './openSession';
import { PublishingStep } from './publishing/PublishingStep';
import { SaveFailure } from './SaveFailure';
import { StepBar } from './StepBar';
import { firstStepOf, pathTo, STEP_NAMES, STEPS, type Step } from './steps';
import { TimingStep } from './timing/TimingStep';
import { TranslationsStep } from './translations/TranslationsStep';
import { useWarmAnalyser } from './useWarmAnalyser';
import { WordsStep } from './words/WordsStep';

const VIEWS: Record<Step, ComponentType<StepProps>> = {
  lyrics: LyricsStep,
  details: DetailsStep,
  words: WordsStep,
  translations: TranslationsStep,
  timing: TimingStep,
  publishing: PublishingStep,
};

const NEEDS_LYRICS: Step[] = ['words', 'translations', 'timing'];

function Workspace({ session, step }: { session: DraftSession; step?: Step }) {
  const state = useSyncExternalStore(session.subscribe, session.state);
  const { draft, failure } = state;
  if (!step) return <Redirect to={pathTo(draft, firstStepOf(draft))} replace />;
  const View = VIEWS[draft.lines.length === 0 && NEEDS_LYRICS.includes(step) ? 'lyrics' : step];

  return (
    <main className="workspace">
      <WindowTitle>{`${draft.details.title || '새 노래'} · ${STEP_NAMES[step]}`}</WindowTitle>
      <StepBar state={state} step={step} />
      {failure && <SaveFailure session={session} failure={failure} isSaved={state.isSaved} />}
      <View draft={draft} session={session} />
    </main>
  );
}

export function DraftPage({ id, step }: { id: string; step?: string }) {
  useWarmAnalyser();
  const session = useQuery({
    queryKey: ['draft', id],
    queryFn: () => openSession(id),
    staleTime: Infinity,
    gcTime: 0,
  });

  return session.data ? (
    <Workspace session={session.data} step={STEPS.find(known => known === step)} />
  ) : (
    <Page title="초안">
      <Loaded query={session}>{() => null}</Loaded>
    </Page>
  );
}
