import { faces, palettes, touchTarget, type ColorScheme } from '@hansojeol/design/tokens';
import { mapValues } from 'es-toolkit/object';
import { StyleSheet } from 'react-native';

// A screen of lyrics has hundreds of these nodes, so they share styles rather than resolve classes.
function createLyricStyles(scheme: ColorScheme, isLarge: boolean) {
  const palette = palettes[scheme];
  const size = isLarge ? 26 : 20;
  const face = { fontFamily: faces.japanese.regular, includeFontPadding: false };
  return StyleSheet.create({
    word: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      alignContent: 'flex-end',
      maxWidth: '100%',
      minHeight: isLarge ? 56 : touchTarget,
    },
    column: { maxWidth: '100%' },
    base: {
      ...face,
      fontSize: size,
      lineHeight: size * 1.4,
      color: palette.ink,
      textAlign: 'center',
    },
    reading: {
      ...face,
      fontSize: size * 0.52,
      lineHeight: size * 0.7,
      color: palette.muted,
      textAlign: 'center',
    },
    marked: { backgroundColor: palette['reward-tint'] },
    pressed: { backgroundColor: palette.outline },
    emphasised: { fontFamily: faces.japanese.bold, color: palette.action },
    receded: { color: palette.faint },
  });
}

export type LyricStyles = ReturnType<typeof createLyricStyles>;

export const lyricStyles = mapValues(palettes, (_, scheme) => ({
  normal: createLyricStyles(scheme, false),
  large: createLyricStyles(scheme, true),
}));
