import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Choice, type ChoiceProps } from './Choice';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const ROW = 'min-h-14 flex-row items-center gap-3 border-b border-quiet px-4 py-2.5';

interface Wording {
  title: string;
  caption?: string;
  glyph?: Glyph;
  isDanger?: boolean;
}

function RowWording({ title, caption, glyph, isDanger }: Wording) {
  return (
    <>
      {glyph && <Icon glyph={glyph} tone={isDanger ? 'danger' : 'muted'} />}
      <View className="flex-1">
        <Text variant="item" tone={isDanger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" tone="muted" className="mt-0.5">
            {caption}
          </Text>
        )}
      </View>
    </>
  );
}

export function Row({ value, onPress, ...wording }: Wording & { value?: string; onPress(): void }) {
  return (
    <Tappable onPress={() => onPress()}>
      <View className={ROW}>
        <RowWording {...wording} />
        {value !== undefined && (
          <Text tone="muted" numberOfLines={1} className="max-w-[50%]">
            {value}
          </Text>
        )}
        <Icon glyph={ChevronRight} size={18} tone="faint" />
      </View>
    </Tappable>
  );
}

/** The whole row is the switch, so that it is one large target and one stop for a screen reader. */
export function SwitchRow(props: Wording & { isOn: boolean; onChange(isOn: boolean): void }) {
  const { isOn, onChange, ...wording } = props;
  return (
    <Tappable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <View className={ROW}>
        <RowWording {...wording} />
        <View
          className={`w-12 rounded-full p-[3px] ${isOn ? 'items-end bg-action' : 'items-start bg-outline'}`}
        >
          <View className={`size-[22px] rounded-full ${isOn ? 'bg-page' : 'bg-faint'}`} />
        </View>
      </View>
    </Tappable>
  );
}

export function ChoiceRow<Value>(props: Omit<ChoiceProps<Value>, 'look'>) {
  return (
    <View className="gap-2.5 border-b border-quiet px-4 py-3.5">
      <Text variant="item">{props.label}</Text>
      <Choice look="segments" {...props} />
    </View>
  );
}

export function RowGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="mt-6">
      <Text role="heading" variant="label" tone="faint" className="px-4 pb-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
