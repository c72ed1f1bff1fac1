import type { Song } from '@hansojeol/study';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Artwork } from './Artwork';
import { Tappable } from './Tappable';
import { Text } from './Text';

export const NOT_READY = '가사는 아직 준비 중이에요';

export interface SongWording extends Pick<Song, 'title' | 'artist'> {
  caption?: string;
  isDimmed?: boolean;
}

export function SongNames({ title, artist, caption, isDimmed }: SongWording) {
  return (
    <View className="flex-1 gap-0.5">
      <Text
        japanese
        variant="control"
        weight={isDimmed ? 'regular' : 'bold'}
        tone={isDimmed ? 'faint' : 'ink'}
        numberOfLines={2}
      >
        {title}
      </Text>
      <Text japanese variant="caption" tone={isDimmed ? 'faint' : 'muted'} numberOfLines={1}>
        {artist}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" tone="faint">
          {caption}
        </Text>
      )}
    </View>
  );
}

interface Props extends Pick<SongWording, 'caption' | 'isDimmed'> {
  song: Pick<Song, 'title' | 'artist' | 'artworkUrl'>;
  onPress(): void;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function SongRow({ song, onPress, caption, isDimmed, children }: Props) {
  return (
    <Tappable onPress={onPress} className="flex-row items-center gap-3 px-4 py-2.5">
      <View className={isDimmed ? 'opacity-40' : ''}>
        <Artwork path={song.artworkUrl} />
      </View>
      <SongNames title={song.title} artist={song.artist} caption={caption} isDimmed={isDimmed} />
      {children}
    </Tappable>
  );
}
