import { ScrollView, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface Props {
  glyph: Glyph;
  title: string;
  hint?: string;
  action?: ButtonProps;
  isError?: boolean;
}

export function EmptyState({ glyph, title, hint, action, isError }: Props) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center p-8"
    >
      <View
        className={`size-16 items-center justify-center rounded-full ${isError ? 'bg-danger-tint' : 'bg-quiet'}`}
      >
        <Icon glyph={glyph} size={28} tone={isError ? 'danger' : 'faint'} />
      </View>
      <Text variant="item" className="mt-4 text-center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text tone="muted" className="mt-1 text-center">
          {hint}
        </Text>
      )}
      {action && <Button look="tinted" {...action} className="mt-5 min-w-40" />}
    </ScrollView>
  );
}
