import { CARD_SIZE, cardName, cardSvg, type CardFace } from '@hansojeol/design/card';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

const SHAPE = CARD_SIZE.width / CARD_SIZE.height;
const WIDEST = 320;

export function CardArt({ face, width }: { face: CardFace; width: number }) {
  const xml = useMemo(() => cardSvg(face), [face]);
  const label = `${face.title}, ${cardName(face)}${face.signature ? ', 사인 있음' : ''}`;
  return (
    <View accessible role="img" aria-label={label}>
      <SvgXml xml={xml} width={width} height={width / SHAPE} />
    </View>
  );
}

/** The card, centred and as large as the space that its neighbours leave. */
export function FittedCardArt({ face }: { face: CardFace }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      className="min-h-32 flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.min(WIDEST, layout.width, layout.height * SHAPE))
      }
    >
      <View className="absolute inset-0 items-center justify-center">
        {width > 0 && <CardArt face={face} width={width} />}
      </View>
    </View>
  );
}
