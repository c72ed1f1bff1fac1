import type { ColorRole } from '@hansojeol/design/tokens';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';

export interface IconButtonProps {
  glyph: Glyph;
  label: string;
  onPress(): void;
  tone?: ColorRole;
  disabled?: boolean;
}

export function IconButton({ glyph, label, onPress, tone, disabled }: IconButtonProps) {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="items-center justify-center"
    >
      <Icon glyph={glyph} tone={disabled ? 'outline' : tone} />
    </Tappable>
  );
}
