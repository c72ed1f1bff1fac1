import type { SongDetail, Token } from '@hansojeol/study';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useAppStore } from '../../../hooks/useStore';
import { songsHolding } from '../../../store/selectors/wordbooks';

const MOST_TITLES = 3;

function Note({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="flex-row items-baseline gap-3">
      <Text variant="label" weight="medium" tone="faint" className="min-w-[52px]">
        {label}
      </Text>
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-3">{children}</View>
    </View>
  );
}

/** How the word is sung here, its kanji, and where else the learner has met it. */
export function WordNotes({ song, token }: { song: SongDetail; token: Token }) {
  const { getState } = useAppStore();
  const { lemma, surface, reading, lemmaReading, forms } = token;
  const others = useMemo(
    () => songsHolding(getState(), lemma).filter(({ id }) => id !== song.id),
    [getState, lemma, song.id],
  );
  const kanji = [...new Set(lemma)].filter(character => song.kanji[character]);
  const isSungOtherwise = forms.length === 0 && reading !== lemmaReading;
  const differs = surface !== lemma || isSungOtherwise;
  if (!differs && kanji.length === 0 && others.length === 0) return null;

  return (
    <View className="gap-2 border-t border-quiet pt-4">
      {differs && (
        <Note label="가사에서">
          <Text japanese>
            {isSungOtherwise && reading !== surface ? `${surface} (${reading})` : surface}
          </Text>
          {forms.length > 0 && <Text tone="muted">{forms.join(' + ')}</Text>}
        </Note>
      )}
      {kanji.length > 0 && (
        <Note label="한자">
          {kanji.map(character => (
            <Text key={character} tone="muted">
              <Text japanese>{character}</Text> {song.kanji[character]}
            </Text>
          ))}
        </Note>
      )}
      {others.length > 0 && (
        <Note label="다른 노래">
          {others.slice(0, MOST_TITLES).map(({ id, title }) => (
            <Text key={id} japanese numberOfLines={1}>
              「{title}」
            </Text>
          ))}
          {others.length > MOST_TITLES && (
            <Text tone="muted">외 {others.length - MOST_TITLES}곡</Text>
          )}
        </Note>
      )}
    </View>
  );
}
