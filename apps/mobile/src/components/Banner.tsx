import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface Props {
  glyph: Glyph;
  message: string;
  songTitle?: string;
  action?: TextButtonProps;
}

export function Banner({ glyph, message, songTitle, action }: Props) {
  return (
    <View className="min-h-target flex-row items-center gap-2.5 bg-quiet px-4">
      <Icon glyph={glyph} size={18} tone="muted" />
      <Text role="alert" variant="label" weight="medium" className="flex-1 py-2.5">
        {message}
        {songTitle !== undefined && <Text japanese variant="label">{`\n${songTitle}`}</Text>}
      </Text>
      {action && <TextButton tone="action" {...action} />}
    </View>
  );
}

export function OfflineBanner({ detail, onRetry }: { detail: string; onRetry?(): void }) {
  const action = onRetry && { label: '다시 시도', onPress: onRetry };
  return <Banner glyph={WifiOff} message={`오프라인이에요. ${detail}`} action={action} />;
}
