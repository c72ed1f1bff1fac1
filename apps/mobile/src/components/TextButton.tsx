import type { ColorRole } from '@hansojeol/design/tokens';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface TextButtonProps {
  label: string;
  onPress(): void;
  tone?: ColorRole;
  glyph?: Glyph;
  /** Makes the button a switch, green while it is on. */
  isOn?: boolean;
  /** Puts the icon over the label and shares the width with its neighbours, as in a toolbar. */
  isStacked?: boolean;
}

export function TextButton({
  label,
  onPress,
  tone = 'muted',
  glyph,
  isOn,
  isStacked,
}: TextButtonProps) {
  const shown = isOn ? 'action' : tone;
  return (
    <Tappable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={() => onPress()}
      className={`items-center justify-center gap-1 ${isStacked ? 'flex-1 py-2' : 'flex-row'}`}
    >
      {glyph && <Icon glyph={glyph} size={isStacked ? 22 : 16} tone={shown} />}
      <Text
        variant={isStacked ? 'micro' : 'label'}
        weight={isOn ? 'bold' : undefined}
        tone={shown}
        className="text-center"
      >
        {label}
      </Text>
    </Tappable>
  );
}
