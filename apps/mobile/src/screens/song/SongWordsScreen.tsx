import { JLPT_LEVELS, type Jlpt, type SongDetail, type WordPlace } from '@hansojeol/study';
import { FlashList } from '@shopify/flash-list';
import { uniqBy } from 'es-toolkit/array';
import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Icon } from '../../components/Icon';
import { PushedScreen } from '../../components/Screen';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { WordSummary } from '../../components/WordSummary';
import { useAppSelector } from '../../hooks/useStore';
import { levelText } from '../../lib/korean';
import type { ScreenProps } from '../../navigation/routes';
import { selectIsGuest } from '../../store/selectors/account';
import { SongLoader } from './SongLoader';
import { isMarkedHere, useIsMarked, useMarking } from './useMarking';

interface Level {
  level: Jlpt;
  places: WordPlace[];
}

interface Marking {
  songId: string;
  toggle(place: WordPlace): void;
}

/** Each level's heading, followed by its words where they are first sung. */
function entriesOf({ lines }: SongDetail): (Level | WordPlace)[] {
  const everywhere = lines.flatMap(({ tokens }, lineIndex) =>
    tokens.filter(token => !token.isParticle).map(token => ({ lineIndex, token })),
  );
  const words = uniqBy(everywhere, ({ token }) => token.lemma);
  return JLPT_LEVELS.flatMap(level => {
    const places = words.filter(({ token }) => token.jlpt === level);
    return places.length > 0 ? [{ level, places }, ...places] : [];
  });
}

function LevelHeading({ level, places, songId, toggle }: Level & Marking) {
  const isGuest = useAppSelector(selectIsGuest);
  const unmarked = useAppSelector(
    state => places.filter(({ token }) => !isMarkedHere(state, songId, token.lemma)),
    shallowEqual,
  );
  return (
    <View className="min-h-target flex-row items-center justify-between bg-quiet px-4">
      <Text role="heading" variant="label" tone="muted">
        {levelText(level)} · {places.length}개
      </Text>
      {!isGuest && unmarked.length > 0 && (
        <TextButton
          label={`${levelText(level)} 모두 담기`}
          tone="action"
          onPress={() => unmarked.forEach(toggle)}
        />
      )}
    </View>
  );
}

function WordChoice({ place, songId, toggle }: { place: WordPlace } & Marking) {
  const { lemma, lemmaReading, meaningKo } = place.token;
  const isMarked = useIsMarked(songId, lemma);
  return (
    <Tappable
      role="checkbox"
      aria-checked={isMarked}
      onPress={() => toggle(place)}
      className="flex-row items-center gap-3 border-b border-quiet px-4 py-2.5"
    >
      <WordSummary lemma={lemma} reading={lemmaReading} meaningKo={meaningKo} />
      <View
        className={`size-7 items-center justify-center rounded-full border-[1.5px] ${isMarked ? 'border-reward bg-reward' : 'border-faint bg-page'}`}
      >
        {isMarked && <Icon glyph={Check} size={18} tone="reward-label" />}
      </View>
    </Tappable>
  );
}

function Checklist({ song }: { song: SongDetail }) {
  const entries = useMemo(() => entriesOf(song), [song]);
  const { toggle, prompt } = useMarking(song);
  return (
    <PushedScreen title="모르는 단어 고르기">
      <FlashList
        data={entries}
        keyExtractor={entry => ('level' in entry ? entry.level : entry.token.lemma)}
        getItemType={entry => ('level' in entry ? 'level' : 'word')}
        renderItem={({ item }) =>
          'level' in item ? (
            <LevelHeading {...item} songId={song.id} toggle={toggle} />
          ) : (
            <WordChoice place={item} songId={song.id} toggle={toggle} />
          )
        }
      />
      {prompt}
    </PushedScreen>
  );
}

export function SongWordsScreen({ route }: ScreenProps<'SongWords'>) {
  return <SongLoader songId={route.params.songId}>{song => <Checklist song={song} />}</SongLoader>;
}
