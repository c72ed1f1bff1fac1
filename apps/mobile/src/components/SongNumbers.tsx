import { CHAIN_NAMES, type KaraokeNumber } from '@hansojeol/study';
import { View } from 'react-native';
import { Text } from './Text';

/** Large enough to read in a dark karaoke room. */
function SongNumber({ chain, chainSongNo }: KaraokeNumber) {
  return (
    <View className="flex-row items-baseline gap-1.5">
      <Text variant="micro" weight="semibold" tone="muted">
        {CHAIN_NAMES[chain]}
      </Text>
      <Text variant="title" style={{ fontVariant: ['tabular-nums'] }}>
        {chainSongNo}
      </Text>
    </View>
  );
}

export const SongNumbers = ({ numbers }: { numbers: KaraokeNumber[] }) =>
  numbers.map(number => <SongNumber key={number.chain + number.chainSongNo} {...number} />);
