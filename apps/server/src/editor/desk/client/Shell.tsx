import { Link, Redirect, Route, Switch, useLocation } from 'wouter';
import { DraftPage } from './draft/DraftPage';
import { NewDraftPage } from './draft/lyrics/NewDraftPage';
import { HomePage } from './home/HomePage';
import { KaraokePage } from './karaoke/KaraokePage';
import { Logo } from './kit/Logo';
import { LexiconPage } from './lexicon/LexiconPage';
import { SignOut } from './session/SignOut';
import { SongPage } from './songs/SongPage';
import { SongsPage } from './songs/SongsPage';

const SECTIONS = [
  { href: '/', name: '할 일' },
  { href: '/songs', name: '노래' },
  { href: '/lexicon', name: '사전' },
  { href: '/karaoke', name: '노래방' },
];

export function Shell() {
  const [location] = useLocation();
  const current = SECTIONS.findLast(({ href }) => location.startsWith(href));

  return (
    <>
      <header className="masthead">
        <Link href="/" className="brand">
          <Logo />
          한소절 편집실
        </Link>
        <nav aria-label="메뉴">
          {SECTIONS.map(section => (
            <Link
              key={section.href}
              href={section.href}
              aria-current={section === current && 'page'}
            >
              {section.name}
            </Link>
          ))}
        </nav>
        <SignOut />
      </header>
      <Switch>
        <Route path="/" component={HomePage} />
        <Route path="/new" component={NewDraftPage} />
        <Route path="/drafts/:id/:step?">
          {({ id, step }) => <DraftPage key={id} id={id} step={step} />}
        </Route>
        <Route path="/songs" component={SongsPage} />
        <Route path="/songs/:id">{({ id }) => <SongPage key={id} id={id} />}</Route>
        <Route path="/lexicon" component={LexiconPage} />
        <Route path="/karaoke" component={KaraokePage} />
        <Redirect to="/" replace />
      </Switch>
    </>
  );
}
