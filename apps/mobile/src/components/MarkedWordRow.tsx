import type { ColorRole } from '@hansojeol/design/tokens';
import type { ReviewItem } from '@hansojeol/study';
import { View, type ViewProps } from 'react-native';
import { useSightings } from '../hooks/useSightings';
import { Text } from './Text';
import { WordSummary } from './WordSummary';

interface Props extends ViewProps {
  item: ReviewItem;
  /** Whose reading and meaning to show, where songs differ. */
  songId?: string;
  note: string;
  tone: ColorRole;
}

export function MarkedWordRow({ item, songId = item.sourceSongId, note, tone, ...view }: Props) {
  const [seen] = useSightings({ ...item, sourceSongId: songId, songIds: [] });
  return (
    <View
      accessible
      className="flex-row items-center gap-3 border-b border-quiet bg-page px-4 py-2.5"
      {...view}
    >
      <WordSummary
        lemma={item.lemma}
        reading={seen?.reading}
        meaningKo={seen?.meaningKo}
        jlpt={item.jlpt}
      />
      <Text variant="label" weight="medium" tone={tone} className="text-right">
        {note}
      </Text>
    </View>
  );
}
