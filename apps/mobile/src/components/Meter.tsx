import { View } from 'react-native';

interface Props {
  percent: number;
  /** A second, yellow band after the first. */
  growingPercent?: number;
}

/** Always beside its figure, so screen readers skip it. */
export function Meter({ percent, growingPercent = 0 }: Props) {
  return (
    <View aria-hidden className="h-1.5 flex-row overflow-hidden rounded-full bg-outline">
      <View className="bg-action" style={{ width: `${percent}%` }} />
      <View className="bg-reward" style={{ width: `${growingPercent}%` }} />
    </View>
  );
}
