import type { ReactNode } from 'react';
import { Icon } from './Icon';

interface Props {
  tone: 'done' | 'caution' | 'danger';
  actions?: ReactNode;
  children: ReactNode;
}

export const Notice = ({ tone, actions, children }: Props) => (
  <div className="notice" data-tone={tone} role={tone === 'danger' ? 'alert' : 'status'}>
    <Icon name={tone === 'done' ? 'check' : 'alert'} />
    <div className="grow">{children}</div>
    {actions}
  </div>
);
