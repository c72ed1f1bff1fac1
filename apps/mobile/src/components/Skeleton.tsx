import { radii } from '@hansojeol/design/tokens';
import { Component } from 'react';
import { View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Shimmer from 'react-native-shimmer-placeholder';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../theme/ThemeProvider';

// A class, because the shimmer's types accept nothing else for its gradient.
class Sheen extends Component<{ colors: string[]; style: ViewProps['style'] }> {
  override render() {
    const { colors, style } = this.props;
    return (
      <Svg style={style}>
        <Defs>
          <LinearGradient id="sheen">
            {colors.map((color, index) => (
              <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#sheen)" />
      </Svg>
    );
  }
}

function Bone({ width, height }: { width: number; height: number }) {
  const { quiet, outline } = usePalette();
  return (
    <Shimmer
      LinearGradient={Sheen}
      width={width}
      height={height}
      shimmerColors={[quiet, outline, quiet]}
      shimmerStyle={{ borderRadius: radii.chip }}
      stopAutoRun={useReducedMotion()}
      isInteraction={false}
    />
  );
}

const WIDTHS = [190, 140, 220, 160, 200, 120];

/** Rows in the shape of the songs or lyrics that are on their way. */
export function Skeleton({ hasArtwork }: { hasArtwork: boolean }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="불러오는 중"
      className="gap-5 overflow-hidden p-4"
    >
      {WIDTHS.map(width => (
        <View key={width} className="flex-row items-center gap-3">
          {hasArtwork && <Bone width={48} height={48} />}
          <View className="gap-2">
            <Bone width={width} height={18} />
            <Bone width={width * 0.6} height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}
