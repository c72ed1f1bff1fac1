import type { ColorRole } from '@hansojeol/design/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { usePalette } from '../theme/ThemeProvider';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: ColorRole;
  fill?: ColorRole;
}

export const Icon = memo(function Icon({ glyph: Shape, size = 22, tone = 'ink', fill }: Props) {
  const palette = usePalette();
  return (
    <Shape aria-hidden size={size} color={palette[tone]} fill={fill ? palette[fill] : 'none'} />
  );
});
