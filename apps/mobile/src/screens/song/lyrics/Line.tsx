import { isBeingLearned, isMarkedIn, type LyricLine, type WordPlace } from '@hansojeol/study';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { usePalette } from '../../../theme/ThemeProvider';
import { LyricWord, Plain } from './LyricWord';
import { piecesOf } from './pieces';
import type { LyricLook } from './useLyricLook';

export interface LineHandlers {
  onTap(place: WordPlace): void;
  onLongPress(place: WordPlace): void;
  /** Given while the video can be steered. */
  onPlayLine?(index: number): void;
}

interface Props extends LineHandlers {
  songId: string;
  line: LyricLine;
  index: number;
  look: LyricLook;
  isSung: boolean;
  onHeight(index: number, height: number): void;
}

function Spotlight() {
  const palette = usePalette();
  const colors = { backgroundColor: palette['action-tint'], borderColor: palette.action };
  return (
    <Animated.View
      entering={FadeIn.duration(200)}
      style={[StyleSheet.absoluteFill, { borderLeftWidth: 3 }, colors]}
    />
  );
}

/** Reads only its own words from the store, so a mark renders just the lines that hold the word. */
export const Line = memo(function Line(props: Props) {
  const {
    songId,
    line,
    index: lineIndex,
    look,
    isSung,
    onTap,
    onLongPress,
    onPlayLine,
    onHeight,
  } = props;
  const marked = useAppSelector(
    ({ study }) =>
      line.tokens.filter(({ lemma }) => isMarkedIn(study.tables.word.get(lemma), songId)),
    shallowEqual,
  );
  const annotated = useAppSelector(
    ({ study }) =>
      line.tokens.filter(({ lemma }) =>
        look.furigana === 'learning'
          ? isBeingLearned(study.tables.word.get(lemma))
          : look.furigana === 'all',
      ),
    shallowEqual,
  );
  const korean = look.isLarge ? 'item' : 'body';

  return (
    <View
      role="group"
      aria-label={`${lineIndex + 1}번째 줄${isSung ? ', 지금 부르는 중' : ''}`}
      onLayout={({ nativeEvent }) => onHeight(lineIndex, nativeEvent.layout.height)}
      className="flex-row items-center pb-3 pl-4 pt-1.5"
    >
      {isSung && <Spotlight />}
      <View className={`flex-1 gap-0.5 ${onPlayLine ? '' : 'pr-4'}`}>
        <View className="flex-row flex-wrap items-end">
          {piecesOf(line).map(({ token, before, after }, key) =>
            token ? (
              <LyricWord
                key={key}
                token={token}
                lineIndex={lineIndex}
                before={before}
                after={after}
                styles={look.styles}
                level={look.level}
                isMarked={marked.includes(token)}
                showsReading={annotated.includes(token)}
                onTap={onTap}
                onLongPress={onLongPress}
              />
            ) : (
              <Plain key={key} text={before} style={look.styles.base} />
            ),
          )}
        </View>
        {look.showsHangul && line.tokens.length > 0 && (
          <Text variant={korean} weight="semibold">
            {line.hangul}
          </Text>
        )}
        {look.showsTranslation && line.translationKo !== '' && (
          <Text variant={korean} weight="regular" tone="muted">
            {line.translationKo}
          </Text>
        )}
      </View>
      {onPlayLine && line.startMs !== null && (
        <Tappable
          aria-label={`${lineIndex + 1}번째 줄부터 듣기`}
          onPress={() => onPlayLine(lineIndex)}
          className="items-center justify-center"
        >
          <Icon
            glyph={Play}
            size={14}
            tone={isSung ? 'action' : 'faint'}
            fill={isSung ? 'action' : undefined}
          />
        </Tappable>
      )}
    </View>
  );
});
