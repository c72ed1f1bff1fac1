import type { SongDetail } from '@hansojeol/study';
import { View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { SetListToggle } from '../../components/SetListToggle';
import { SongNumbers } from '../../components/SongNumbers';
import { Text } from '../../components/Text';

export function SongHeading({ song }: { song: SongDetail }) {
  return (
    <View className="flex-row items-center gap-3 pl-4 pr-1.5 pt-4">
      <Artwork path={song.artworkUrl} size={56} />
      <View className="flex-1 gap-1">
        <Text japanese variant="control" numberOfLines={2}>
          {song.artist}
        </Text>
        {song.karaoke.length > 0 && (
          <View className="flex-row flex-wrap gap-x-3">
            <SongNumbers numbers={song.karaoke} />
          </View>
        )}
      </View>
      <SetListToggle isLabelled song={song} />
    </View>
  );
}
