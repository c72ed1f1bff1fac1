import Music from 'lucide-react-native/icons/music';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../hooks/useServices';
import { Icon } from './Icon';

/** The note underneath shows while the picture is missing, loading or out of reach. */
export function Artwork({ path, size = 48 }: { path: string | null; size?: number }) {
  const { backend } = useServices();
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-chip bg-quiet"
      style={{ width: size, height: size }}
    >
      <Icon glyph={Music} size={size * 0.4} tone="faint" />
      {path !== null && (
        <Image
          source={{ uri: backend.urlOf(path) }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
