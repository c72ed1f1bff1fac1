import type { ReactNode } from 'react';
import { Icon } from './Icon';

interface Props {
  accept?: string;
  busy?: boolean;
  onPick(file: File): void;
  children: ReactNode;
}

export const FileButton = ({ accept, busy, onPick, children }: Props) => (
  <label className="button quiet" aria-busy={busy}>
    <Icon name="upload" />
    {children}
    <input
      type="file"
      className="unseen"
      accept={accept}
      onChange={({ target }) => {
        const [file] = target.files ?? [];
        if (file) onPick(file);
        // Otherwise choosing the same file again, once it is mended, would not count as a change.
        target.value = '';
      }}
    />
  </label>
);
