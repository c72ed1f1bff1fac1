import type { ReviewItem } from '@hansojeol/study';
import { uniqBy } from 'es-toolkit/array';
import { View } from 'react-native';
import { LevelTag } from '../../components/LevelTag';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSightings } from '../../hooks/useSightings';
import { useAppSelector } from '../../hooks/useStore';
import type { Sighting } from '../../store/actions/words';

function SourceLine({ line, songId }: Sighting) {
  const title = useAppSelector(state => state.study.tables.song.get(songId)?.value.title);
  if (!line) return null;
  const { text, charStart, charEnd, translationKo } = line;
  return (
    <View className="mt-3 gap-1.5 self-stretch rounded-card border border-outline p-4">
      <Text japanese variant="item" weight="regular">
        {text.slice(0, charStart)}
        <Text japanese variant="item" className="bg-reward-tint">
          {text.slice(charStart, charEnd)}
        </Text>
        {text.slice(charEnd)}
      </Text>
      {translationKo !== '' && <Text tone="muted">{translationKo}</Text>}
      <Text japanese variant="caption" tone="faint" numberOfLines={1} className="mt-1 text-right">
        {title}
      </Text>
    </View>
  );
}

/** A spelling with two readings is one word, so the back lists each reading that was marked. */
export function CardBack({ item }: { item: ReviewItem }) {
  const sightings = useSightings(item);
  const senses = uniqBy(sightings, ({ reading, meaningKo }) => reading + meaningKo);
  const source = sightings.find(({ line }) => line);
  useAnnouncement(senses.map(({ reading, meaningKo }) => `${reading}, ${meaningKo}`).join('. '));
  return (
    <View className="items-center gap-3 pt-1">
      {senses.map(({ songId, reading, meaningKo }) => (
        <View key={songId} className="gap-2">
          {reading !== item.lemma && (
            <Text japanese variant="title" weight="regular" tone="muted" className="text-center">
              {reading}
            </Text>
          )}
          <Text variant="statement" className="text-center">
            {meaningKo}
          </Text>
        </View>
      ))}
      <LevelTag level={item.jlpt} />
      {source && <SourceLine {...source} />}
    </View>
  );
}
