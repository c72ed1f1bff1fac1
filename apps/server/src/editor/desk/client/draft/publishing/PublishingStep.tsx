import { useMutation } from '@tanstack/react-query';
import { parseResponse } from 'hono/client';
import { Link, useLocation } from 'wouter';
import { draftBlockers, type Blocker } from '../../../../drafts/blockers';
import type { Draft } from '../../../../drafts/wire';
import { Button } from '../../kit/Button';
import { Dialog } from '../../kit/Dialog';
import { Icon } from '../../kit/Icon';
import { Section } from '../../kit/Page';
import { Problem } from '../../kit/Problem';
import { artworkUrl, SongLabel } from '../../kit/SongLabel';
import type { StepProps } from '../draftSession';
import { useUnsentLyrics } from '../lyrics/unsentLyrics';
import { draftApi } from '../openSession';
import { StepPage } from '../StepPage';
import { pathTo, STEP_NAMES } from '../steps';
import { DiscardButton } from './DiscardButton';
import { remindersFor, type Finding } from './reminders';

const UNSENT_LYRICS: Blocker = {
  step: 'lyrics',
  message: '고친 가사를 분석하거나 수정을 취소해 주세요.',
};

interface FindingsProps {
  title: string;
  tone?: 'danger';
  draft: Draft;
  findings: Finding[];
}

const Findings = ({ title, tone, draft, findings }: FindingsProps) =>
  findings.length > 0 && (
    <Section title={title} count={findings.length}>
      <ul className="rows">
        {findings.map(({ step, message }) => (
          <li key={message}>
            <Link href={pathTo(draft, step)} className="row finding">
              <span className="tag" data-tone={tone}>
                {STEP_NAMES[step]}
              </span>
              <span className="grow">{message}</span>
              <Icon name="forward" />
            </Link>
          </li>
        ))}
      </ul>
    </Section>
  );

export function PublishingStep({ draft, session }: StepProps) {
  const { id, details, lines } = draft;
  const [, navigate] = useLocation();
  const hasUnsentLyrics = useUnsentLyrics(id) !== undefined;
  const blockers = draftBlockers(details, lines).concat(hasUnsentLyrics ? UNSENT_LYRICS : []);
  const isReady = blockers.length === 0;
  const publish = useMutation({
    mutationFn: (overwrite: boolean) =>
      session.call(revision =>
        parseResponse(draftApi.publish.$post({ param: { id }, json: { revision, overwrite } })),
      ),
    onSuccess(outcome) {
      if ('songId' in outcome)
        navigate(`/songs/${outcome.songId}`, { replace: true, state: outcome });
    },
  });

  return (
    <StepPage
      title={isReady ? '공개할 준비가 됐어요' : '아직 공개할 수 없어요'}
      about={
        draft.songId
          ? '다시 공개해도 학습자의 단어와 복습 일정은 그대로예요.'
          : '공개하면 학습자가 바로 찾을 수 있고, 나중에도 고칠 수 있어요.'
      }
    >
      <div className="row summary">
        <SongLabel song={{ ...details, artworkUrl: artworkUrl(details.artworkId) }} />
        <DiscardButton draft={draft} session={session} />
        <Button
          look="filled"
          autoFocus
          disabled={!isReady}
          busy={publish.isPending}
          onClick={() => publish.mutate(false)}
        >
          공개하기
        </Button>
      </div>
      <Problem error={publish.error} />
      <Findings title="고쳐야 공개할 수 있어요" tone="danger" draft={draft} findings={blockers} />
      <Findings
        title="이대로 공개해도 되지만 살펴보세요"
        draft={draft}
        findings={remindersFor(draft)}
      />
      {publish.data && 'warning' in publish.data && (
        <Dialog
          title="그래도 공개할까요?"
          confirm="이 초안으로 공개하기"
          onConfirm={() => publish.mutate(true)}
          onClose={publish.reset}
        >
          <p className="muted">{publish.data.warning} 이전 가사는 버전 기록에 남아요.</p>
        </Dialog>
      )}
    </StepPage>
  );
}
