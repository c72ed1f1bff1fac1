import { cardName } from '@hansojeol/design/card';
import { SONGS_PER_ARTIST_CARD } from '@hansojeol/study';
import { View } from 'react-native';
import { Emblem } from '../../components/Emblem';
import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectArtistProgress } from '../../store/selectors/cards';

export function ArtistProgress({ most }: { most: number }) {
  return useAppSelector(selectArtistProgress)
    .slice(0, most)
    .map(({ artistId, artist, grade, songs }) => {
      const name = cardName({ kind: 'artist', grade });
      const missing = SONGS_PER_ARTIST_CARD - songs;
      return (
        <View key={artistId} className="flex-row items-center gap-3 px-1.5 pb-3 pt-1.5">
          <Emblem grade={grade} size={32} />
          <View className="flex-1 gap-0.5">
            <Text japanese variant="label" numberOfLines={1}>
              {artist}
            </Text>
            <Text variant="caption" tone="muted">
              {missing > 0 ? `${name}까지 ${missing}곡` : `공부 중인 노래를 열면 ${name}를 받아요.`}
            </Text>
          </View>
          <View className="w-16">
            <Meter percent={(100 * songs) / SONGS_PER_ARTIST_CARD} />
          </View>
        </View>
      );
    });
}
