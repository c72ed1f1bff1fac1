import { SIGNATURE_SIDE } from '@hansojeol/design/card';
import { useRef } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import type Svg from 'react-native-svg';
import { Ink } from './Ink';
import type { Stroke } from './strokePath';

const TIMEOUT_MS = 5000;

/**
 * Render `canvas`, then call `toPng` for base64. iOS exports in points at the view's own size and
 * Android in pixels, so the export has a hidden copy that is exactly 1080 pixels wide.
 */
export function usePngExport(strokes: Stroke[]) {
  const svg = useRef<Svg>(null);
  const points = SIGNATURE_SIDE / PixelRatio.get();
  const side = Platform.OS === 'ios' ? points : SIGNATURE_SIDE;

  // The callback may never come, or come empty.
  const toPng = () =>
    new Promise<string>((resolve, reject) => {
      const fail = () => reject(new Error('The signature could not be drawn.'));
      const timer = setTimeout(fail, TIMEOUT_MS);
      const finish = (png?: string) => {
        clearTimeout(timer);
        return png ? resolve(png.replace(/\s/g, '')) : fail();
      };
      svg.current?.toDataURL(finish, { width: side, height: side });
    });

  const canvas = (
    <View
      aria-hidden
      collapsable={false}
      className="pointer-events-none absolute size-px overflow-hidden"
    >
      <View style={{ width: points, height: points }}>
        <Ink ref={svg} strokes={strokes} side={points} />
      </View>
    </View>
  );
  return { canvas, toPng };
}
