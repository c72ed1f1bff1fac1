import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

export function InlineError({ message }: { message?: string }) {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="label" weight="medium" tone="danger">
      {message}
    </Text>
  ) : null;
}
