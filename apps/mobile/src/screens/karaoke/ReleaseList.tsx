import type { KaraokeRelease, LocalDate } from '@hansojeol/study';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { SetListToggle } from '../../components/SetListToggle';
import { Skeleton } from '../../components/Skeleton';
import { NOT_READY } from '../../components/SongRow';
import { Text } from '../../components/Text';
import { recentDateText } from '../../lib/korean';
import { NumberedSong } from './NumberedSong';

function Release({ release }: { release: KaraokeRelease }) {
  const { navigate } = useNavigation();
  const { title, artist, tieIn, song } = release;
  return (
    <NumberedSong
      numbers={[release]}
      title={title}
      artist={tieIn ? `${artist} · ${tieIn}` : artist}
      caption={song.hasAnalysis ? undefined : NOT_READY}
      isDimmed={!song.hasAnalysis}
      onPress={() => navigate('Song', { songId: song.id })}
    >
      <SetListToggle song={song} />
    </NumberedSong>
  );
}

interface Props {
  releases: KaraokeRelease[];
  today: LocalDate;
  isLoadingMore: boolean;
  onEndReached(): void;
}

export function ReleaseList({ releases, today, isLoadingMore, onEndReached }: Props) {
  if (releases.length === 0) {
    return (
      <EmptyState
        glyph={MicVocal}
        title="이때 나온 신곡이 없어요"
        hint="다른 날짜나 노래방을 골라 보세요."
      />
    );
  }
  const entries = releases.flatMap((release, index) =>
    release.releaseDate === releases[index - 1]?.releaseDate
      ? [release]
      : [release.releaseDate, release],
  );

  return (
    <FlashList
      data={entries}
      keyExtractor={entry => (typeof entry === 'string' ? entry : entry.chain + entry.chainSongNo)}
      getItemType={entry => typeof entry}
      stickyHeaderIndices={entries.flatMap((entry, index) =>
        typeof entry === 'string' ? index : [],
      )}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      ListFooterComponent={isLoadingMore ? <Skeleton hasArtwork={false} /> : null}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View className="bg-quiet px-4 py-2">
            <Text role="heading" variant="label" tone="muted">
              {recentDateText(item, today)}
            </Text>
          </View>
        ) : (
          <Release release={item} />
        )
      }
    />
  );
}
