import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import ListMusic from 'lucide-react-native/icons/list-music';
import { View } from 'react-native';
import { Icon, type Glyph } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectSetList } from '../../store/selectors/setList';

const EDGES = ['mx-3', 'mx-6'];

interface PileProps {
  glyph: Glyph;
  title: string;
  count: number;
  unit: string;
  onPress(): void;
}

/** The edges underneath show that there is more than one. */
function Pile({ glyph, title, count, unit, onPress }: PileProps) {
  return (
    <Tappable onPress={onPress} className="flex-1">
      <View className="flex-row items-center gap-2 rounded-card border border-outline bg-surface px-4 py-3">
        <View className="flex-1">
          <Text variant="label" weight="medium" tone="muted">
            {title}
          </Text>
          <Text variant="title">{count + unit}</Text>
        </View>
        <Icon glyph={glyph} size={24} tone="faint" />
      </View>
      {EDGES.slice(0, Math.max(0, count - 1)).map(inset => (
        <View
          key={inset}
          className={`h-1 rounded-b-chip border-x border-b border-outline bg-quiet ${inset}`}
        />
      ))}
    </Tappable>
  );
}

export function Shortcuts() {
  const { navigate } = useNavigation();
  const cards = useAppSelector(state => state.study.tables.card.size);
  const songs = useAppSelector(state => selectSetList(state).length);
  return (
    <View className="flex-row gap-2.5">
      <Pile
        glyph={Award}
        title="내 카드"
        count={cards}
        unit="장"
        onPress={() => navigate('Cards')}
      />
      <Pile
        glyph={ListMusic}
        title="부를 노래"
        count={songs}
        unit="곡"
        onPress={() => navigate('SetList')}
      />
    </View>
  );
}
