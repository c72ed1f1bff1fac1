import { cardName, GRADE_LOOKS, STAGE } from '@hansojeol/design/card';
import { useId, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { FittedCardArt } from './CardArt';
import { useCardFace } from './useCardFace';

// Reanimated skips both where the system asks for reduced motion.
const GLOW_IN = FadeIn.duration(900);
const CARD_IN = ZoomIn.duration(450);

function Glow({ color }: { color: string }) {
  const id = useId();
  return (
    <Animated.View entering={GLOW_IN} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id} cx="50%" cy="48%" r="60%">
            <Stop offset={0} stopColor={color} stopOpacity={0.7} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </Animated.View>
  );
}

function Stage({ cardId, isLast, onDone }: { cardId: string; isLast: boolean; onDone(): void }) {
  const face = useCardFace(cardId);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 justify-end gap-6 px-4"
      style={{
        backgroundColor: STAGE.background,
        paddingTop: top + 40,
        paddingBottom: bottom + 16,
      }}
    >
      <StatusBar barStyle="light-content" />
      {face && (
        <>
          <Glow color={GRADE_LOOKS[face.grade].glow} />
          <Text role="heading" variant="headline" className="text-center">
            {cardName(face)}를{'\n'}받았어요
          </Text>
          <Animated.View entering={CARD_IN} style={{ flex: 1 }}>
            <FittedCardArt face={face} />
          </Animated.View>
          <Text className="text-center">‘내 카드’에서 사인하고 공유할 수 있어요.</Text>
        </>
      )}
      <Button label={isLast ? '확인' : '다음 카드 보기'} onPress={onDone} />
    </View>
  );
}

export function NewCardsScreen({ route, navigation }: ScreenProps<'NewCards'>) {
  const [[cardId = '', ...later], setWaiting] = useState(route.params.cardIds);
  const isLast = later.length === 0;
  return (
    <ThemeProvider choice="dark">
      <Stage
        key={cardId}
        cardId={cardId}
        isLast={isLast}
        onDone={isLast ? navigation.goBack : () => setWaiting(later)}
      />
    </ThemeProvider>
  );
}
