import type { ComponentProps } from 'react';
import { Icon, type IconName } from './Icon';

interface Props extends ComponentProps<'button'> {
  look?: 'filled' | 'quiet' | 'text' | 'danger';
  small?: boolean;
  icon?: IconName;
  /** Shows a spinner and ignores clicks, but unlike `disabled` keeps the focus. */
  busy?: boolean;
}

export const Button = ({
  look = 'quiet',
  small,
  icon,
  busy,
  onClick,
  children,
  ...rest
}: Props) => (
  <button
    type="button"
    className={`button ${look} ${small ? 'small' : ''}`}
    aria-busy={busy}
    onClick={busy ? undefined : onClick}
    {...rest}
  >
    {icon && <Icon name={icon} />}
    {children}
  </button>
);
