import type { ReactNode } from 'react';

interface Props {
  title: string;
  about: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A step in one column. */
export const StepPage = ({ title, about, action, children }: Props) => (
  <div className="scrolling">
    <div className="page">
      <div className="inline">
        <div className="grow">
          <h2 className="statement">{title}</h2>
          <p className="muted">{about}</p>
        </div>
        {action}
      </div>
      {children}
    </div>
  </div>
);
