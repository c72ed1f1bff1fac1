import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { InlineError } from './InlineError';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  explanation: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  error?: string;
  onClose(): void;
}

export function DecisionSheet({
  title,
  explanation,
  confirm,
  cancelLabel = '취소',
  error,
  onClose,
}: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View className="gap-3 px-4">
        <Text tone="muted">{explanation}</Text>
        <InlineError message={error} />
        <View className="mt-2 flex-row gap-2">
          <Button look="quiet" label={cancelLabel} onPress={onClose} className="flex-1" />
          <Button {...confirm} className="flex-[2]" />
        </View>
      </View>
    </Sheet>
  );
}
