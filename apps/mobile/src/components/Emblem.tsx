import { emblemSvg, GRADE_LOOKS } from '@hansojeol/design/card';
import type { CardGrade } from '@hansojeol/study';
import { useMemo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

export function Emblem({ grade, size }: { grade: CardGrade; size: number }) {
  const xml = useMemo(() => emblemSvg(grade), [grade]);
  return (
    <View accessible role="img" aria-label={`${GRADE_LOOKS[grade].name} 등급`}>
      <SvgXml xml={xml} width={size} height={size} />
    </View>
  );
}
