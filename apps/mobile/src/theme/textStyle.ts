import { faces, typeScale, type TypeRole, type Weight } from '@hansojeol/design/tokens';
import { mapValues } from 'es-toolkit/object';
import { StyleSheet, type TextStyle } from 'react-native';

const sizeStyles = StyleSheet.create(
  mapValues(typeScale, ({ size, line, tracking }) => ({
    fontSize: size,
    lineHeight: line,
    letterSpacing: tracking,
    includeFontPadding: false,
  })),
);

// Never set `fontWeight`: each weight is its own file, and Android would look for another.
const koreanFaceStyles = StyleSheet.create(mapValues(faces.korean, fontFamily => ({ fontFamily })));
const japaneseFaceStyles = StyleSheet.create(
  mapValues(faces.japanese, fontFamily => ({ fontFamily, letterSpacing: 0 })),
);

export function getTextStyle(role: TypeRole, isJapanese = false, weight?: Weight): TextStyle[] {
  const faceStyles = isJapanese ? japaneseFaceStyles : koreanFaceStyles;
  return [sizeStyles[role], faceStyles[weight ?? typeScale[role].weight]];
}
