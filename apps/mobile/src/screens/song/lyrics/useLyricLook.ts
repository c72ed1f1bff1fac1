import { useMemo } from 'react';
import { useFilter, useSetting } from '../../../hooks/useStore';
import { useScheme } from '../../../theme/ThemeProvider';
import { useShowsTranslation } from '../useShowsTranslation';
import { lyricStyles } from './lyricStyles';

export type LyricLook = ReturnType<typeof useLyricLook>;

/** Every reading option, as one value that changes only when one of them does. */
export function useLyricLook() {
  const scheme = useScheme();
  const [isLarge] = useSetting('largeLyrics');
  const [furigana] = useSetting('furigana');
  const [showsHangul] = useSetting('showHangul');
  const [showsTranslation] = useShowsTranslation();
  const [level] = useFilter('level');
  return useMemo(
    () => ({
      styles: lyricStyles[scheme][isLarge ? 'large' : 'normal'],
      isLarge,
      furigana,
      showsHangul,
      showsTranslation,
      level,
    }),
    [scheme, isLarge, furigana, showsHangul, showsTranslation, level],
  );
}
