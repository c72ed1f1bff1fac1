import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { getTextStyle } from '../theme/textStyle';
import { usePalette, useScheme } from '../theme/ThemeProvider';
import { InlineError } from './InlineError';
import { Text } from './Text';

/** No `value` and no `maxLength`: either breaks Korean and Japanese composition on iOS. */
interface Props extends Omit<TextInputProps, 'value' | 'maxLength'> {
  label: string;
  /** For a field whose icon and placeholder already say what it is. */
  hidesLabel?: boolean;
  error?: string;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hidesLabel,
  error,
  before,
  after,
  style,
  defaultValue,
  ...input
}: Props) {
  // React Native writes a changed default into the field, as it would a value.
  const [firstValue] = useState(defaultValue);
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const calm = isFocused ? 'border-action' : 'border-outline';
  const { lineHeight, ...type } = StyleSheet.flatten(getTextStyle('item', false, 'medium'));
  return (
    <View className="gap-2">
      {!hidesLabel && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-control border bg-surface pl-4 ${after ? 'pr-1' : 'pr-4'} ${error ? 'border-danger' : calm}`}
      >
        {before}
        <TextInput
          aria-label={label}
          defaultValue={firstValue}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance={useScheme()}
          placeholderTextColor={palette.faint}
          cursorColor={palette.action}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className="min-h-[50px] min-w-0 flex-1"
          style={[type, { color: palette.ink }, style]}
          {...input}
        />
        {after}
      </View>
      <InlineError message={error} />
    </View>
  );
}
