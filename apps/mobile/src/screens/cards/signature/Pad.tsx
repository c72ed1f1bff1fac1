import { SIGNATURE_SIDE, STAGE } from '@hansojeol/design/card';
import { clamp } from 'es-toolkit/math';
import { useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Ink } from './Ink';
import type { Point, Stroke } from './strokePath';

interface Props {
  side: number;
  artwork: string | null;
  strokes: Stroke[];
  onStroke(stroke: Stroke): void;
}

/** Keeps the stroke under the finger to itself, so that drawing renders nothing but the pad. */
export function Pad({ side, artwork, strokes, onStroke }: Props) {
  const latest = useRef<Stroke | null>(null);
  const [drawing, setDrawing] = useState<Stroke | null>(null);
  const scale = (length: number) => clamp((length * SIGNATURE_SIDE) / side, 0, SIGNATURE_SIDE);

  function extend({ x, y }: Point) {
    const point = { x: scale(x), y: scale(y) };
    latest.current = latest.current ? [...latest.current, point] : [point];
    setDrawing(latest.current);
  }

  function lift() {
    if (latest.current) onStroke(latest.current);
    latest.current = null;
    setDrawing(null);
  }

  const pen = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: extend,
    onUpdate: extend,
    onFinalize: lift,
  });

  return (
    <GestureDetector gesture={pen}>
      <View
        accessible
        role="img"
        aria-label="사인하는 곳"
        className="overflow-hidden rounded-card"
        style={{ width: side, height: side, backgroundColor: STAGE.background }}
      >
        {artwork !== null && (
          <Image source={{ uri: artwork }} style={[StyleSheet.absoluteFill, { opacity: 0.4 }]} />
        )}
        <View className="pointer-events-none">
          <Ink strokes={drawing ? [...strokes, drawing] : strokes} side={side} />
        </View>
      </View>
    </GestureDetector>
  );
}
