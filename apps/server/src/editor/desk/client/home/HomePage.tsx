import { Link, useLocation } from 'wouter';
import { Icon } from '../kit/Icon';
import { Page } from '../kit/Page';
import { useKeys } from '../kit/useKeys';
import { OpenDrafts } from './OpenDrafts';
import { ReportedWords } from './ReportedWords';
import { RequestedSongs } from './RequestedSongs';

export function HomePage() {
  const [, navigate] = useLocation();
  useKeys({ KeyN: () => navigate('/new') });

  return (
    <Page
      title="할 일"
      about="학습자가 많이 기다리는 것부터 보여드려요."
      action={
        <Link href="/new" className="button filled" aria-keyshortcuts="N">
          <Icon name="plus" />새 노래 <kbd aria-hidden>N</kbd>
        </Link>
      }
    >
      <OpenDrafts />
      <RequestedSongs />
      <ReportedWords />
    </Page>
  );
}
