import { faces, palettes, touchTarget, type ColorScheme } from '@hansojeol/design/tokens';
import { StyleSheet } from 'react-native';

// A song has thousands of these nodes, so they share plain styles rather than resolve classes.
export function lyricStyles(scheme: ColorScheme, isLarge: boolean) {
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
    // A reading may hang a little over its neighbours before it pushes them apart.
    reading: {
      ...face,
      fontSize: size * 0.52,
      lineHeight: size * 0.7,
      color: palette.muted,
      textAlign: 'center',
      marginHorizontal: -size / 10,
    },
    marked: { backgroundColor: palette['reward-tint'] },
    pressed: { backgroundColor: palette.outline },
    emphasised: { fontFamily: faces.japanese.bold, color: palette.action },
    receded: { color: palette.faint },
  });
}
