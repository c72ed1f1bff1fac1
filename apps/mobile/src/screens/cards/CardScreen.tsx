import { cardName } from '@hansojeol/design/card';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PushedScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { fullDateText } from '../../lib/korean';
import type { ScreenProps } from '../../navigation/routes';
import { FittedCardArt } from './CardArt';
import { ShareMenu } from './ShareMenu';
import { useCardFace } from './useCardFace';

export function CardScreen({ route, navigation }: ScreenProps<'Card'>) {
  const { cardId } = route.params;
  const face = useCardFace(cardId);
  const refusal = useAppSelector(state => state.cards.signatures[cardId]?.refusal);
  const [isSharing, setSharing] = useState(false);
  if (!face) return null;

  return (
    <PushedScreen title={cardName(face)}>
      {refusal !== undefined && (
        <Banner glyph={CircleAlert} message={`사인을 저장하지 못했어요. ${refusal}`} />
      )}
      <View className="flex-1 gap-4 p-4 pt-5">
        <FittedCardArt face={face} />
        <View className="gap-1 pb-2">
          <Text japanese variant="title" numberOfLines={2} className="text-center">
            {face.title}
          </Text>
          <Text tone="muted" className="text-center">
            {fullDateText(face.earnedOn)}에 받았어요
          </Text>
        </View>
        <View className="flex-row gap-2">
          <Button
            look="quiet"
            glyph={PenLine}
            label={face.signature ? '다시 사인' : '사인하기'}
            onPress={() => navigation.navigate('SignCard', { cardId })}
            className="flex-1"
          />
          <Button
            glyph={Share}
            label="공유하기"
            onPress={() => setSharing(true)}
            className="flex-1"
          />
        </View>
      </View>
      {isSharing && <ShareMenu cardId={cardId} face={face} onClose={() => setSharing(false)} />}
    </PushedScreen>
  );
}
