import type { KaraokeNumber } from '@hansojeol/study';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SongNumbers } from '../../components/SongNumbers';
import { SongNames, type SongWording } from '../../components/SongRow';
import { Tappable } from '../../components/Tappable';

interface Props extends SongWording {
  numbers: KaraokeNumber[];
  onPress(): void;
  /** The row's own button. */
  children: ReactNode;
}

export function NumberedSong({ numbers, onPress, children, ...wording }: Props) {
  return (
    <View className="flex-row items-center border-b border-quiet pr-1.5">
      <Tappable onPress={onPress} className="flex-1 flex-row items-center gap-3 py-3 pl-4 pr-1">
        <SongNames {...wording} />
        <View className="items-end">
          <SongNumbers numbers={numbers} />
        </View>
      </Tappable>
      {children}
    </View>
  );
}
