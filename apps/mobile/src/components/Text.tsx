import type { ColorRole, TypeRole, Weight } from '@hansojeol/design/tokens';
import { Text as PlainText, type TextProps } from 'react-native';
import { textStyle } from '../theme/textStyle';
import { usePalette } from '../theme/ThemeProvider';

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
      style={[textStyle(variant, japanese, weight), { color: usePalette()[tone] }, style]}
      {...props}
    />
  );
}
