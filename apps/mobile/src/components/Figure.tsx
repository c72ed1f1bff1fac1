import { View } from 'react-native';
import { Text } from './Text';

export function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} className="flex-1 gap-0.5 pr-2">
      <Text variant="label" weight="medium" tone="muted">
        {label}
      </Text>
      <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </View>
  );
}
