import { palettes, type ColorRole, type TypeRole, type Weight } from '@hansojeol/design/tokens';
import { mapValues } from 'es-toolkit/object';
import { StyleSheet, Text as PlainText, type TextProps } from 'react-native';
import { getTextStyle } from '../theme/textStyle';
import { useScheme } from '../theme/ThemeProvider';

const toneStyles = mapValues(palettes, palette =>
  StyleSheet.create(mapValues(palette, color => ({ color }))),
);

interface Props extends TextProps {
  variant?: TypeRole;
  tone?: ColorRole;
  weight?: Weight;
  /** A Korean face draws 海 and 道 in other shapes, so all Japanese text must say that it is. */
  japanese?: boolean;
}

export function Text({ variant = 'body', tone = 'ink', weight, japanese, style, ...props }: Props) {
  return (
    <PlainText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      accessibilityLanguage={japanese ? 'ja-JP' : undefined}
      style={[getTextStyle(variant, japanese, weight), toneStyles[useScheme()][tone], style]}
      {...props}
    />
  );
}
