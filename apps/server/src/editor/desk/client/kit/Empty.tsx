import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';

export const Empty = ({ icon, children }: { icon: IconName; children: ReactNode }) => (
  <div className="empty">
    <Icon name={icon} />
    {children}
  </div>
);
