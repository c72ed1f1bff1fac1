import { emblemSvg, GRADE_LOOKS } from '@hansojeol/design/card';
import type { CardGrade } from '@hansojeol/study';
import { memo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

interface Props {
  grade: CardGrade;
  size: number;
}

export const Emblem = memo(function Emblem({ grade, size }: Props) {
  return (
    <View accessible role="img" aria-label={`${GRADE_LOOKS[grade].name} 등급`}>
      <SvgXml xml={emblemSvg(grade)} width={size} height={size} />
    </View>
  );
});
