// No element here has a class, so this pragma skips NativeWind's wrapper around each of them.
/** @jsxImportSource react */
import type { Jlpt, Token, WordPlace } from '@hansojeol/study';
import { memo } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { LyricStyles } from './lyricStyles';

const LONG_PRESS_MS = 350;
const MAX_FONT_SCALE = 1.6;

interface Props {
  token: Token;
  lineIndex: number;
  before: string;
  after: string;
  styles: LyricStyles;
  /** The level to emphasise, if any. */
  level: Jlpt | null;
  isMarked: boolean;
  showsReading: boolean;
  onTap(word: WordPlace): void;
  onLongPress(word: WordPlace): void;
}

export const Plain = ({ text, style }: { text: string; style: Text['props']['style'] }) =>
  text !== '' && (
    <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={style}>
      {text}
    </Text>
  );

export const LyricWord = memo(function LyricWord({
  token,
  lineIndex,
  before,
  after,
  styles,
  level,
  isMarked,
  showsReading,
  onTap,
  onLongPress,
}: Props) {
  const isEmphasised = token.jlpt === level && !token.isParticle;
  const around = [styles.base, level && styles.receded];
  const label = [token.surface, isEmphasised && `${level} 단어`, isMarked && '복습에 담음'];

  return (
    <Pressable
      role="button"
      aria-label={label.filter(Boolean).join(', ')}
      delayLongPress={LONG_PRESS_MS}
      onPress={() => onTap({ lineIndex, token })}
      onLongPress={() => onLongPress({ lineIndex, token })}
      style={styles.word}
    >
      {({ pressed }) => {
        const base = [
          around,
          isEmphasised && styles.emphasised,
          pressed && styles.pressed,
          isMarked && styles.marked,
        ];
        return (
          <>
            <Plain text={before} style={around} />
            {token.furigana.map(({ ruby, rt }, index) =>
              rt && showsReading ? (
                <View key={index} style={styles.column}>
                  <Plain text={rt} style={styles.reading} />
                  <Plain text={ruby} style={base} />
                </View>
              ) : (
                <Plain key={index} text={ruby} style={base} />
              ),
            )}
            <Plain text={after} style={around} />
          </>
        );
      }}
    </Pressable>
  );
});
