import type { ReactNode } from 'react';

interface Props {
  title: string;
  about?: string;
  action?: ReactNode;
  children: ReactNode;
}

export const WindowTitle = ({ children }: { children: string }) => (
  <title>{`${children} · 한소절 편집실`}</title>
);

export const Page = ({ title, about, action, children }: Props) => (
  <main className="page">
    <WindowTitle>{title}</WindowTitle>
    <header className="inline">
      <div className="grow">
        <h1>{title}</h1>
        {about && <p className="muted">{about}</p>}
      </div>
      {action}
    </header>
    {children}
  </main>
);

export const Section = ({
  title,
  count,
  children,
}: {
  title: string;
  count?: number;
  children: ReactNode;
}) => (
  <section aria-label={title}>
    <h2>
      {title} {Boolean(count) && <span className="faint">{count?.toLocaleString('ko')}</span>}
    </h2>
    {children}
  </section>
);
