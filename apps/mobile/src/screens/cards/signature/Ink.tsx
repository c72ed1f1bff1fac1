import { SIGNATURE_INK, SIGNATURE_SIDE } from '@hansojeol/design/card';
import { memo, type Ref } from 'react';
import Svg, { Path } from 'react-native-svg';
import { strokePath, type Stroke } from './strokePath';

const Line = memo(function Line({ stroke }: { stroke: Stroke }) {
  return (
    <Path
      d={strokePath(stroke)}
      fill="none"
      stroke={SIGNATURE_INK.color}
      strokeWidth={SIGNATURE_INK.width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** The strokes on a transparent square. */
export function Ink({ strokes, side, ref }: { strokes: Stroke[]; side: number; ref?: Ref<Svg> }) {
  return (
    <Svg ref={ref} width={side} height={side} viewBox={`0 0 ${SIGNATURE_SIDE} ${SIGNATURE_SIDE}`}>
      {strokes.map((stroke, index) => (
        <Line key={index} stroke={stroke} />
      ))}
    </Svg>
  );
}
