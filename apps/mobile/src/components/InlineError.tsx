import { Text } from './Text';

export function InlineError({ message }: { message?: string }) {
  return message ? (
    <Text role="alert" variant="label" weight="medium" tone="danger">
      {message}
    </Text>
  ) : null;
}
