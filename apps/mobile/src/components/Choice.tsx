import type { ColorRole } from '@hansojeol/design/tokens';
import { View } from 'react-native';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Look {
  group: string;
  option: string;
  box: string;
  chosen: { box: string; label: ColorRole };
  other: string;
}

const LOOKS = {
  pills: {
    group: 'flex-wrap gap-x-1',
    option: '',
    box: 'rounded-full px-2.5 py-[7px]',
    chosen: { box: 'bg-ink', label: 'page' },
    other: 'bg-quiet',
  },
  segments: {
    group: 'rounded-control bg-quiet px-1',
    option: 'flex-1 py-1',
    box: 'rounded-chip px-1 py-[9px]',
    chosen: { box: 'bg-page', label: 'ink' },
    other: 'bg-quiet',
  },
  tabs: {
    group: 'border-b border-quiet px-4',
    option: 'flex-1',
    box: 'border-b-2 py-3.5',
    chosen: { box: 'border-ink', label: 'ink' },
    other: 'border-page',
  },
} satisfies Record<string, Look>;

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  look: keyof typeof LOOKS;
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** One of a few. */
export function Choice<Value>({ look, label, options, value, onChange }: ChoiceProps<Value>) {
  const { group, option: optionClass, box, chosen, other } = LOOKS[look];
  return (
    <View role="radiogroup" aria-label={label} className={`flex-row ${group}`}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => isChosen || onChange(option.value)}
            className={`justify-center ${optionClass}`}
          >
            <View className={`${box} ${isChosen ? chosen.box : other}`}>
              <Text
                variant="label"
                tone={isChosen ? chosen.label : 'muted'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
