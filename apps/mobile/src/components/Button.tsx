import type { ColorRole } from '@hansojeol/design/tokens';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

const LOOKS = {
  filled: { box: 'bg-action', label: 'action-label' },
  tinted: { box: 'bg-action-tint', label: 'action' },
  quiet: { box: 'bg-quiet', label: 'ink' },
  text: { box: '', label: 'muted' },
  saved: { box: 'bg-reward-tint', label: 'reward-ink' },
  danger: { box: 'bg-danger', label: 'action-label' },
  disabled: { box: 'bg-quiet', label: 'faint' },
} satisfies Record<string, { box: string; label: ColorRole }>;

const PRESSED = { opacity: 0.85, transform: [{ scale: 0.97 }] };

export interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  glyph?: Glyph;
  isBusy?: boolean;
  /** Makes the button a switch for screen readers. */
  isOn?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, look = 'filled', glyph, isBusy, isOn, disabled, className } = props;
  const { box, label: tone } = LOOKS[disabled ? 'disabled' : look];
  const palette = usePalette();
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={className}
    >
      {({ pressed }) => (
        <View
          style={pressed && PRESSED}
          className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-control px-4 py-2 ${box}`}
        >
          {isBusy && <ActivityIndicator aria-hidden color={palette[tone]} />}
          {!isBusy && glyph && <Icon glyph={glyph} size={20} tone={tone} />}
          <Text variant="item" tone={tone} className="shrink text-center">
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
